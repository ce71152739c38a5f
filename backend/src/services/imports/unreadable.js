import { formatCount, LIMITS } from '@field-service/rules';

/** A file that cannot be imported. `extra` is what is known of it, so that the user can choose columns. */
export class Unreadable extends Error {
  constructor(message, extra = {}) {
    super(message);
    this.extra = extra;
  }
}

/** Resolves as `read()` does, but turns a parser's own failure into `message`. */
export const orUnreadable = async (message, read) => {
  try {
    return await read();
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable(message);
  }
};

/** How many rows may hold titles and the header. */
export const TOP_ROWS = 30;

/** Columns after this many are ignored. */
export const MOST_COLUMNS = 500;

const tooMany = (limit, things) =>
  new Unreadable(`A file can have at most ${formatCount(limit)} ${things}. Split it and import each part.`);

/** Refuses a file with more rows of sites than the limit. `spare` allows for rows that may not be sites. */
export const requireFewRows = (count, spare = TOP_ROWS) => {
  if (count > LIMITS.importRows + spare) throw tooMany(LIMITS.importRows, 'rows');
};

export const requireFewCells = (count) => {
  if (count > LIMITS.importCells) throw tooMany(LIMITS.importCells, 'cells');
};

/** The start of a cell, as a message names it. */
export const quoted = (text) => `"${text.slice(0, 40)}"`;
