import { SEVERITY_LABELS } from '@field-service/rules';

const TITLE_LENGTH = 80;

// The words that follow the actor's name.
const DEEDS = {
  reported: () => 'reported it',
  failed_again: ({ to }) => `found it again: ${to}`,
  described: ({ to }) => `changed their answer: ${to}`,
  corrected: () => 'corrected their answer, which no longer fails',
  reworded: ({ from }) => `reworded it from “${from}”`,
  regraded: ({ from, to }) => `changed it from ${SEVERITY_LABELS[from]} to ${SEVERITY_LABELS[to]}`,
  conflict: ({ kept, lost }) => `edited it while someone else did. Kept: “${kept}”. Lost: “${lost}”`,
  task_created: () => 'gave it a task',
  task_removed: () => 'removed its task',
  task_reopened: () => 'reopened its task, so it is open again',
  not_fixed: () => 'completed its task, but the check failed again',
  fixed: () => 'completed its task, which closed it',
  closed: ({ to }) => `closed it: ${to}`,
};

/** A defect's report and `history` as `{id, at, actorId, deed}`, oldest first. */
export const defectHistoryOf = ({ id, createdBy, createdAt }, history) => {
  const later = history.filter(({ action }) => action in DEEDS).sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const entries = [{ id, action: 'reported', actorId: createdBy, at: createdAt }, ...later];
  return entries.map((entry) => ({ ...entry, deed: DEEDS[entry.action](entry) }));
};

/** What the form of a defect's fix task starts with. */
export const fixTaskOf = ({ id, locationId, text, severity }) => {
  const letters = Array.from(`Fix: ${text.split('\n')[0]}`);
  const title = letters.length > TITLE_LENGTH ? `${letters.slice(0, TITLE_LENGTH - 1).join('')}…` : letters.join('');
  return { defectId: id, locationId, title, description: text, urgent: severity === 'dangerous' };
};
