import { toInstant } from '../../time.js';
import { historyOf } from './overtaken.js';

const TIMES = ['createdAt', 'assignedAt', 'openedAt', 'startedAt', 'completedAt'];

/** Watches tasks: times stored while the server's clock was fast are brought back, so that new work follows them. */
export const correctFutureTimes = ({ id }, before, decision) => {
  const { now } = decision;
  if (decision.isPreview || !before || before.updatedAt <= now) return;
  const task = decision.findEver('tasks', id);
  const entries = historyOf(task, decision).filter(({ at }) => at > now);
  const justBeforeNow = (ms) => toInstant(Date.parse(now) - ms);
  entries.forEach((entry, place) => {
    const at = justBeforeNow(entries.length - place);
    decision.put('history', { ...entry, at, receivedAt: at });
  });
  const future = TIMES.filter((field) => task[field] > now);
  decision.update('tasks', task, Object.fromEntries(future.map((field) => [field, justBeforeNow(entries.length)])));
};
