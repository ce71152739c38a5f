import { readAnswer, Refusal } from '@field-service/rules';
import pLimit from 'p-limit';
import { discardDraft, findDraft } from '../../stores/drafts.store';
import { useRecords } from '../../stores/records.store';

/** A box that is left saves itself, and whatever was tapped to leave it must come after that. */
export const inTurn = pLimit(1);

/** Where the text of a check's `value` or `remark` box is kept until it is saved. */
export const draftKeyOf = (taskId, checkId, part) => `answer:${taskId}:${checkId}:${part}`;

export const answerTo = (records, taskId, checkId) =>
  records.where('answers', 'taskId', taskId).find((answer) => answer.checkId === checkId && !answer.deleted);

/** Why typed text is no answer to the check, or null. */
export const problemWith = (check, text) => {
  try {
    if (text.trim()) readAnswer(check, text);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
};

/** Stores an answer, or a `change` to one. `run` is from `useOperation`. The first answer starts a pending task. */
export const saveAnswer = async (run, { taskId, checklistId, check }, change) => {
  const { records } = useRecords.getState();
  if (records.get('tasks', taskId)?.status === 'pending') {
    await run('task.status', { id: taskId, from: 'pending', status: 'active' });
  }
  const { value = null } = answerTo(records, taskId, check.id) ?? {};
  return run('answer.set', { taskId, checkId: check.id, checklistId, value, ...change });
};

/** Saves what has been typed into a check's boxes. Resolves to false if some of it could not be. */
export const saveTyped = async (run, subject) => {
  const { taskId, check } = subject;
  for (const part of ['value', 'remark']) {
    const key = draftKeyOf(taskId, check.id, part);
    const draft = findDraft(key);
    if (!draft) continue;
    if (part === 'value' && problemWith(check, draft.text)) return false;
    if (!(await saveAnswer(run, subject, { [part]: draft.text.trim() || null }))) return false;
    if (findDraft(key) === draft) discardDraft(key);
  }
  return true;
};
