import { counted, DECLARATIONS, ROLE_LABELS, sentenceOf, STATUS_MOVES } from '@field-service/rules';
import { capitalised } from './field-words';
import { kindOf } from './outbox-entries';

// Outbox entries as people read them. An operation needs a line here only if its verb and its kind's noun will not do.

const DEEDS = {
  create: 'New',
  update: 'Edit of',
  delete: 'Removal of',
  restore: 'Restoring of',
  close: 'Closing of',
  started: 'Start of',
  paused: 'Pause of',
  completed: 'Completion of',
  reopened: 'Reopening of',
};

const HEADINGS = {
  'note.create': 'Note on',
  'visit.create': 'Visit to',
  'answer.set': 'Answer on',
  'photo.create': 'Photo for',
  'photo.delete': 'Removal of a photo from',
  'defect.create': 'Defect at',
  'defect.update': 'Edit of a defect at',
  'defect.close': 'Closing of a defect at',
  'member.workday': 'Working day of',
};

/** Payload fields that the app fills in by itself, or that the heading gives. */
const UNSHOWN = ['id', 'taskId', 'noteId', 'visitId', 'checklistId', 'unlessOpen', 'ifUnchanged', 'timeZone', 'status'];

const deedOf = ({ op, shared, parts }) => {
  if (op !== 'task.status') return op.split('.')[1];
  const { from, status } = { ...shared, ...parts[0].payload };
  return STATUS_MOVES.find((move) => move.to === status && (!from || move.from === from))?.action;
};

/** "Edit of site “Mill Lane”", "Note on “Inspect at Mill Lane”", "3 new tasks". */
export const describeEntry = (entry) => {
  const { op, parts, subject } = entry;
  const { noun } = DECLARATIONS[kindOf(op)];
  const deed = deedOf(entry);
  const doing = DEEDS[deed] ?? 'Change of';
  if (parts.length > 1) {
    return deed === 'create' ? counted(parts.length, `new ${noun}`) : `${doing} ${counted(parts.length, noun)}`;
  }
  return subject ? `${HEADINGS[op] ?? `${doing} ${noun}`} “${subject}”` : `${doing} ${noun}`;
};

/** What the user entered, by field. Of a bulk action, what all its parts share. */
export const enteredIn = ({ op, shared, parts }) => {
  const isShown = (field) => !UNSHOWN.includes(field) && !(op === 'task.status' && field === 'from');
  const values = { ...shared, ...(parts.length === 1 && parts[0].payload) };
  return Object.fromEntries(Object.entries(values).filter(([field, value]) => isShown(field) && value !== undefined));
};

const checkLabelOf = (checkId, checklistId, records) =>
  [records.get('checklists', checklistId), ...records.all('checklists')]
    .flatMap((checklist) => checklist?.checks ?? [])
    .find(({ id }) => id === checkId)?.label;

/** Everything entered, as `{label, text}`. What was left empty is listed only where an edit emptied it. */
export const factsOf = (entry, words, records) => {
  const { lat, lng, fields, checkId, ...plain } = enteredIn(entry);
  const values = {
    ...(checkId && { check: checkLabelOf(checkId, entry.parts[0].payload.checklistId, records) }),
    ...plain,
    ...(typeof lat === 'number' && typeof lng === 'number' && { position: { lat, lng } }),
    ...Object.fromEntries(Object.entries(fields ?? {}).map(([id, value]) => [`fields.${id}`, value])),
  };
  const isNew = entry.op.endsWith('.create');
  return Object.entries(values)
    .filter(([, value]) => !(isNew && value === false))
    .map(([field, value]) => ({
      label: capitalised(words.field(field)),
      text: words.value(kindOf(entry.op), field, value) || (isNew ? '' : 'None'),
    }))
    .filter(({ text }) => text);
};

/** Why an entry was refused, for this member. */
export const reasonOf = ({ error }, member, isAllowedNow) =>
  error.code === 'forbidden' && !isAllowedNow
    ? `Your role is now ${ROLE_LABELS[member.role]}, which does not allow this. Copy it for a colleague, or ask an admin.`
    : sentenceOf(error);
