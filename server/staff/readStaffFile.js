// Reads a staff file's bytes into rows, a slice at a time so that other requests are answered meanwhile.
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { LIMITS } from '#rules/limits';
import { refusal } from '../errors.js';
import { recogniseHeadings } from './headings.js';
import { quoted, readRow } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_BYTES = 32 * 1024;
const ROWS_ABOVE_HEADINGS = 30;
const LONGEST_ROW_BYTES = 64 * 1024;
// Excel may pad a file with empty cells to the edge of its sheet, but no further.
const SHEET = { rows: 1_048_576, columns: 16_384 };
const SAVE_AS = 'In Excel, choose Save As, then "CSV UTF-8".';
const TOO_MANY_ROWS = `A staff file can have up to ${LIMITS.staffFileRows.toLocaleString('en')} rows. Split it in two.`;
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  skip_empty_lines: true,
  max_record_size: LONGEST_ROW_BYTES,
  ignore_last_delimiters: SHEET.columns,
  info: true,
};

const unreadable = (message) => refusal('unreadable_file', message);

// The row as a spreadsheet numbers it: blank lines count, and a line break inside a cell does not.
const rowNumber = (position) => position.records + position.empty_lines;

// Bytes don't say which of the old code pages they are in, and a wrong guess would garble names.
function textOf(bytes) {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw unreadable(`This is a workbook, not a CSV file. ${SAVE_AS}`);
  }
  const text = legacyHookDecode(bytes);
  const damageAt = text.search(/[\uFFFD\0]/);
  if (damageAt >= 0) {
    const lineBreak = /\r\n?|\n/g;
    let line = 1;
    while (lineBreak.test(text) && lineBreak.lastIndex <= damageAt) line += 1;
    throw unreadable(
      `Line ${line} has a character that isn't in the UTF-8 encoding, so names could come out garbled. ${SAVE_AS}`,
    );
  }
  return text;
}

function headingRows(opening, delimiter) {
  const options = { ...CSV_OPTIONS, delimiter, to: ROWS_ABOVE_HEADINGS, skip_records_with_error: true };
  return parseAtOnce(opening, options).map(({ record, info }) => ({
    delimiter,
    row: rowNumber(info),
    width: record.length,
    columns: recogniseHeadings(record),
  }));
}

// The headings are the row, under any delimiter, that names the email column and the most others.
function findLayout(opening) {
  const [layout] = DELIMITERS.flatMap((delimiter) => headingRows(opening, delimiter))
    .filter(({ columns }) => columns.email)
    .sort((a, b) => Object.keys(b.columns).length - Object.keys(a.columns).length);
  if (!layout) {
    throw unreadable(
      'No column is headed "Email". Start the file with a row of headings: Email, Name, Team, Role, Manager.',
    );
  }
  const repeated = Object.values(layout.columns).find((column) => column.repeated);
  if (repeated) throw unreadable(`Two columns are headed ${quoted(repeated.heading)}. Remove or rename one.`);
  return layout;
}

async function* slicesOf(bytes) {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
    await letOthersRun();
  }
}

// Reports printed a page at a time repeat their headings.
const repeatsHeadings = (cells, { columns }) => cells[columns.email.index]?.trim() === columns.email.heading;

async function readRows(bytes, layout) {
  const rows = [];
  const records = Readable.from(slicesOf(bytes)).pipe(parse({ ...CSV_OPTIONS, delimiter: layout.delimiter }));
  for await (const { record, info } of records) {
    const row = rowNumber(info);
    if (row > SHEET.rows) throw refusal('too_large', TOO_MANY_ROWS);
    if (row <= layout.row || record.every((cell) => !cell.trim()) || repeatsHeadings(record, layout))
      continue;
    if (rows.length === LIMITS.staffFileRows) throw refusal('too_large', TOO_MANY_ROWS);
    rows.push({ row, ...readRow(record, layout) });
  }
  return rows;
}

// Gives the headings that were used, and each row's number, details and problem, if it has one.
export async function readStaffFile(bytes) {
  const text = textOf(bytes);
  if (!text.trim()) throw unreadable('The file is empty.');
  try {
    const layout = findLayout(text.slice(0, SLICE_BYTES));
    return {
      headings: Object.values(layout.columns).map((column) => column.heading),
      rows: await readRows(Buffer.from(text), layout),
    };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause = error.code === 'CSV_MAX_RECORD_SIZE' ? 'is too long. Look in it for' : 'has';
    throw unreadable(
      `Row ${rowNumber(error) + 1} ${cause} a quote mark (") that is out of place or never closed.`,
    );
  }
}
