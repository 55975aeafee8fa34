import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

/** A number is written as it is, a string is escaped, and null is an empty cell. */
export type CsvCell = string | number | null;

/** Without it, Excel reads the file in the system code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** The default pattern of Papa Parse does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns rows as complete lines, so that the results for consecutive pages can be concatenated. */
export function formatCsvRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

/** Returns a whole CSV file. More lines from formatCsvRows can be appended to it. */
export function formatCsv(columnNames: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + formatCsvRows([columnNames, ...rows]);
}
