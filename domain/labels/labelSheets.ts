import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { getContentDimensions, PAGE_MARGIN, type Dimensions, type PaperSize } from '../exports';

export type LabelMedia = 'plain' | 'adhesive';

/** Lengths are in points. Cells are indexed from 0, row by row; rows have no gap. */
export interface LabelSheet {
  name: string;
  paperSize: PaperSize;
  media: LabelMedia;
  columnCount: number;
  rowCount: number;
  cell: Dimensions;
  left: number;
  top: number;
  /** The distance between the left edges of adjacent cells. */
  columnPitch: number;
}

const PLAIN_ROW_COUNT = 3;

function createPlainSheet(paperSize: PaperSize): LabelSheet {
  const { width, height } = getContentDimensions(paperSize);
  return {
    name: 'Plain paper',
    paperSize,
    media: 'plain',
    columnCount: 1,
    rowCount: PLAIN_ROW_COUNT,
    cell: { width, height: Math.floor(height / PLAIN_ROW_COUNT) },
    left: PAGE_MARGIN,
    top: PAGE_MARGIN,
    columnPitch: width,
  };
}

/** docs/labels-and-exports.md gives the source of the Avery dimensions. */
export const LABEL_SHEETS: Record<PaperSize, Record<LabelMedia, LabelSheet>> = {
  letter: {
    plain: createPlainSheet('letter'),
    adhesive: {
      name: 'Avery 5163',
      paperSize: 'letter',
      media: 'adhesive',
      columnCount: 2,
      rowCount: 5,
      cell: { width: 288, height: 144 },
      left: 11.7,
      top: 36,
      columnPitch: 301.5,
    },
  },
  a4: {
    plain: createPlainSheet('a4'),
    adhesive: {
      name: 'Avery L7165',
      paperSize: 'a4',
      media: 'adhesive',
      columnCount: 2,
      rowCount: 4,
      cell: { width: 280.8, height: 191.99 },
      left: 13.24,
      top: 36.96,
      columnPitch: 288.11,
    },
  },
};

export function countSheetCells(sheet: LabelSheet): number {
  return sheet.columnCount * sheet.rowCount;
}

/** Returns the offset of the cell's top left corner from that of the page. */
export function getCellOrigin(sheet: LabelSheet, cellIndex: number): { x: number; y: number } {
  return {
    x: sheet.left + (cellIndex % sheet.columnCount) * sheet.columnPitch,
    y: sheet.top + Math.floor(cellIndex / sheet.columnCount) * sheet.cell.height,
  };
}

/** Returns the cells of each page; those before `startIndex` on the first page are null. */
export function paginateLabels<Label>(
  labels: Label[],
  sheet: LabelSheet,
  startIndex: number,
): (Label | null)[][] {
  const cellCount = countSheetCells(sheet);
  if (startIndex < 0 || startIndex >= cellCount) {
    throw new RangeError(
      `startIndex must be between 0 and ${cellCount - 1}, received ${startIndex}`,
    );
  }
  if (labels.length === 0) return [];
  return chunk([...times(startIndex, () => null), ...labels], cellCount);
}

/** Returns, for example, "4 × 2 in" for US Letter or "99 × 68 mm" for A4. */
export function formatCellSize({ paperSize, cell }: LabelSheet): string {
  const inches = [cell.width / 72, cell.height / 72];
  return paperSize === 'letter'
    ? `${inches.map((length) => Number(length.toFixed(1))).join(' × ')} in`
    : `${inches.map((length) => Math.round(length * 25.4)).join(' × ')} mm`;
}
