import { formatCount, nowInstant } from '@field-service/rules';
import { alertsAreOn } from '../../stores/alerts.store';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { wordsFor } from '../../utils/field-words';
import { inboxRowsOf, rowWordsOf, targetOf } from '../../utils/inbox';
import { inApp } from './in-app';
import { keep, recall } from './memory';
import { PushService } from './push';

const MOST_AT_ONCE = 3;
// The device has its own alerts for these.
const UNANNOUNCED = ['reminder', 'refused'];

const nameOf = (member) => `announced:${member.id}`;
const entryIdsOf = (records) => records.all('inbox').map(({ id }) => id);
let lastLook = null;

/** What a device's first sync brings is not news. This notes where the news begins, once for each member. */
export const beginNews = async () => {
  const [{ member }, { ready, records }] = [useSession.getState(), useRecords.getState()];
  const known = entryIdsOf(records);
  if (member && ready && !(await recall(nameOf(member)))) await keep(nameOf(member), known);
};

const noticesFor = (rows, words) => {
  const named = rows.length > MOST_AT_ONCE ? rows.filter(({ topic }) => topic === 'urgent').slice(0, 1) : rows;
  const notices = named.map((row) => ({ id: `inbox:${row.id}`, ...rowWordsOf(row, words), data: targetOf(row) }));
  if (named !== rows) notices.push({ id: 'inbox', title: `${formatCount(rows.length)} new entries in your Inbox` });
  return notices;
};

/**
 * Tells the member what is new in their Inbox: by a notification, or with those off by a toast. Bulk work comes in
 * several pulls, so it is held until two looks agree. Resolves to whether any is held.
 */
export const announceNews = async () => {
  const { member, workspace } = useSession.getState();
  const announced = member && (await recall(nameOf(member)));
  const { ready, records } = useRecords.getState();
  if (!announced || !ready || useSession.getState().member?.id !== member.id) return false;
  const known = new Set(announced);
  const rows = inboxRowsOf(records, nowInstant())
    .filter(({ isRead, topic, actorId }) => !isRead && !UNANNOUNCED.includes(topic) && actorId !== member.userId)
    .filter(({ entryIds }) => entryIds.some((id) => !known.has(id)));
  if (!rows.length) return false;

  const lookBefore = lastLook;
  lastLook = rows.map(({ id, count }) => [id, count]).join();
  const isArriving = ({ count, topic }) => count > 1 && topic !== 'urgent' && lastLook !== lookBefore;
  const heldIds = new Set(rows.filter(isArriving).flatMap(({ entryIds }) => entryIds));
  const told = entryIdsOf(records).filter((id) => !heldIds.has(id));
  const arrived = rows.filter((row) => !isArriving(row));
  for (const notice of noticesFor(arrived, wordsFor(records, workspace.timeZone))) {
    await (alertsAreOn() ? PushService.notify(notice) : inApp.post(notice));
  }
  await keep(nameOf(member), told);
  return heldIds.size > 0;
};
