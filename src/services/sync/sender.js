import { LIMITS, nowInstant } from '@field-service/rules';

// A character takes up to three bytes on the wire.
const BATCH_CHARACTERS = LIMITS.bodyBytes / 4;

const nextBatch = (items, start) => {
  let [end, size] = [start, 0];
  while (end < items.length && end - start < LIMITS.batchItems && size < BATCH_CHARACTERS) {
    size += JSON.stringify(items[end++]).length;
  }
  return items.slice(start, end);
};

/** Sends items in order, in batches cut by count and by size. Returns each item's result by its id. */
export const sendItems = async (http, workspaceId, items, isOpen) => {
  const results = new Map();
  for (let sent = 0; sent < items.length;) {
    if (!isOpen()) throw new Error('The workspace was closed.');
    const batch = nextBatch(items, sent);
    const { data } = await http.post('/sync', { sentAt: nowInstant(), workspaceId, items: batch });
    data.results.forEach((result) => results.set(result.id, result));
    sent += batch.length;
  }
  return results;
};
