import { formatCount } from '../../text.js';
import { notify } from '../inbox/notify.js';
import { declareTopics } from '../inbox/topics.js';
import { isOpen } from './status.js';

const joined = (...facts) => facts.filter(Boolean).join(' · ');
const whereAndWhen = ({ site, dueAt }, { when }) => joined(site, dueAt && `Due ${when(dueAt)}`);
const saying = (sentence) => (values, words) => joined(values.site, sentence(values, words));

const topic = (icon, heading, body, many) => ({
  icon,
  one: (values, words) => ({ title: `${heading}: ${values.title}`, body: body(values, words) }),
  many: (count) => `${formatCount(count)} ${many}`,
});

const ownWork = (...parts) => ({ ...topic(...parts), isOwnWork: true });

// prettier-ignore
declareTopics({
  assigned:    ownWork('clipboard', 'New task', whereAndWhen, 'new tasks assigned to you'),
  urgent:      ownWork('flash', 'Urgent', whereAndWhen, 'urgent tasks for you'),
  rescheduled: ownWork('calendar', 'Rescheduled', whereAndWhen, 'of your tasks were rescheduled'),
  moved:       ownWork('location', 'Moved', whereAndWhen, 'of your tasks were moved to other sites'),
  reopened:    ownWork('refresh', 'Reopened', whereAndWhen, 'of your tasks were reopened'),
  unplanned:   ownWork('today', 'Taken off your plan', whereAndWhen, 'tasks were taken off your plan'),
  planned:     ownWork('today', 'Planned', saying(({ plannedOn }, { day }) => day(plannedOn)), 'tasks were planned for you'),
  taken:       topic('person-remove', 'No longer yours', saying(({ by }) => `${by} took it off your list`), 'tasks are no longer yours'),
  removed:     topic('trash', 'Removed', saying(({ by }) => `${by} removed it`), 'of your tasks were removed'),
  completed:   topic('checkmark', 'Completed', saying(({ by }) => `${by} completed it`), 'of your tasks were completed for you'),
});

declareTopics({
  completion_counted: topic(
    'checkmark-done',
    'Already done',
    saying(({ by }) => `${by} completed it before hearing that it was handed on or removed. Nobody needs to go.`),
    'tasks that were handed on or removed are already done',
  ),
  completion_refused: topic(
    'alert',
    'Also completed',
    saying(({ by }) => `${by} completed it too, which was not counted.`),
    'late completions were not counted',
  ),
  edit_refused: {
    ...topic(
      'lock-closed',
      'Partly changed',
      saying(({ fields }, words) => `It had been completed, so its ${words.fields(fields)} stayed the same.`),
      'tasks had been completed, so they were only partly changed',
    ),
    reachesActor: true,
  },
});

export const tellOfTask = (decision, userIds, topicName, task, more) => {
  const { id, title, dueAt, plannedOn, locationId } = task;
  const values = { title, site: decision.records.get('locations', locationId)?.name, dueAt, plannedOn, ...more };
  notify(decision, userIds, { topic: topicName, about: { kind: 'tasks', id }, values });
};

/** What a change means to the task's assignee, if anything. A planned day is one topic, however its tasks came. */
const topicOf = (task, before) => {
  const changed = (field) => task[field] !== before?.[field];
  if (!isOpen(task)) return before && isOpen(before) && (task.deleted ? 'removed' : 'completed');
  const isNew = changed('assigneeId') || before.deleted;
  const isPlanned = task.plannedOn && (isNew || changed('plannedOn') || changed('plannedOrder'));
  if (task.urgent && (isNew || changed('urgent')) && task.plannedOrder === null) return 'urgent';
  if (isPlanned && before) return 'planned';
  if (isNew) return 'assigned';
  if (task.urgent && changed('urgent')) return 'urgent';
  if (before.status === 'completed') return 'reopened';
  if (changed('locationId')) return 'moved';
  if (changed('dueAt')) return 'rescheduled';
  return changed('plannedOn') && 'unplanned';
};

/** Watches tasks: tells people of the work that someone else has given them, moved or taken away. */
export const tellAssignees = (task, before, decision) => {
  const isOther = (userId) => userId && userId !== decision.actor.userId;
  const changedHands = before && before.assigneeId !== task.assigneeId;
  if (changedHands && isOpen(task) && isOther(before.assigneeId)) {
    tellOfTask(decision, [before.assigneeId], 'taken', before);
  }
  const topicName = isOther(task.assigneeId) && topicOf(task, before);
  if (topicName) tellOfTask(decision, [task.assigneeId], topicName, task);
};
