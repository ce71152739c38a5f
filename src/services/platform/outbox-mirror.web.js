// A browser has no second place that would outlast IndexedDB.
export const outboxMirror = null;
