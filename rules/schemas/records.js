import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { TASK_STATUSES } from '../tasks.js';
import {
  bodyOf,
  idField,
  instantField,
  latitudeField,
  longitudeField,
  nameField,
  nullableText,
  numberBetween,
  oneOf,
  plainText,
  requiredText,
} from './fields.js';

export const REMINDER_OFFSETS_MIN = [15, 60, 1440];
export const VISIT_OUTCOMES = ['done', 'issue', 'no_access'];
export const DEFAULT_RADIUS_M = 200;

const COLOUR_ERROR = 'Colour must look like #3fa7d6.';
const STOPS_ERROR = `A route has ${LIMITS.minStops} to ${LIMITS.maxStops} stops.`;

export const regionSchema = bodyOf({
  name: nameField,
  colour: z
    .string({ error: COLOUR_ERROR })
    .regex(/^#[0-9a-f]{6}$/i, COLOUR_ERROR)
    .optional(),
});

export const locationSchema = bodyOf({
  name: nameField,
  code: nullableText('Code', LIMITS.name).optional(),
  type: plainText('Type', LIMITS.name).optional(),
  address: nullableText('Address', LIMITS.address).optional(),
  regionId: idField('Region').nullish(),
  lat: latitudeField,
  lng: longitudeField,
  radiusM: numberBetween('Radius', LIMITS.minRadiusM, LIMITS.maxRadiusM, ' m')
    .int('Radius must be whole metres.')
    .optional(),
  notes: plainText('Notes', LIMITS.longText).optional(),
});

export const taskSchema = bodyOf({
  title: requiredText('Title', LIMITS.title),
  description: plainText('Description', LIMITS.longText).optional(),
  locationId: idField('Site'),
  assigneeId: idField('Assignee').nullish(),
  dueAt: instantField('Due date').nullish(),
  reminderOffsetMin: oneOf('Reminder', REMINDER_OFFSETS_MIN).nullish(),
});

export const statusSchema = bodyOf({
  status: oneOf('Status', TASK_STATUSES),
  from: oneOf('From', TASK_STATUSES).optional(),
});

export const noteSchema = bodyOf({ taskId: idField('Task'), text: requiredText('Note', LIMITS.note) });

export const visitSchema = bodyOf({
  locationId: idField('Site'),
  outcome: oneOf('Outcome', VISIT_OUTCOMES),
  note: plainText('Note', LIMITS.longText).optional(),
  lat: latitudeField.nullish(),
  lng: longitudeField.nullish(),
  taskId: idField('Task').nullish(),
});

export const routeSchema = bodyOf({
  name: nameField,
  startLat: latitudeField,
  startLng: longitudeField,
  stopIds: z
    .array(idField('Stop'), { error: STOPS_ERROR })
    .min(LIMITS.minStops, STOPS_ERROR)
    .max(LIMITS.maxStops, STOPS_ERROR)
    .refine((ids) => new Set(ids).size === ids.length, 'A site can be on a route only once.'),
});
