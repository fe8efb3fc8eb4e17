import {
  fitText,
  formatCount,
  formatNumberRanges,
  getContentDimensions,
  type PaperSize,
  type RoomInventory,
} from '@boxturtle/domain';
import truncate from 'lodash/truncate';
import { PRINT_COLORS, PRINT_ROOM_COLORS } from '../../../shared/theme/printPalette';
import { ROOM_SYMBOLS } from '../../exports/documents/roomSymbols';
import { drawLines, drawSymbol, type Drawing, type Shape } from './drawing';

const PANEL_HEIGHT = 290;
const SYMBOL_WIDTH = 170;
const CAPTION_HEIGHT = 64;
const COUNT_HEIGHT = 44;
const NUMBER_LIST_HEIGHT = 84;
/** Keeps the list of box numbers at a legible font size. */
const NUMBER_LIST_TRUNCATION = { length: 400, separator: ', ', omission: ' and more' };

/** Returns a drawing, in points, that fills `paperSize` inside its margins. */
export function drawDoorSign({ room, boxes }: RoomInventory, paperSize: PaperSize): Drawing {
  const { width, height } = getContentDimensions(paperSize);
  const { background, foreground } = PRINT_ROOM_COLORS[room.color];
  const symbol = ROOM_SYMBOLS[room.color];

  const drawCenteredText = (
    text: string,
    row: { y: number; height: number; maxFontSize: number; fill?: string },
  ): Shape[] => {
    const bounds = { x: 0, y: row.y, width, height: row.height };
    const fill = row.fill ?? PRINT_COLORS.text;
    return drawLines(fitText(text, bounds, row.maxFontSize), bounds, {
      fill,
      textAnchor: 'middle',
    });
  };

  const captionTop = PANEL_HEIGHT - CAPTION_HEIGHT;
  const listTop = height - NUMBER_LIST_HEIGHT;
  const countTop = listTop - COUNT_HEIGHT;
  const symbolBounds = {
    x: (width - SYMBOL_WIDTH) / 2,
    y: 16,
    width: SYMBOL_WIDTH,
    height: captionTop,
  };
  const caption = `${room.color} ${symbol.name} labels`.toUpperCase();
  const shapes: Shape[] = [
    { type: 'rect', x: 0, y: 0, width, height: PANEL_HEIGHT, rx: 28, fill: background },
    drawSymbol(symbol.path, symbolBounds, foreground),
    ...drawCenteredText(caption, { y: captionTop, height: 44, maxFontSize: 24, fill: foreground }),
    ...drawCenteredText(room.name, {
      y: PANEL_HEIGHT,
      height: countTop - PANEL_HEIGHT,
      maxFontSize: 130,
    }),
  ];
  if (boxes.length > 0) {
    const countText = `${formatCount(boxes.length, 'box goes', 'boxes go')} here`;
    const numberList = truncate(
      formatNumberRanges(boxes.map((box) => box.number)),
      NUMBER_LIST_TRUNCATION,
    );
    shapes.push(
      ...drawCenteredText(countText, {
        y: countTop,
        height: COUNT_HEIGHT,
        maxFontSize: 26,
        fill: PRINT_COLORS.secondaryText,
      }),
      ...drawCenteredText(`No. ${numberList}`, {
        y: listTop,
        height: NUMBER_LIST_HEIGHT,
        maxFontSize: 48,
      }),
    );
  }
  return { width, height, description: `Door sign for ${room.name}`, shapes };
}
