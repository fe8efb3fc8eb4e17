import sortBy from 'lodash/sortBy';
import type { BoxDetails } from '../boxes';
import {
  calculateOutstandingCents,
  calculateRefundedCents,
  COST_CATEGORY_LABELS,
  formatAmountInput,
  isDepositDue,
  type Cost,
  type DecimalSeparator,
} from '../costs';
import { BOX_STATUS_LABELS } from '../moveDay';

/** The first row is the header. */
export type CsvTable = (string | number)[][];

type Columns<Row> = Record<string, (row: Row) => string | number>;

function buildTable<Row>(rows: Row[], columns: Columns<Row>): CsvTable {
  const cellGetters = Object.values(columns);
  return [Object.keys(columns), ...rows.map((row) => cellGetters.map((getCell) => getCell(row)))];
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export function buildBoxTable(boxes: BoxDetails[], options: { includeStatus: boolean }): CsvTable {
  return buildTable(boxes, {
    Box: (box) => box.number,
    Room: (box) => box.room.name,
    Items: (box) => box.items.join(', '),
    'Item count': (box) => box.items.length,
    Fragile: (box) => formatBoolean(box.fragile),
    Notes: (box) => box.notes,
    Photos: (box) => box.photos.length,
    ...(options.includeStatus && { Status: (box) => BOX_STATUS_LABELS[box.status] }),
  });
}

export function buildCostTable(
  costs: Cost[],
  currency: string,
  decimalSeparator: DecimalSeparator,
): CsvTable {
  const formatCents = (cents: number): string => formatAmountInput(cents, decimalSeparator);
  const sortedCosts = sortBy(costs, (cost) => cost.date);
  return buildTable(sortedCosts, {
    Date: (cost) => cost.date,
    Title: (cost) => cost.title,
    Category: (cost) => COST_CATEGORY_LABELS[cost.category],
    Currency: () => currency,
    Estimated: (cost) => formatCents(cost.estimatedCents),
    Paid: (cost) => formatCents(cost.paidCents),
    Outstanding: (cost) => formatCents(calculateOutstandingCents(cost)),
    Refundable: (cost) => formatBoolean(cost.refundable),
    'Due back': (cost) => formatCents(isDepositDue(cost) ? cost.paidCents : 0),
    Refunded: (cost) => formatCents(calculateRefundedCents(cost)),
  });
}
