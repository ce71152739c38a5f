import { visibilityKeyOf } from '../../access/audiences.js';
import { noticeFor } from '../../access/notices.js';
import { canForAll } from '../../access/permissions.js';
import { TOPICS } from './topics.js';

/** An entry counts all of its notices, and keeps this many of them. */
const MOST_KEPT = 10;

/** The user ids of those who hand out work. */
export const dispatchersOf = ({ records }) =>
  records
    .all('members')
    .filter((member) => canForAll(member, 'task.edit'))
    .map(({ userId }) => userId);

const withNotice = ({ count, notices }, notice) => {
  const others = notices.filter(({ id }) => !id || id !== notice.id);
  const isFurther = others.length === notices.length;
  return { count: isFurther ? count + 1 : count, notices: [...others, notice].slice(0, MOST_KEPT) };
};

/**
 * Puts a notice of a declared `topic` in these people's Inboxes. `about` is the `{kind, id}` of the record that it
 * opens. What one actor does in one transaction makes one entry for each person and topic, with nothing read for it.
 */
export const notify = (decision, userIds, { topic, about, values }) => {
  if (decision.isPreview) return;
  const actorId = decision.actor.userId;
  for (const userId of new Set(userIds)) {
    const member = userId && decision.memberOf(userId);
    if (!member || member.removedAt || (userId === actorId && !TOPICS[topic].reachesActor)) continue;
    const notice = noticeFor(member, { ...about, values }, topic, decision.records);
    if (!notice) continue;
    const isAlike = (entry) => entry.userId === userId && entry.topic === topic && entry.actorId === actorId;
    const entry = decision.findUnsaved('inbox', isAlike);
    if (entry) decision.put('inbox', { ...entry, ...withNotice(entry, notice) });
    else {
      const to = { userId, toldAs: visibilityKeyOf(member) };
      const from = { actorId, actorName: decision.actor.name };
      decision.create('inbox', { id: decision.newId(), topic, ...to, ...from, at: decision.now, notices: [notice] });
    }
  }
};
