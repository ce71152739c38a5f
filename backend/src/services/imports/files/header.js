import { parseDegrees, parsePoint } from '@field-service/rules';
import { namesAnyField, namesField } from '../columns/header-words.js';
import { MOST_COLUMNS, TOP_ROWS } from '../unreadable.js';

const LONGEST_HEADER = 200;
const MOST_HEADER_ROWS = 3;

const filled = (cells) => new Set(cells.filter(Boolean));
const isPosition = (cell) =>
  /\d[.,]\d|\d[°NS]/.test(cell) && (parseDegrees(cell) !== null || parsePoint(cell, { letterO: 'E' }) !== null);

const joined = (upper, lower) =>
  Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) =>
    [...filled([upper[index], lower[index]])].join(' '),
  );

const neededFieldsIn = (cells) =>
  ['name', 'lat', 'lng'].filter((field) => cells.some((cell) => namesField(field, cell))).length;

/** Whether a row beside the header is part of it: it has only words, and names columns that the header alone does not. */
const completes = (header, neighbour) => {
  if (!neighbour || filled(neighbour).size < 2 || neighbour.some((cell) => cell && !/\p{L}/u.test(cell))) return false;
  const whole = joined(header, neighbour);
  if (neededFieldsIn(whole) > neededFieldsIn(header)) return true;
  const hasRepeats = filled(header).size < header.filter(Boolean).length;
  return filled(whole).size > filled(header).size && (hasRepeats || neighbour.some(namesAnyField));
};

/** The `cells` of a spreadsheet's header, which may span rows, and the index of the row `after` it. */
export const findHeader = (rows) => {
  const top = rows.slice(0, TOP_ROWS).map(({ cells }) => cells.map((cell) => cell.slice(0, LONGEST_HEADER)));
  const widest = Math.max(...top.map((cells) => filled(cells).size));
  const firstSite = top.findIndex((cells) => filled(cells).size > widest / 2 && cells.some(isPosition));
  const above = firstSite < 0 ? top : top.slice(0, firstSite);
  if (!above.length) return { cells: top[0]?.map(() => '') ?? [], after: 0 };

  // Of the rows above the first position, the header names the most fields; failing that it is the fullest.
  const scores = above.map((row) => [...filled(row)].filter(namesAnyField).length * MOST_COLUMNS + filled(row).size);
  let first = scores.indexOf(Math.max(...scores));
  let after = first + 1;
  let cells = above[first];
  while (after - first < MOST_HEADER_ROWS) {
    if (completes(cells, above[first - 1])) cells = joined(above[(first -= 1)], cells);
    else if (after < rows.length - 1 && completes(cells, above[after])) cells = joined(cells, above[after++]);
    else break;
  }
  return { cells, after };
};

/** A header for each of `width` columns, none blank and no two alike. */
export const uniqueHeaders = (cells, width) => {
  const headers = new Set();
  for (let index = 0; index < width; index += 1) {
    let header = cells[index]?.slice(0, LONGEST_HEADER).replace(/\s+/g, ' ') || `Column ${index + 1}`;
    while (headers.has(header)) header = `${header} (${index + 1})`;
    headers.add(header);
  }
  return [...headers];
};
