import { declareRefusals, Refusal } from '../../errors.js';
import { dayOf } from '../../time.js';
import { anchorFor, nextDueOf } from '../programmes/schedule.js';
import { isOpen } from '../tasks/status.js';
import { findProgrammeSite, holdsTaskAt, isTouched, withdraw } from './rounds.js';

declareRefusals({
  programme_task: [
    409,
    ({ title }) => `This task belongs to the programme ${title}. Exclude its site or pause the programme first.`,
  ],
  programme_task_moved: [409, ({ title }) => `This task belongs to the programme ${title}, so it stays at its site.`],
  later_round: [
    409,
    ({ title }) => `Work on a later round of ${title} has begun at this site, so this one stays as it is.`,
  ],
});

const completion = (programme, standing, task, decision) => {
  const doneOn = dayOf(task.completedAt, programme.timeZone);
  // Work done offline can arrive after its task was withdrawn, and another made in its place.
  const successor = standing.taskId && standing.taskId !== task.id && decision.records.get('tasks', standing.taskId);
  if (standing.lastTaskId && standing.taskId !== task.id && doneOn <= standing.lastDoneOn) return null;
  const staysOpen = successor && isTouched(successor, decision);
  if (successor && !staysOpen) withdraw(successor, decision);

  const { lastDoneOn, lastDueOn, lastTaskId, anchorOn, nextDueOn } = standing;
  const values = {
    beforeLast: { lastDoneOn, lastDueOn, lastTaskId, anchorOn, nextDueOn },
    taskId: staysOpen ? successor.id : null,
    lastTaskId: task.id,
    lastDoneOn: doneOn,
    lastDueOn: nextDueOn,
    anchorOn: anchorFor(programme.every, anchorOn, nextDueOn),
  };
  return { ...values, nextDueOn: nextDueOf(programme, values) };
};

/** The task is open again, by reopening or restoring, and takes the place of any that was made since. */
const comeback = (programme, standing, task, before, decision) => {
  const successor = standing.taskId && decision.records.get('tasks', standing.taskId);
  const wasDone = before.status === 'completed';
  const isSuperseded = wasDone && standing.lastTaskId !== task.id;
  if (isSuperseded || (successor && isTouched(successor, decision)))
    throw new Refusal('later_round', { title: programme.title });
  if (successor) withdraw(successor, decision);
  return { ...(wasDone && standing.beforeLast), taskId: task.id };
};

const removal = (programme, standing, task, decision) => {
  if (standing.taskId !== task.id) return null;
  if (holdsTaskAt(programme, decision.findEver('locations', task.locationId))) {
    throw new Refusal('programme_task', { title: programme.title });
  }
  return { taskId: null };
};

/** Keeps a site's standing in step with what people do to its task. A viewer's device holds no programme, and skips this. */
export const followTask = (task, before, decision) => {
  if (!before?.programmeId) return;
  const standing = findProgrammeSite(decision.records, before.programmeId, before.locationId);
  const programme = decision.records.get('programmes', before.programmeId);
  if (!programme || programme.deleted || !standing) return;
  if (task.locationId !== before.locationId) throw new Refusal('programme_task_moved', { title: programme.title });

  let values = null;
  if (task.status === 'completed' && before.status !== 'completed')
    values = completion(programme, standing, task, decision);
  else if (isOpen(task) && !isOpen(before)) values = comeback(programme, standing, task, before, decision);
  else if (task.deleted && !before.deleted) values = removal(programme, standing, task, decision);
  if (values) decision.put('programmeSites', { ...standing, ...values });
};
