import { unparse } from 'papaparse';
import type { Localizer } from '@/lib/format/localizer';
import { createCsvColumns, type CsvRow } from './csvColumns';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate, which gets a leading apostrophe. A plain negative number is exempt. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r＝＋－＠]/;

export function createCsvFormatter(localizer: Localizer): {
  header: string;
  formatRow: (row: CsvRow) => string;
} {
  const { headers, getCells } = createCsvColumns(localizer);
  return { header: BYTE_ORDER_MARK + formatLine(headers), formatRow: (row) => formatLine(getCells(row)) };
}

function formatLine(cells: unknown[]): string {
  return `${unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
