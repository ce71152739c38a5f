import { z } from 'zod';
import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import {
  dayField,
  idField,
  numberBetween,
  oneOf,
  plainText,
  requiredText,
  timeZoneField,
  yesOrNo,
} from '../../schemas/fields.js';
import { formatCount } from '../../text.js';
import { taskDurationField } from '../tasks/fields.js';

/** The units of an interval, each with the most of it that an interval may have: twenty years. */
export const INTERVAL_UNITS = { day: 7300, week: 1040, month: 240, year: 20 };
const MOST_LISTED = 2000;

const wholeNumber = (label, min, max) => numberBetween(label, min, max).int(`${label} must be a whole number.`);

const intervalField = z
  .object(
    { count: wholeNumber('The interval', 1, INTERVAL_UNITS.day), unit: oneOf('The unit', Object.keys(INTERVAL_UNITS)) },
    { error: 'Give the interval as a count and a unit.' },
  )
  .refine(({ count, unit }) => count <= INTERVAL_UNITS[unit], 'An interval is at most twenty years.');

const listOf = (label, item) =>
  z
    .array(item, { error: `${label} must be a list.` })
    .max(MOST_LISTED, `${label} can list at most ${formatCount(MOST_LISTED)}.`)
    .nullable()
    .transform((list) => [...new Set(list)]);

export const PROGRAMME_FIELDS = {
  title: { input: requiredText('Title', LIMITS.title) },
  description: { input: plainText('Description', LIMITS.longText), default: '' },
  durationMin: { input: taskDurationField.nullable(), default: null },
  templateId: { input: idField('Template').nullable(), default: null, refersTo: 'templates' },
  assigneeId: { input: idField('Assignee').nullable(), default: null, refersTo: 'members' },
  every: { input: intervalField },
  from: { input: oneOf('From', ['completion', 'calendar']), default: 'completion' },
  leadDays: { input: wholeNumber('The lead time', 0, 3650) },
  startOn: { input: dayField('The start') },
  lastDoneFieldId: { input: idField('Site field').nullable(), default: null },
  // An empty list of regions, types or sites narrows nothing.
  regionIds: { input: listOf('Regions', idField('Region')), default: [], refersTo: 'regions' },
  types: { input: listOf('Types', requiredText('Type', LIMITS.name)), default: [] },
  locationIds: { input: listOf('Sites', idField('Site')), default: [] },
  excludedIds: { input: listOf('Excluded sites', idField('Site')), default: [] },
  paused: { input: yesOrNo('Paused'), default: false },
  // The workspace's, which the server keeps current, so that a rule can tell on which day a task was done.
  timeZone: { default: 'UTC' },
  createdBy: {},
  ...EDIT_FIELDS,
};

export const programmeSchema = inputSchemaOf(PROGRAMME_FIELDS);

/** A template may stand in for the title. `taskId` makes that one task repeat: it is the first round, due on `startOn`. */
export const newProgrammeSchema = programmeSchema.partial({ title: true }).extend({
  taskId: idField('Task').optional(),
  timeZone: timeZoneField.optional(),
});
