import { MOST_COLUMNS } from '../unreadable.js';
import { centreOf } from './centre.js';

/** The header under which a GIS file's positions stand. */
export const GEOMETRY = 'geometry';

const textOf = (value) => (typeof value === 'object' && value !== null ? JSON.stringify(value) : String(value ?? ''));

/** Turns features into rows, numbered from 1: `add(properties, geometry)` takes one, and `headers()` gives the columns. */
export const featureRows = (onRow) => {
  const columns = new Map();
  let count = 0;
  const add = (properties, geometry) => {
    const [x, y] = centreOf(geometry) ?? [];
    const cells = [y === undefined ? 'POINT EMPTY' : `POINT (${x} ${y})`];
    for (const [name, value] of properties) {
      if (!columns.has(name) && columns.size + 1 < MOST_COLUMNS) columns.set(name, columns.size + 1);
      if (columns.has(name)) cells[columns.get(name)] ||= textOf(value);
    }
    onRow((count += 1), cells);
  };
  return { add, headers: () => [GEOMETRY, ...columns.keys()] };
};
