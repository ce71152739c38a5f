import { MOST_COLUMNS, requireFewCells, requireFewRows, TOP_ROWS, Unreadable } from '../unreadable.js';
import { readWorkbook, unescaped } from './xlsx-workbook.js';
import { readXml } from './xml.js';

// Sheets are streamed. ExcelJS makes an object for every cell of a merged range, which can be millions in a tiny file.

const ROW_END_OR_VALUE = /<\/(?:\w{1,9}:)?(row|v|is)>/g;

/** "C12" is in column 2. */
const columnOf = (address) => {
  let column = 0;
  for (let index = 0; address.charCodeAt(index) > 64; index += 1) column = column * 26 + address.charCodeAt(index) - 64;
  return column - 1;
};

const rowOf = (address) => Number(address.replace(/\D/g, ''));

// A tag that is cut by the end of a chunk is missed, so the count can only be too low.
const countFilledRows = async (xml) => {
  let rows = 0;
  let previous = 'row';
  for await (const chunk of xml) {
    for (const [, tag] of chunk.toString('latin1').matchAll(ROW_END_OR_VALUE)) {
      if (tag === 'row' && previous !== 'row') rows += 1;
      previous = tag;
    }
  }
  return rows;
};

const longestOf = async (sheets, zip) => {
  if (sheets.length < 2) return sheets[0];
  const counts = [];
  for (const { part } of sheets) counts.push(await countFilledRows(await zip.stream(part)));
  return sheets[counts.indexOf(Math.max(...counts))];
};

const textOf = (value, { t: type = 'n', s: style }, { strings, writerOf }) => {
  if (!value) return '';
  if (type === 'n') return writerOf(style)(Number(value));
  if (type === 's') return strings[value] ?? '';
  if (type === 'b') return String(value === '1');
  return type === 'd' ? value.slice(0, 10) : unescaped(value);
};

/** The sheet's filled `rows`, as a Map from number to cells, and its `merges`. */
const readSheet = async (xml, workbook) => {
  const rows = new Map();
  const merges = [];
  let [number, column, cellCount] = [0, 0, 0];
  let cells, cell;
  await readXml(xml, {
    open: (name, attributes) => {
      if (name === 'c') {
        cell = attributes;
        column = cell.r ? columnOf(cell.r) : column + 1;
      } else if (name === 'row') {
        number = Number(attributes.r) || number + 1;
        [cells, column] = [[], -1];
      } else if (name === 'mergeCell') merges.push(attributes.ref);
    },
    close: (name, text, parent) => {
      const isValue = name === 'v' || (name === 't' && parent !== 'rPh');
      if (isValue && column < MOST_COLUMNS) cells[column] = (cells[column] ?? '') + textOf(text, cell, workbook);
      else if (name === 'row' && cells.some(Boolean)) {
        requireFewRows(rows.set(number, cells).size);
        requireFewCells((cellCount += cells.length));
      }
    },
  });
  return { rows, merges };
};

/** A merged cell's value holds for the filled rows below it. Among the top rows, it heads the columns beside it too. */
const fillMerges = ({ rows, merges }) => {
  const numbers = [...rows.keys()];
  const places = new Map(numbers.map((number, place) => [number, place]));
  const width = [...rows.values()].reduce((widest, { length }) => Math.max(widest, length), 0);
  let filled = 0;
  for (const range of merges) {
    const [first, last = first] = range.split(':');
    const [left, right, bottom] = [columnOf(first), Math.min(columnOf(last), width - 1), rowOf(last)];
    const start = places.get(rowOf(first));
    const top = rows.get(rowOf(first));
    if (!top?.[left]) continue;
    // A row with a number in it is one of sites, whose other columns mean something else.
    if (start < TOP_ROWS && !top.some(Number)) {
      for (let column = left; column <= right; column += 1) top[column] ||= top[left];
    }
    for (let place = start + 1; numbers[place] <= bottom; place += 1) {
      rows.get(numbers[place])[left] ||= top[left];
      requireFewCells((filled += 1));
    }
  }
};

/** Calls `onRow(number, cells)` for each row of the chosen sheet, or else the longest. Returns `{sheet, sheets}`. */
export const readXlsx = async (zip, { sheet: chosen }, onRow) => {
  const workbook = await readWorkbook(zip);
  const sheets = workbook.sheets.map(({ name }) => name);
  const sheet = chosen ? workbook.sheets[sheets.indexOf(chosen)] : await longestOf(workbook.sheets, zip);
  if (chosen && !sheet) throw new Unreadable(`The workbook has no sheet called "${chosen}".`, { sheets });
  const contents = await readSheet(await zip.stream(sheet.part), workbook);
  fillMerges(contents);
  contents.rows.forEach((cells, number) => onRow(number, cells));
  return { sheet: sheet.name, sheets };
};
