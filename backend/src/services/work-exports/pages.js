import { RECORDS } from '../../models/records.model.js';
import { only } from '../reads/projection.js';
import { visibleTo } from '../reads/visibility.js';

// One page is all that an export holds, and other requests get their turn between pages.
const PAGE_RECORDS = 500;

/** These fields of the records that a query finds, a page at a time. */
export async function* pagesOf(kind, fields, { query, ...options }) {
  const cursor = RECORDS[kind].collection.find(query, {
    ...options,
    projection: only(...fields),
    batchSize: PAGE_RECORDS,
  });
  try {
    while (await cursor.hasNext()) yield cursor.readBufferedDocuments();
  } finally {
    await cursor.close();
  }
}

/** These fields of the records that a page names in `idField`, by id. Deleted ones count, and those out of scope do not. */
export const namedBy = async (member, page, { idField, kind, fields }) => {
  const ids = [...new Set(page.map((record) => record[idField]))].filter(Boolean);
  if (!ids.length) return new Map();
  const query = { $and: [visibleTo(member, kind), { id: { $in: ids } }] };
  const options = { projection: only('id', ...fields), batchSize: ids.length + 1 };
  const found = await RECORDS[kind].collection.find(query, options).toArray();
  return new Map(found.map((record) => [record.id, record]));
};
