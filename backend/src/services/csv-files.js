import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';

// A spreadsheet runs a cell that starts like a formula. Text that already starts with apostrophes gets one more, so
// that taking one off always gives back what was written.
const LIKE_A_FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

// A spreadsheet may be set to split cells at any of these.
const OTHER_DELIMITERS = /[;\t|]/;
const NEWLINE = '\r\n';

const FORMAT = { newline: NEWLINE, quotes: (cell) => typeof cell === 'string' && OTHER_DELIMITERS.test(cell) };

const guarded = (cell) => (typeof cell === 'string' && LIKE_A_FORMULA.test(cell) ? `'${cell}` : cell);
const guardedRow = (cells) => cells.map(guarded);

/** Takes off the apostrophe by which `csvLines` kept a cell from being run. */
export const unguarded = (text) => (text[0] === "'" && LIKE_A_FORMULA.test(text) ? text.slice(1) : text);

/** Rows of cells as lines of CSV. Text stays text in a spreadsheet, and numbers stay numbers. */
const csvLines = (rows) => (rows.length ? Papa.unparse(rows.map(guardedRow), FORMAT) + NEWLINE : '');

/** The first line of a CSV file, after the mark by which Excel knows UTF-8. */
const csvHeader = (headers) => `\ufeff${csvLines([headers])}`;

/** Writes a table of `columns` and `pages` of rows to a stream. */
export const writeCsv = ({ columns, pages }, output, signal) =>
  pipeline(
    async function* () {
      yield csvHeader(columns.map(({ header }) => header));
      // Text this long that waits for a slow reader is kept until a full collection, and bytes are not.
      for await (const rows of pages) yield Buffer.from(csvLines(rows));
    },
    output,
    { signal },
  );
