import {
  getCellOrigin,
  getContentDimensions,
  html,
  PAGE_MARGIN,
  paginateLabels,
  type BoxDetails,
  type Html,
  type LabelSheet,
  type PaperSize,
  type RoomInventory,
} from '@boxturtle/domain';
import type { PrintDocument } from '../../services/printing/printing';
import { PRINT_COLORS } from '../../shared/theme/printPalette';
import { buildPrintDocument } from '../exports/documents/buildPrintDocument';
import { mapInBatches, type JobContext } from '../exports/documents/mapInBatches';
import { drawBoxLabel } from './drawing/drawBoxLabel';
import { drawDoorSign } from './drawing/drawDoorSign';
import type { Bounds } from './drawing/drawing';
import { renderDrawing } from './drawing/renderDrawing';

interface LabelOptions {
  sheet: LabelSheet;
  /** The first cell to print on the first page. */
  startIndex: number;
  includeItems: boolean;
}

const CUT_LINE_STYLE_SHEET = html`<style>
  .cell {
    border: 0.75pt dashed ${PRINT_COLORS.cutLine};
  }
  .cell + .cell {
    border-top: none;
  }
</style>`;

/** `bounds` is in points from the page's top left corner. */
function renderCell(content: Html, { x, y, width, height }: Bounds): Html {
  const style = `position: absolute; left: ${x}pt; top: ${y}pt; width: ${width}pt; height: ${height}pt`;
  return html`<div class="cell" style="${style}">${content}</div>`;
}

export async function buildLabelDocument(
  boxes: BoxDetails[],
  { sheet, startIndex, includeItems }: LabelOptions,
  context: JobContext,
): Promise<PrintDocument> {
  const renderLabel = (box: BoxDetails): Html =>
    renderDrawing(drawBoxLabel(box, sheet.cell, { includeItems }));
  const positionLabel = (label: Html | null, cellIndex: number): Html | false =>
    label !== null && renderCell(label, { ...getCellOrigin(sheet, cellIndex), ...sheet.cell });

  const labels = await mapInBatches(boxes, renderLabel, context);
  return buildPrintDocument({
    title: 'Box labels',
    paperSize: sheet.paperSize,
    pages: paginateLabels(labels, sheet, startIndex).map(
      (cells) => html`${cells.map(positionLabel)}`,
    ),
    styleSheet: sheet.media === 'plain' ? CUT_LINE_STYLE_SHEET : undefined,
  });
}

export function buildDoorSignDocument(
  inventories: RoomInventory[],
  paperSize: PaperSize,
): PrintDocument {
  const bounds = { x: PAGE_MARGIN, y: PAGE_MARGIN, ...getContentDimensions(paperSize) };
  const pages = inventories.map((inventory) =>
    renderCell(renderDrawing(drawDoorSign(inventory, paperSize)), bounds),
  );
  return buildPrintDocument({ title: 'Door signs', paperSize, pages });
}
