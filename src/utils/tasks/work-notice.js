import { formatCount, isOpen, MINUTE_MS } from '@field-service/rules';
import { formatWhen } from '../format';

const TITLES = { assigned: 'New task', rescheduled: 'Rescheduled', moved: 'Moved', reopened: 'Reopened' };

const latest = (times) => times.reduce((last, time) => (time > last ? time : last), '');

// Each `{task, action, at}` is one of the user's open tasks that someone else changed after the server's time `since`.
const newsSince = (records, userId, since) =>
  records.where('tasks', 'assigneeId', userId).flatMap((task) => {
    if (!isOpen(task)) return [];
    const changes = records
      .where('history', 'taskId', task.id)
      .filter(({ action, actorId }) => action in TITLES && actorId !== userId)
      .filter(({ receivedAt }) => receivedAt > since && receivedAt > task.assignedAt);
    const isNew = task.assignedBy !== userId && task.assignedAt > since;
    if (!isNew && !changes.length) return [];
    const at = latest([task.assignedAt, ...changes.map(({ receivedAt }) => receivedAt)]);
    return { task, at, action: isNew ? 'assigned' : changes.at(-1).action };
  });

const wordingOf = (news, records, zone) => {
  if (news.length === 1) {
    const [{ task, action }] = news;
    const facts = [
      records.get('locations', task.locationId)?.name,
      task.dueAt && `Due ${formatWhen(task.dueAt, zone)}`,
    ];
    return {
      title: `${TITLES[action]}: ${task.title}`,
      body: facts.filter(Boolean).join(' · '),
      data: { taskId: task.id },
    };
  }
  const added = news.filter(({ action }) => action === 'assigned').length;
  const count = formatCount(news.length);
  if (added === news.length) return { title: `${count} new tasks assigned to you` };
  return { title: added ? `${count} new or changed tasks` : `${count} of your tasks have changed` };
};

/**
 * The notice of new or moved work that has come since the user was last `told`, or null. `told` is `{from, until}`,
 * the span of server time that the last notice covered, with no `from` before the first. Work that follows within a
 * minute belongs to the same batch: its notice counts the whole span, and has the same id so as to replace the last.
 */
export const planWorkNotice = (records, userId, told, zone) => {
  const fresh = newsSince(records, userId, told.until);
  if (!fresh.length) return null;
  const continues = told.from && fresh.some(({ at }) => Date.parse(at) - Date.parse(told.until) < MINUTE_MS);
  const from = continues ? told.from : told.until;
  const news = continues ? newsSince(records, userId, from) : fresh;
  return {
    notice: { id: `work:${from}`, ...wordingOf(news, records, zone) },
    told: { from, until: latest(fresh.map(({ at }) => at)) },
  };
};
