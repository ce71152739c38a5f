import { z } from 'zod';
import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import { idField, latitudeField, longitudeField, nameField } from '../../schemas/fields.js';
import { seesStart } from './start.js';

const STOPS_ERROR = `A route has ${LIMITS.minStops} to ${LIMITS.maxStops} stops.`;

const stopsField = z
  .array(idField('Stop'), { error: STOPS_ERROR })
  .min(LIMITS.minStops, STOPS_ERROR)
  .max(LIMITS.maxStops, STOPS_ERROR)
  .refine((ids) => new Set(ids).size === ids.length, 'A site can be on a route only once.');

export const ROUTE_FIELDS = {
  name: { input: nameField },
  startLat: { input: latitudeField, seenBy: seesStart },
  startLng: { input: longitudeField, seenBy: seesStart },
  startLocationId: { input: idField('Start').nullable(), default: null, refersTo: 'locations' },
  stopIds: { input: stopsField, refersTo: 'locations' },
  totalKm: { seenBy: seesStart },
  fromFirstStop: { serverOnly: true },
  createdBy: {},
  ...EDIT_FIELDS,
};

export const routeSchema = inputSchemaOf(ROUTE_FIELDS);
