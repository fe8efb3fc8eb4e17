import type { CsvTable, DecimalSeparator } from '@boxturtle/domain';
import { BYTE_ORDER_MARK, unparse } from 'papaparse';

/** Papa Parse's default pattern misses a cell that has a line break or leading whitespace. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/**
 * Excel needs the byte order mark to read UTF-8, and splits on semicolons where the decimal
 * separator is a comma. A "sep=" line would make it ignore the byte order mark.
 */
export function formatCsv(table: CsvTable, decimalSeparator: DecimalSeparator): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + unparse(table, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
