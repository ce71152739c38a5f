import { DECLARATIONS, horizonOf, inTimeOrder, MINUTE_MS, TOPICS } from '@field-service/rules';

const MOST_NAMED = 3;

/** The row for these entries, which are in time order. A record that several of them name counts once, as the last has it. */
const rowOf = (entries) => {
  const [{ id, topic, actorId, actorName, readAt }] = entries;
  const lastToName = new Map();
  entries.forEach((entry) => entry.notices.forEach((notice) => lastToName.set(notice.id, entry)));
  const notices = entries.flatMap((entry) =>
    entry.notices.filter((notice) => !notice.id || lastToName.get(notice.id) === entry),
  );
  const unnamedCount = entries.reduce((sum, entry) => sum + entry.count - entry.notices.length, 0);
  return {
    id,
    topic,
    actorId,
    actorName,
    at: entries.at(-1).at,
    isRead: Boolean(readAt),
    entryIds: entries.map((entry) => entry.id),
    count: notices.length + unnamedCount,
    notices,
  };
};

/**
 * The Inbox's rows, latest first. Bulk work reaches the server in several batches, so entries of one topic and actor
 * that follow each other within a minute are one row: `{id, topic, at, isRead, count, notices, entryIds}`.
 */
export const inboxRowsOf = (records, now) => {
  const horizon = horizonOf('inbox', now);
  const entries = records.all('inbox').filter(({ topic, notices, at }) => TOPICS[topic] && notices && at >= horizon);
  const runs = [];
  const latestAlike = new Map();
  for (const entry of entries.sort(inTimeOrder)) {
    const key = [entry.topic, entry.actorId, Boolean(entry.readAt)].join();
    let run = latestAlike.get(key);
    if (!run || Date.parse(entry.at) - Date.parse(run.at(-1).at) >= MINUTE_MS) {
      run = [];
      latestAlike.set(key, run);
      runs.push(run);
    }
    run.push(entry);
  }
  return runs.map(rowOf).sort(inTimeOrder).reverse();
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
