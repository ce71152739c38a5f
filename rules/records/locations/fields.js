import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import {
  idField,
  latitudeField,
  longitudeField,
  nameField,
  nullableText,
  numberBetween,
  plainText,
} from '../../schemas/fields.js';
import { fieldValuesInput } from '../site-fields/values.js';

export const DEFAULT_RADIUS_M = 200;

const radiusField = numberBetween('Radius', LIMITS.minRadiusM, LIMITS.maxRadiusM, ' m');

export const LOCATION_FIELDS = {
  name: { input: nameField },
  code: { input: nullableText('Code', LIMITS.name), default: null },
  type: { input: plainText('Type', LIMITS.name), default: '' },
  address: { input: nullableText('Address', LIMITS.address), default: null },
  regionId: { input: idField('Region').nullable(), default: null, refersTo: 'regions', filter: true },
  lat: { input: latitudeField },
  lng: { input: longitudeField },
  radiusM: { input: radiusField.int('Radius must be whole metres.'), default: DEFAULT_RADIUS_M },
  notes: { input: plainText('Notes', LIMITS.longText), default: '' },
  fields: { input: fieldValuesInput, default: {} },
  createdBy: {},
  // Sites from the first release have none.
  createdAt: {},
  // What its last import said, as JSON text.
  imported: { serverOnly: true },
  ...EDIT_FIELDS,
};

export const locationSchema = inputSchemaOf(LOCATION_FIELDS);

/** What makes a site's code unique: letter case is ignored, and a deleted site gives its code up. */
export const codeKeyOf = ({ code, deleted }) => (code && !deleted ? code.toLowerCase() : null);
