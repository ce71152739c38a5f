import { stringify } from 'csv-stringify/sync';

// A spreadsheet runs a cell that starts like a formula. Text that already starts with apostrophes gets one more, so
// that taking one off always gives back what was written.
const LIKE_A_FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

const guarded = (text) => (LIKE_A_FORMULA.test(text) ? `'${text}` : text);

/** Takes off the apostrophe by which `csvLines` kept a cell from being run. */
export const unguarded = (text) => (text[0] === "'" && LIKE_A_FORMULA.test(text) ? text.slice(1) : text);

/** Rows of cells as lines of CSV. Text stays text in a spreadsheet, and numbers stay numbers. */
export const csvLines = (rows) =>
  stringify(rows, { record_delimiter: 'windows', quoted_match: /[\r\n;\t|]/, cast: { string: guarded } });

/** The first line of a CSV file, after the mark by which Excel knows UTF-8. */
export const csvHeader = (headers) => `\ufeff${csvLines([headers])}`;
