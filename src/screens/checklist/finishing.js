import { answersOf, checklistOf, HOUR_MS, missingChecks, sentenceOf } from '@field-service/rules';
import { photosKept } from '../../services/photos/take-photos';
import { useRecords } from '../../stores/records.store';
import { COARSE_M } from '../../utils/sites/proximity';
import { inTurn, saveTyped } from './answering';

const LONGEST_VISIT_MS = 12 * HOUR_MS;

/** The point, if it is precise enough to prove where someone was. */
export const precise = (point) => (point && point.accuracyM <= COARSE_M ? point : null);

export const positionOf = (point) => ({ lat: point?.lat ?? null, lng: point?.lng ?? null });

/** What stands between a task and its completion, as a `message` and the `checkId` to go to, or null. */
export const unansweredIn = (records, task) => {
  const missing = missingChecks(checklistOf(records, task)?.checks ?? [], answersOf(records, task.id));
  const values = { missing: missing.map(({ label }) => label) };
  return missing.length
    ? { checkId: missing[0].id, message: sentenceOf({ code: 'checklist_incomplete', values }) }
    : null;
};

/** Saves whatever is typed in the task's checklist, and any photo just taken, and then resolves as `unansweredIn`. */
export const readyChecklist = (run, task) =>
  inTurn(async () => {
    await photosKept();
    const { records } = useRecords.getState();
    const checklist = checklistOf(records, task);
    for (const check of checklist?.checks ?? []) {
      const isSaved = await saveTyped(run, { taskId: task.id, checklistId: checklist.id, check });
      if (!isSaved) return { checkId: check.id, message: `Correct what you typed for ${check.label}.` };
    }
    return unansweredIn(records, task);
  });

export const completeTask = (run, task, point) => {
  const checklistId = checklistOf(useRecords.getState().records, task)?.id;
  return run(
    'task.status',
    { id: task.id, from: 'active', status: 'completed', ...positionOf(point) },
    { checklistId },
  );
};

/** Whoever answered their own task's checklist was at its site. Logs that visit, unless they have done so themselves. */
export const logChecklistVisit = (run, { task, answers, userId, point }) => {
  const wasThere = (task.assigneeId ?? userId) === userId && answers.some(({ answeredBy }) => answeredBy === userId);
  const isLogged = useRecords
    .getState()
    .records.where('visits', 'taskId', task.id)
    .filter((visit) => visit.userId === userId && visit.outcome !== 'no_access')
    .some(({ at }) => Date.now() - Date.parse(at) < LONGEST_VISIT_MS);
  if (!wasThere || isLogged) return null;
  const outcome = answers.some(({ failed }) => failed) ? 'issue' : 'done';
  return run('visit.create', { locationId: task.locationId, taskId: task.id, outcome, ...positionOf(point) });
};
