import { formatCount } from '../../text.js';
import { dispatchersOf } from '../inbox/notify.js';
import { declareTopics } from '../inbox/topics.js';
import { canTakeWork } from '../tasks/assignment.js';
import { tellOfTask } from '../tasks/news.js';

const topic = (icon, heading, many) => ({
  icon,
  one: ({ title, site, by, assigneeId }, { person }) => ({
    title: `${heading}: ${title}`,
    body: `${site} · ${by} created it ${assigneeId ? `for ${person(assigneeId)}` : 'with nobody assigned'}`,
  }),
  many: (count) => `${formatCount(count)} ${many} from another system`,
  needs: 'task.edit',
});

declareTopics({
  urgent_by_key: topic('flash', 'Urgent', 'urgent tasks'),
  unassigned_by_key: topic('clipboard', 'To assign', 'unassigned tasks'),
});

/** Watches tasks. Nobody at a desk has seen one that a key makes, so they are told if it cannot wait or has nobody. */
export const tellDispatchers = (task, before, decision) => {
  const { urgent, assigneeId, programmeId } = task;
  if (before || !decision.actor.isKey || programmeId || (canTakeWork(assigneeId, decision) && !urgent)) return;
  // The assignee is told of it as their own work.
  const others = dispatchersOf(decision).filter((userId) => userId !== assigneeId);
  tellOfTask(decision, others, urgent ? 'urgent_by_key' : 'unassigned_by_key', task, { assigneeId });
};
