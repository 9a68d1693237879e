// Writes CSV that opens correctly in a spreadsheet, with people's text kept as text.
import { stringify } from 'csv-stringify/sync';

// Where Excel splits on semicolons, what follows one starts a cell of its own and could be a formula.
const HIDDEN_FORMULA = /(^ +|; *)(?=[=+\-@])/g;

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

// `columns` maps each row's keys to their headings, in order: { name: 'Name', progress: 'Progress %' }.
export const toCsv = (columns, rows) =>
  stringify(rows, {
    columns,
    header: true,
    // Without the mark, Excel reads UTF-8 in the local code page and garbles accents.
    bom: true,
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    escape_formulas: true,
    cast: { string: (text) => text.replace(HIDDEN_FORMULA, "$1'") },
  });
