import { DECLARATIONS, horizonOf, inTimeOrder, MINUTE_MS, TOPICS } from '@field-service/rules';

const MOST_NAMED = 3;

const rowFrom = ({ id, topic, actorId, actorName, readAt }) => ({
  id,
  topic,
  actorId,
  actorName,
  isRead: Boolean(readAt),
  entryIds: [],
  count: 0,
  notices: [],
});

const addTo = (row, { id, at, count, notices }) => {
  const earlier = row.notices.filter((notice) => !notice.id || !notices.some((later) => later.id === notice.id));
  row.count += count - (row.notices.length - earlier.length);
  row.entryIds.push(id);
  Object.assign(row, { at, notices: [...earlier, ...notices] });
};

/**
 * The Inbox's rows, latest first. Bulk work reaches the server in several batches, so entries of one topic and actor
 * that follow each other within a minute are one row: `{id, topic, at, isRead, count, notices, entryIds}`.
 */
export const inboxRowsOf = (records, now) => {
  const horizon = horizonOf('inbox', now);
  const entries = records.all('inbox').filter(({ topic, notices, at }) => TOPICS[topic] && notices && at >= horizon);
  const rows = [];
  const latestAlike = new Map();
  for (const entry of entries.sort(inTimeOrder)) {
    const key = [entry.topic, entry.actorId, Boolean(entry.readAt)].join();
    let row = latestAlike.get(key);
    if (!row || Date.parse(entry.at) - Date.parse(row.at) >= MINUTE_MS) {
      row = rowFrom(entry);
      latestAlike.set(key, row);
      rows.push(row);
    }
    addTo(row, entry);
  }
  return rows.sort(inTimeOrder).reverse();
};

// A refusal is named from what was sent, which for most edits holds no name.
const nameOf = ({ kind, id, values }, words) => values.name ?? (DECLARATIONS[kind] && words.name(kind, id));

/** One of a row's notices as `{title, body}`. */
export const noticeWordsOf = (row, notice, words) =>
  TOPICS[row.topic].one({ ...notice.values, name: nameOf(notice, words), by: row.actorName }, words);

/** A row as `{title, body}`. */
export const rowWordsOf = (row, words) => {
  if (row.count === 1) return noticeWordsOf(row, row.notices[0], words);
  const shortNameOf = (notice) => {
    const { name, site, title } = notice.values;
    return name ?? site ?? title ?? nameOf(notice, words);
  };
  const names = [...new Set(row.notices.map(shortNameOf))].filter(Boolean);
  const hasMore = names.length > MOST_NAMED || row.count > row.notices.length;
  const body = names.length ? names.slice(0, MOST_NAMED).join(', ') + (hasMore ? ', …' : '') : undefined;
  return { title: TOPICS[row.topic].many(row.count), body };
};

/** What a tap on a notice opens, as the `data` of an alert. Without a notice, it is the row's. */
export const targetOf = (row, notice = row.count === 1 ? row.notices[0] : undefined) => ({
  entryIds: row.entryIds,
  topic: row.topic,
  ...(notice?.id && { kind: notice.kind, id: notice.id }),
});
