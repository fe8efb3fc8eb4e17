import {
  estimateTextWidth,
  fitText,
  formatBoxLink,
  formatItemSummary,
  type BoxDetails,
  type BoxRoom,
  type Dimensions,
} from '@boxturtle/domain';
import compact from 'lodash/compact';
import { PRINT_COLORS, PRINT_ROOM_COLORS } from '../../../shared/theme/printPalette';
import { ROOM_SYMBOLS } from '../../exports/documents/roomSymbols';
import {
  CAP_HEIGHT,
  drawLines,
  drawSymbol,
  type Bounds,
  type Drawing,
  type Shape,
} from './drawing';
import { drawQrCode } from './drawQrCode';

/** Every label is drawn at this width and scaled to its cell. */
const LABEL_WIDTH = 288;
/** Absorbs printer misalignment, and is the QR code's quiet zone of four modules. */
const GAP = 9;
const CORNER_RADIUS = 7;
const MAX_QR_CODE_SIZE = 83;
const ROOM_SYMBOL_WIDTH = 18;
const ITEM_AREA_HEIGHT = 22;
const ITEM_FONT_SIZE = 9.5;
const FRAGILE_TEXT = { lines: ['FRAGILE'], fontSize: 13.5, lineHeight: 13.5 };
const FRAGILE_WIDTH = 92;
const WINE_GLASS_PATH =
  'M5 0H12L10 4L13 6L11.5 10L16 5.5L13 3.5L15 0H19V7C19 11 16.5 13.5 13.3 14V21.5H18V24H6V21.5H10.7V14C7.5 13.5 5 11 5 7z';

function drawRoomBand(room: BoxRoom, bounds: Bounds): Shape[] {
  const { background, foreground } = PRINT_ROOM_COLORS[room.color];
  const symbolBounds = { ...bounds, x: bounds.x + GAP, width: ROOM_SYMBOL_WIDTH };
  const nameOffset = ROOM_SYMBOL_WIDTH + 2 * GAP;
  const nameBounds = {
    ...bounds,
    x: bounds.x + nameOffset,
    width: bounds.width - nameOffset - GAP / 2,
  };
  const name = fitText(
    room.name,
    { ...nameBounds, height: bounds.height * 0.9 },
    bounds.height * 0.7,
  );
  return [
    { type: 'rect', ...bounds, rx: CORNER_RADIUS, fill: background },
    drawSymbol(ROOM_SYMBOLS[room.color].path, symbolBounds, foreground),
    ...drawLines(name, nameBounds, { fill: foreground }),
  ];
}

function drawFragileTag(bounds: Bounds): Shape[] {
  const { fragile, paper } = PRINT_COLORS;
  return [
    { type: 'rect', ...bounds, rx: CORNER_RADIUS, fill: fragile },
    drawSymbol(WINE_GLASS_PATH, { ...bounds, x: bounds.x + 4, width: 20 }, paper),
    ...drawLines(FRAGILE_TEXT, { ...bounds, x: bounds.x + 26 }, { fill: paper }),
  ];
}

function drawNumber(boxNumber: number, bounds: Bounds): Shape[] {
  const text = String(boxNumber);
  const fontSize = Math.min(
    (bounds.height * 0.94) / CAP_HEIGHT,
    bounds.width / estimateTextWidth(text),
  );
  return drawLines({ lines: [text], fontSize, lineHeight: fontSize }, bounds, {
    fill: PRINT_COLORS.text,
  });
}

function drawNumberAndItems(boxNumber: number, itemSummary: string, bounds: Bounds): Shape[] {
  const numberHeight = bounds.height - ITEM_AREA_HEIGHT;
  const itemBounds = { ...bounds, y: bounds.y + numberHeight, height: ITEM_AREA_HEIGHT };
  const items = fitText(itemSummary, itemBounds, ITEM_FONT_SIZE);
  return [
    ...drawNumber(boxNumber, { ...bounds, height: numberHeight - GAP / 3 }),
    ...drawLines(items, itemBounds, { fill: PRINT_COLORS.text, fontWeight: 'normal' }),
  ];
}

/** Returns a drawing with the aspect ratio of `cell`. */
export function drawBoxLabel(
  box: BoxDetails,
  cell: Dimensions,
  options: { includeItems: boolean },
): Drawing {
  const height = (LABEL_WIDTH * cell.height) / cell.width;
  const right = LABEL_WIDTH - GAP;
  const header = { x: GAP, y: GAP, width: right - GAP, height: height / 4 };
  const bandWidth = header.width - (box.fragile ? FRAGILE_WIDTH + GAP / 2 : 0);
  const bodyTop = header.height + 2 * GAP;
  const bodyHeight = height - bodyTop - GAP;
  const codeSize = Math.min(bodyHeight, MAX_QR_CODE_SIZE);
  const codeTop = bodyTop + (bodyHeight - codeSize) / 2;
  const codeBounds = { x: right - codeSize, y: codeTop, width: codeSize, height: codeSize };
  const textBounds = { x: GAP, y: bodyTop, width: codeBounds.x - 2 * GAP, height: bodyHeight };
  const itemSummary = options.includeItems ? formatItemSummary(box.items) : '';

  return {
    width: LABEL_WIDTH,
    height,
    description: compact([
      `Label for Box ${box.number}`,
      box.room.name,
      box.fragile && 'Fragile',
      itemSummary,
    ]).join(', '),
    shapes: [
      ...drawRoomBand(box.room, { ...header, width: bandWidth }),
      ...(box.fragile
        ? drawFragileTag({ ...header, x: right - FRAGILE_WIDTH, width: FRAGILE_WIDTH })
        : []),
      ...(itemSummary
        ? drawNumberAndItems(box.number, itemSummary, textBounds)
        : drawNumber(box.number, textBounds)),
      drawQrCode(formatBoxLink(box.id), codeBounds),
    ],
  };
}
