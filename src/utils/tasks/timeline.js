import { creationEntry, inZone } from '@field-service/rules';
import { formatWhen } from '../format';

const FIELD_NAMES = {
  locationId: 'site',
  assigneeId: 'assignee',
  dueAt: 'due date',
  reminderOffsetMin: 'reminder',
  durationMin: 'duration',
  plannedOn: 'planned day',
  plannedOrder: 'place in the day',
  templateId: 'template',
  urgent: 'urgency',
};
const fieldName = (field) => FIELD_NAMES[field] ?? field;

const valueOf = (field, value, { person, site, zone }) => {
  if (!value) return 'none';
  if (field === 'assigneeId') return person(value);
  if (field === 'locationId') return site(value);
  if (field === 'dueAt') return formatWhen(value, zone);
  return field === 'reminderOffsetMin' ? `${value} minutes` : `“${value}”`;
};

// Each action's icon, and the words that follow the actor's name.
const ACTIONS = {
  created: ['add', ({ to }, { person }) => (to ? `created this task for ${person(to)}` : 'created this task')],
  assigned: ['person', ({ to }, { person }) => (to ? `assigned it to ${person(to)}` : 'left it unassigned')],
  rescheduled: [
    'calendar',
    ({ to }, { zone }) => (to ? `rescheduled it to ${formatWhen(to, zone)}` : 'removed the due date'),
  ],
  moved: ['location', ({ to }, { site }) => `moved it to ${site(to)}`],
  edited: ['create', ({ fields }) => `changed the ${fields.map(fieldName).join(' and ')}`],
  planned: [
    'today',
    ({ to }, { zone }) => (to ? `planned it for ${inZone(to, zone).toFormat('ccc d LLL')}` : 'took it off the plan'),
  ],
  prioritised: ['flash', ({ to }) => (to ? 'marked it urgent' : 'marked it no longer urgent')],
  opened: ['eye', () => 'saw it'],
  removed: ['trash', () => 'removed it'],
  restored: ['arrow-undo', () => 'restored it'],
  started: ['play', () => 'started it'],
  paused: ['pause', () => 'paused it'],
  completed: ['checkmark', () => 'completed it'],
  reopened: ['refresh', () => 'reopened it'],
  completion_refused: ['alert', () => 'completed it after it was reassigned, so that was not counted'],
  conflict: [
    'git-compare',
    ({ field, kept, lost }, names) =>
      `changed the ${fieldName(field)} while someone else did. Kept: ${valueOf(field, kept, names)}. Lost: ${valueOf(field, lost, names)}`,
  ],
  noted: ['chatbubble', () => 'added a note'],
};

const byTime = (a, b) => (a.at > b.at) - (a.at < b.at);

/** A task's creation, history and notes as one list, oldest first. `names` is `{person(id), site(id), zone}`. */
export const timelineOf = (task, history, notes, names) => {
  const noted = notes.map(({ id, authorId, createdAt, text }) => ({
    id,
    action: 'noted',
    actorId: authorId,
    at: createdAt,
    text,
  }));
  const entries = [...history, ...noted].filter(({ action }) => action in ACTIONS && action !== 'created').sort(byTime);
  return [creationEntry(task, entries), ...entries].map((entry) => {
    const [icon, words] = ACTIONS[entry.action];
    const sentence = `${names.person(entry.actorId)} ${words(entry, names)}`;
    return { id: entry.id, at: entry.at, text: entry.text, icon, sentence };
  });
};
