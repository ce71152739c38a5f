import { formatCount, LIMITS, parseDegrees, parsePoint } from '@field-service/rules';
import { readCsv } from './csv.js';
import { namesAnyField } from './header-words.js';
import { Unreadable } from './unreadable.js';
import { readXlsx } from './xlsx.js';

const TOP_ROWS = 30;
const MAX_COLUMNS = 500;
const ZIP = '504b0304';
const OLD_EXCEL = 'd0cf11e0';

const tooLong = () =>
  new Unreadable(`A file can have at most ${formatCount(LIMITS.importRows)} rows. Split it and import each part.`);

const filled = ({ cells }) => new Set(cells.filter(Boolean));
const isPosition = (cell) => /\d[.,]\d|\d°/.test(cell) && (parseDegrees(cell) !== null || parsePoint(cell) !== null);

// Of the rows above the first position, the header names the most fields; failing that it is the fullest.
const headerIndexOf = (rows) => {
  const top = rows.slice(0, TOP_ROWS);
  const widest = Math.max(...top.map((row) => filled(row).size));
  const firstData = top.findIndex((row) => filled(row).size > widest / 2 && row.cells.some(isPosition));
  const scores = top
    .slice(0, firstData < 0 ? undefined : firstData)
    .map((row) => [...filled(row)].filter(namesAnyField).length * MAX_COLUMNS + filled(row).size);
  return scores.indexOf(Math.max(...scores));
};

const uniqueHeaders = (cells) => {
  const headers = new Set();
  cells.forEach((cell, index) => {
    let header = cell.replace(/\s+/g, ' ') || `Column ${index + 1}`;
    while (headers.has(header)) header = `${header} (${index + 1})`;
    headers.add(header);
  });
  return [...headers];
};

/** A file's `headers` and non-empty `rows` (`{row, cells}`, numbered as in a spreadsheet), and its `source`. */
export const readTable = async (bytes, encoding) => {
  const all = [];
  const onRow = (row, values) => {
    const cells = values
      .slice(0, MAX_COLUMNS)
      .map((value) => value.replaceAll('\0', '').replaceAll('\u00a0', ' ').trim().normalize());
    if (cells.some(Boolean) && all.push({ row, cells }) > LIMITS.importRows + TOP_ROWS) throw tooLong();
  };
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_EXCEL)
    throw new Unreadable('This is an old or password-protected Excel file. Save it as XLSX or CSV.');
  const source =
    signature === ZIP ? { sheet: await readXlsx(bytes, onRow) } : { encoding: readCsv(bytes, encoding, onRow) };

  const headerIndex = headerIndexOf(all);
  const rows = all.slice(headerIndex + 1);
  if (!rows.length)
    throw new Unreadable('This file has no rows of sites. Choose a CSV or XLSX file with one site a row.');
  if (rows.length > LIMITS.importRows) throw tooLong();
  const headerCells = all[headerIndex]?.cells ?? rows[0].cells.map(() => '');
  return { headers: uniqueHeaders(headerCells), rows, source };
};
