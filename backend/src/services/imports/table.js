import { parseDegrees, parsePoint } from '@field-service/rules';
import { readCsv } from './csv.js';
import { namesAnyField } from './header-words.js';
import { requireFewRows, TOP_ROWS, Unreadable } from './unreadable.js';

const MAX_COLUMNS = 500;
const ZIP = '504b0304';
const OLD_EXCEL = 'd0cf11e0';
const INVISIBLE = /[^\P{Cc}\t\n]|[\u200b\ufeff]/gu;

const clean = (value) => value.replace(INVISIBLE, '').replaceAll('\u00a0', ' ').trim().normalize();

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

const readRows = async (bytes, { encoding, sheet }, onRow) => {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_EXCEL)
    throw new Unreadable('This is an old or password-protected Excel file. Save it as XLSX or CSV.');
  // ExcelJS is slow to load, and most files do not need it.
  if (signature === ZIP) return (await import('./xlsx.js')).readXlsx(bytes, sheet, onRow);
  return readCsv(bytes, encoding, onRow);
};

/**
 * A file's `headers` and non-empty `rows` (`{row, cells}`, numbered as in a spreadsheet), and its `source`: the
 * `encoding` or `sheet` that was read. `options` may choose either.
 */
export const readTable = async (bytes, options) => {
  const all = [];
  const source = await readRows(bytes, options, (row, values) => {
    const cells = values.slice(0, MAX_COLUMNS).map(clean);
    if (cells.some(Boolean)) requireFewRows(all.push({ row, cells }));
  });

  const headerIndex = headerIndexOf(all);
  const rows = all.slice(headerIndex + 1);
  if (!rows.length)
    throw new Unreadable('This file has no rows of sites. Choose a CSV or XLSX file with one site a row.', source);
  requireFewRows(rows.length, 0);
  // In a sheet, a cell beyond the last header is a column without one. In a CSV it is a stray separator.
  const header = all[headerIndex]?.cells;
  const width = (source.sheet ? all : [all[headerIndex] ?? rows[0]]).reduce(
    (widest, { cells }) => Math.max(widest, cells.length),
    0,
  );
  return { headers: uniqueHeaders(Array.from({ length: width }, (_, index) => header?.[index] ?? '')), rows, source };
};
