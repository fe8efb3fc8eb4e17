import {
  BOX_STATUS_LABELS,
  calculateInventoryTotals,
  formatCount,
  getContentDimensions,
  html,
  listRoomInventories,
  type BoxDetails,
  type BoxRoom,
  type Html,
} from '@boxturtle/domain';
import compact from 'lodash/compact';
import type { PrintDocument } from '../../../services/printing/printing';
import { PRINT_ROOM_COLORS } from '../../../shared/theme/printPalette';
import {
  buildEntryRows,
  buildReport,
  renderLines,
  type ReportContext,
  type ReportRow,
} from './buildReport';
import { REPORT_METRICS } from './reportStyles';
import { ROOM_SYMBOLS } from './roomSymbols';

interface InventoryOptions extends ReportContext {
  includeStatus: boolean;
  /** Data URIs by photo id. A photo without an entry is omitted. */
  thumbnailUris: Map<string, string>;
}

const NUMBER_COLUMN_WIDTH = 48;

function renderRoomHeading({ name, color }: BoxRoom): Html {
  const { background, foreground } = PRINT_ROOM_COLORS[color];
  return html`<svg width="18pt" height="18pt" viewBox="0 0 40 40">
      <rect width="40" height="40" rx="10" fill="${background}" />
      <path d="${ROOM_SYMBOLS[color].path}" transform="translate(8 8)" fill="${foreground}" />
    </svg>
    <h2>${name}</h2>`;
}

function buildBoxRows(box: BoxDetails, options: InventoryOptions): ReportRow[] {
  const { lineHeight, columnGap, thumbnailSize, thumbnailGap } = REPORT_METRICS;
  const uris = compact(box.photos.map((photo) => options.thumbnailUris.get(photo.id)));
  const sideWidth = NUMBER_COLUMN_WIDTH + uris.length * (thumbnailSize + thumbnailGap);
  const textWidth = getContentDimensions(options.paperSize).width - sideWidth - 2 * columnGap;
  const numberLine = html`<p class="box-number">${box.number}</p>`;
  const leadingLines = compact([
    numberLine,
    box.fragile && html`<p class="tag fragile">Fragile</p>`,
    options.includeStatus && html`<p class="secondary">${BOX_STATUS_LABELS[box.status]}</p>`,
  ]);
  const itemLines =
    box.items.length > 0
      ? renderLines(box.items.join(', '), textWidth)
      : renderLines('No items listed', textWidth, 'secondary');
  return buildEntryRows({
    leading: html`${leadingLines}`,
    leadingWidth: NUMBER_COLUMN_WIDTH,
    continuationLeading: html`<div class="secondary">${numberLine}</div>`,
    lines: [...itemLines, ...renderLines(box.notes, textWidth, 'secondary')],
    trailing: html`<div class="thumbnails">
      ${uris.map((uri) => html`<img alt="Box ${box.number}" src="${uri}" />`)}
    </div>`,
    minHeight: Math.max(leadingLines.length * lineHeight, uris.length > 0 ? thumbnailSize : 0),
  });
}

function formatRoomSummary(boxes: BoxDetails[]): string {
  const { itemCount } = calculateInventoryTotals(boxes);
  return `${formatCount(boxes.length, 'box', 'boxes')} · ${formatCount(itemCount, 'item')}`;
}

export function buildInventoryDocument(
  boxes: BoxDetails[],
  options: InventoryOptions,
): PrintDocument {
  const { itemCount, fragileCount, photoCount } = calculateInventoryTotals(boxes);
  const thumbnailCount = options.thumbnailUris.size;
  const sections = listRoomInventories(boxes).map((inventory) => ({
    heading: renderRoomHeading(inventory.room),
    summary: formatRoomSummary(inventory.boxes),
    rows: inventory.boxes.flatMap((box) => buildBoxRows(box, options)),
  }));
  const figures = {
    Boxes: boxes.length,
    Rooms: sections.length,
    Items: itemCount,
    'Fragile boxes': fragileCount,
    Photos: thumbnailCount < photoCount ? `${thumbnailCount} of ${photoCount}` : photoCount,
  };
  return buildReport({ title: 'Moving inventory', figures, sections }, options);
}
