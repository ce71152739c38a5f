import { inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import { idField, latitudeField, longitudeField, oneOf, plainText } from '../../schemas/fields.js';

export const VISIT_OUTCOMES = ['done', 'issue', 'no_access'];

export const VISIT_FIELDS = {
  locationId: { input: idField('Site'), refersTo: 'locations', filter: true },
  // As a task's.
  locationName: {},
  outcome: { input: oneOf('Outcome', VISIT_OUTCOMES) },
  note: { input: plainText('Note', LIMITS.longText), default: '' },
  lat: { input: latitudeField.nullable(), default: null },
  lng: { input: longitudeField.nullable(), default: null },
  taskId: { input: idField('Task').nullable(), default: null, refersTo: 'tasks', filter: true },
  userId: {},
  at: {},
  receivedAt: {},
  distanceM: {},
  verified: {},
};

export const visitSchema = inputSchemaOf(VISIT_FIELDS);
