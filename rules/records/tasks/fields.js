import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import { bodyOf, idField, instantField, oneOf, plainText, requiredText } from '../../schemas/fields.js';
import { TASK_STATUSES } from './status.js';

export const REMINDER_OFFSETS_MIN = [15, 60, 1440];

const statusField = oneOf('Status', TASK_STATUSES);

export const TASK_FIELDS = {
  title: { input: requiredText('Title', LIMITS.title) },
  description: { input: plainText('Description', LIMITS.longText), default: '' },
  locationId: { input: idField('Site'), refersTo: 'locations', filter: true },
  assigneeId: { input: idField('Assignee').nullable(), default: null, refersTo: 'members', filter: true },
  assignedAt: {},
  assignedBy: {},
  status: { default: 'pending', filter: statusField },
  dueAt: { input: instantField('Due date').nullable(), default: null },
  reminderOffsetMin: { input: oneOf('Reminder', REMINDER_OFFSETS_MIN).nullable(), default: null },
  startedAt: { default: null },
  completedAt: { default: null },
  completedBy: { default: null },
  createdBy: {},
  createdAt: {},
  ...EDIT_FIELDS,
};

export const taskSchema = inputSchemaOf(TASK_FIELDS);

export const statusSchema = bodyOf({ status: statusField, from: oneOf('From', TASK_STATUSES).optional() });
