import { LIMITS } from '@field-service/rules';
import { cleanText } from '../clean-text.js';
import { requireFewCells, requireFewRows, Unreadable } from '../unreadable.js';
import { readRows } from './formats.js';
import { findHeader, uniqueHeaders } from './header.js';

// Longer than any field takes, so a cell that was cut is still refused as too long.
const LONGEST_CELL = 2 * LIMITS.longText;
// A workbook can repeat one long text in every row, and so hold far more than its size.
const MOST_CHARACTERS = 3 * LIMITS.importBytes;

/**
 * A file's `headers` and non-empty `rows` (`{row, cells}`, numbered as in a spreadsheet), and its `source`: the
 * `encoding` or `sheet` that was read. `options` may choose either. A GIS file also has `gis`, with its `crs` or `prj`.
 */
export const readTable = async (bytes, options) => {
  const all = [];
  let [cellCount, characters] = [0, 0];
  const cellOf = (value = '') => {
    characters += value.length;
    if (characters > MOST_CHARACTERS) throw new Unreadable('This file holds too much text. Split it, or drop columns.');
    return cleanText(value.slice(0, LONGEST_CELL));
  };
  const { headers, crs, prj, ...source } = await readRows(bytes, options, (row, values) => {
    if (!values.some(Boolean)) return;
    const cells = [...values].map(cellOf);
    if (!cells.some(Boolean)) return;
    requireFewRows(all.push({ row, cells }));
    requireFewCells((cellCount += cells.length));
  });

  const header = headers ? { cells: headers.map(cleanText), after: 0 } : findHeader(all);
  const rows = all.slice(header.after);
  if (!rows.length) throw new Unreadable('This file has no rows of sites. Choose one with a site in each row.', source);
  requireFewRows(rows.length, 0);
  // In a sheet, a cell beyond the last header is a column without one. In a CSV it is a stray separator.
  const width = (source.sheet ? all : []).reduce(
    (most, { cells }) => Math.max(most, cells.length),
    header.cells.length,
  );
  return { headers: uniqueHeaders(header.cells, width), rows, source, gis: headers && { crs, prj } };
};
