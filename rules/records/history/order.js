const compare = (a, b) => (a > b) - (a < b);

/** Sorts history entries by when they were done, and then by when they arrived. */
export const inTimeOrder = (a, b) => compare(a.at, b.at) || compare(a.receivedAt, b.receivedAt);
