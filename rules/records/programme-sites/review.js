import { z } from 'zod';
import { bodyOf } from '../../schemas/fields.js';
import { addDays, endOfDay } from '../../time.js';
import { importedDoneOf } from '../programmes/coverage.js';
import { nextDueOf } from '../programmes/schedule.js';
import { canTakeWork } from '../tasks/assignment.js';
import { createTask } from '../tasks/create.js';
import { covers, findProgrammeSite, isStarted, isTouched, withdraw } from './rounds.js';

const makeTask = (programme, locationId, nextDueOn, decision) => {
  const template = programme.templateId && decision.records.get('templates', programme.templateId);
  const task = {
    id: decision.newId(),
    programmeId: programme.id,
    locationId,
    title: programme.title,
    description: programme.description || undefined,
    durationMin: programme.durationMin ?? undefined,
    templateId: template && !template.deleted ? template.id : null,
    assigneeId: canTakeWork(programme.assigneeId, decision) ? programme.assigneeId : null,
    dueAt: endOfDay(nextDueOn, programme.timeZone),
  };
  return createTask(task, decision).id;
};

/** Notes in history that the task is now due on this day, and returns its new `dueAt`. */
const reschedule = (task, dueOn, { timeZone }, decision) => {
  const dueAt = endOfDay(dueOn, timeZone);
  decision.log({ taskId: task.id }, 'rescheduled', { from: task.dueAt, to: dueAt });
  return dueAt;
};

/** Where the site should stand, given where it does. Makes, moves or withdraws its task to match. */
const reviewed = (programme, site, standing, today, decision) => {
  const values = { deleted: !covers(programme, site), taskId: standing.taskId ?? null };
  const isResting = values.deleted || programme.paused;
  let task = values.taskId && decision.findEver('tasks', values.taskId);
  if (task && isResting && !isTouched(task, decision)) {
    withdraw(task, decision);
    task = values.taskId = null;
  }
  if (values.deleted || (task && isStarted(task))) return values;

  if (!standing.lastTaskId) values.lastDoneOn = values.anchorOn = importedDoneOf(programme, site);
  values.nextDueOn = nextDueOf(programme, Object.assign({}, standing, values));
  const isDueSoon = values.nextDueOn <= addDays(today, programme.leadDays);
  if (!task) {
    if (isDueSoon && !isResting) values.taskId = makeTask(programme, site.id, values.nextDueOn, decision);
    return values;
  }
  const hasMoved = values.nextDueOn !== standing.nextDueOn;
  const dueAt = hasMoved ? reschedule(task, values.nextDueOn, programme, decision) : task.dueAt;
  if (!isDueSoon && !isTouched(task, decision)) {
    // It keeps its new date, since it may yet be restored, or turn out to have been done offline.
    withdraw({ ...task, dueAt }, decision);
    values.taskId = null;
  } else if (hasMoved) {
    decision.update('tasks', task, { dueAt });
  }
  return values;
};

const review = ({ today, ...newcomer }, decision) => {
  const { programmeId, locationId } = newcomer;
  const standing = findProgrammeSite(decision.records, programmeId, locationId);
  const [programme, site] = [decision.findEver('programmes', programmeId), decision.findEver('locations', locationId)];
  if (!standing && !covers(programme, site)) return null;
  const values = reviewed(programme, site, standing ?? newcomer, today, decision);
  if (!standing) return decision.create('programmeSites', Object.assign(newcomer, values));
  const differs = Object.keys(values).some((field) => values[field] !== standing[field]);
  return differs ? decision.put('programmeSites', { ...standing, ...values }) : standing;
};

/**
 * Brings one site into line with one programme: it joins or leaves, and its task is made, moved or withdrawn. Doing it
 * again changes nothing. `id`, `share` and `joinedOn` are used only if the site joins.
 */
export const reviewOperation = {
  needs: 'programme.manage',
  serverOnly: true,
  schema: bodyOf({
    programmeId: z.string(),
    locationId: z.string(),
    today: z.string(),
    share: z.number().optional(),
    joinedOn: z.string().optional(),
  }),
  run: review,
};
