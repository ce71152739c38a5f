import { formatCount, LIMITS } from '@field-service/rules';

/** A file that cannot be imported. `extra` is what is known of it, so that the user can choose columns. */
export class Unreadable extends Error {
  constructor(message, extra = {}) {
    super(message);
    this.extra = extra;
  }
}

/** How many rows may hold titles and the header. */
export const TOP_ROWS = 30;

/** Refuses a file with more rows of sites than the limit. `spare` allows for rows that may not be sites. */
export const requireFewRows = (count, spare = TOP_ROWS) => {
  if (count <= LIMITS.importRows + spare) return;
  throw new Unreadable(
    `A file can have at most ${formatCount(LIMITS.importRows)} rows. Split it and import each part.`,
  );
};
