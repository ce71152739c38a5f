import { creationEntry, inTimeOrder, OUTCOME_LABELS } from '@field-service/rules';
import { conflictLine } from '../conflict-words';

const line = (icon, deed) => (entry, words) => ({
  icon,
  deed: typeof deed === 'string' ? deed : deed(entry, words),
  text: entry.text,
});

// Each action's icon, and the words that follow the actor's name.
const LINES = {
  created: line('add', ({ to }, { person }) => (to ? `created this task for ${person(to)}` : 'created this task')),
  assigned: line('person', ({ to }, { person }) => (to ? `assigned it to ${person(to)}` : 'left it unassigned')),
  rescheduled: line('calendar', ({ to }, { when }) => (to ? `rescheduled it to ${when(to)}` : 'removed the due date')),
  planned: line('today', ({ to }, { day }) => (to ? `planned it for ${day(to)}` : 'took it off the plan')),
  moved: line('location', ({ to }, { name }) => `moved it to ${name('locations', to) ?? 'another site'}`),
  prioritised: line('flash', ({ to }) => (to ? 'marked it urgent' : 'marked it no longer urgent')),
  edited: line('create', ({ fields }, words) => `changed the ${words.fields(fields)}`),
  edit_refused: line(
    'lock-closed',
    ({ fields }, words) => `could not change the ${words.fields(fields)}, as it was completed`,
  ),
  conflict: (entry, words) => conflictLine('tasks', entry, words),
  opened: line('eye', 'saw it'),
  removed: line('trash', 'removed it'),
  restored: line('arrow-undo', 'restored it'),
  started: line('play', 'started it'),
  paused: line('pause', 'paused it'),
  completed: line('checkmark', 'completed it'),
  reopened: line('refresh', 'reopened it'),
  start_superseded: line('play', 'started it without knowing of another change, so that was not counted'),
  pause_superseded: line('pause', 'paused it without knowing of another change, so that was not counted'),
  completion_counted: line('checkmark-done', 'had completed it without knowing of that change, so it counts as done'),
  completion_refused: line('alert', 'completed it, but other changes arrived first, so that was not counted'),
  answer_replaced: line(
    'git-compare',
    ({ field, lost }) => `answered “${field}” with ${lost}, and a later answer stands`,
  ),
  noted: line('chatbubble', 'added a note'),
  visited: line('footsteps', ({ outcome }) => `logged a visit: ${OUTCOME_LABELS[outcome]}`),
};

/** A task's creation, history, notes and visits as one list of entries, oldest first. */
export const timelineOf = (task, { history, notes, visits }) => {
  const entries = [
    ...visits.map((visit) => ({ ...visit, action: 'visited', actorId: visit.userId, text: visit.note })),
    ...history.filter(({ action }) => action in LINES && action !== 'created'),
    ...notes.map((note) => ({ ...note, action: 'noted', actorId: note.authorId, at: note.createdAt })),
  ].sort(inTimeOrder);
  return [creationEntry(task, entries), ...entries];
};

/** An entry of the timeline as `{icon, deed, text?}`. */
export const taskLineOf = (entry, words) => LINES[entry.action](entry, words);
