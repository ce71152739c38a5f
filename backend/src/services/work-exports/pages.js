import { recordInJson } from '../../database/record-json.js';
import { RECORDS } from '../../models/records.model.js';
import { AS_JSON } from '../feed/page.js';
import { lookUp } from '../reads/look-ups.js';

// An export holds one page while the next is fetched, and other requests get their turn between pages.
const PAGE_RECORDS = 500;
// About 8 MB of sites. Replacing them as others come up would leave far more than that as garbage.
const MOST_KEPT = 25_000;

// Parsing a record's stored JSON is several times quicker than decoding its fields.
const recordOf = (kind, { found }) => (typeof found === 'string' ? recordInJson(kind, found) : found);

/** The records that a query finds, a page at a time. */
export async function* pagesOf(kind, { query, ...options }) {
  const cursor = RECORDS[kind].collection.find(query, { ...options, projection: AS_JSON, batchSize: PAGE_RECORDS });
  let hasNext = cursor.hasNext();
  let fetched;
  try {
    while (await hasNext) {
      const found = cursor.readBufferedDocuments();
      hasNext = cursor.hasNext();
      fetched = Promise.allSettled([hasNext]);
      yield found.map((one) => recordOf(kind, one));
    }
  } finally {
    await fetched;
    await cursor.close();
  }
}

/**
 * Returns a function that gives, by id, these fields of the records that a page names in `idField`. Deleted ones count,
 * and those out of scope do not. The first ones found are kept for later pages.
 */
export const cachedLookUp = (member, { idField, kind, fields }) => {
  const kept = new Map();
  return async (page) => {
    const named = new Map();
    for (const { [idField]: id } of page) if (id) named.set(id, kept.get(id));
    const ids = [...named.keys()].filter((id) => !named.get(id));
    for (const [id, record] of await lookUp(kind, member, ids, ...fields)) {
      named.set(id, record);
      if (kept.size < MOST_KEPT) kept.set(id, record);
    }
    return named;
  };
};
