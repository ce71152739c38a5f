import { z } from 'zod';
import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import {
  bodyOf,
  idField,
  instantField,
  latitudeField,
  longitudeField,
  numberBetween,
  oneOf,
  plainText,
  requiredText,
  yesOrNo,
} from '../../schemas/fields.js';
import { TASK_STATUSES } from './status.js';

export const REMINDER_OFFSETS_MIN = [15, 60, 1440];
export const DEFAULT_DURATION_MIN = 30;

const statusField = oneOf('Status', TASK_STATUSES);

const plannedOnField = z.iso.date({ error: 'Planned day must be a date, as YYYY-MM-DD.' });
const plannedOrderField = numberBetween('Planned order', 0, LIMITS.plannedTasks);

export const taskDurationField = numberBetween('Duration', 1, 1440, ' minutes').int('Duration must be whole minutes.');

export const TASK_FIELDS = {
  title: { input: requiredText('Title', LIMITS.title) },
  description: { input: plainText('Description', LIMITS.longText), default: '' },
  locationId: { input: idField('Site'), refersTo: 'locations', filter: true },
  // Never stored. A limited member gets it with their own work at a site that has left their scope.
  locationName: {},
  assigneeId: { input: idField('Assignee').nullable(), default: null, refersTo: 'members', filter: true },
  assignedAt: {},
  assignedBy: {},
  status: { default: 'pending', filter: statusField },
  urgent: { input: yesOrNo('Urgent'), default: false },
  // When the assignee first opened it as an urgent task.
  openedAt: { default: null },
  dueAt: { input: instantField('Due date').nullable(), default: null },
  reminderOffsetMin: { input: oneOf('Reminder', REMINDER_OFFSETS_MIN).nullable(), default: null },
  durationMin: { input: taskDurationField, default: DEFAULT_DURATION_MIN },
  plannedOn: { input: plannedOnField.nullable(), default: null },
  plannedOrder: { input: plannedOrderField.nullable(), default: null },
  templateId: { input: idField('Template').nullable(), default: null, refersTo: 'templates' },
  // The edition of the template's checks that the task keeps, from its first answer.
  checklistId: { default: null },
  defectId: { default: null, refersTo: 'defects' },
  programmeId: { default: null },
  startedAt: { default: null },
  completedAt: { default: null },
  completedBy: { default: null },
  completedDistanceM: { default: null },
  createdBy: {},
  createdAt: {},
  removedBy: {},
  ...EDIT_FIELDS,
};

export const taskSchema = inputSchemaOf(TASK_FIELDS);

/** A template may stand in for the title, and a site's code for its id. */
export const newTaskSchema = taskSchema.partial({ title: true, locationId: true }).extend({
  locationCode: requiredText('Site code', LIMITS.name).optional(),
  defectId: idField('Defect').nullish(),
  unlessOpen: yesOrNo('unlessOpen').optional(),
});

export const statusSchema = bodyOf({
  status: statusField,
  from: oneOf('From', TASK_STATUSES).optional(),
  lat: latitudeField.nullish(),
  lng: longitudeField.nullish(),
});
