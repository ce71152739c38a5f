import { z } from 'zod';
import { invalidField } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { idField, nullableText } from '../../schemas/fields.js';

const day = z.iso.date();

const FITS = {
  text: (value) => typeof value === 'string',
  number: (value) => typeof value === 'number',
  date: (value) => day.safeParse(value).success,
};
const EXPECTED = { text: 'text', number: 'a number', date: 'a date, such as 2026-03-31' };

/** A site's `fields` as a caller gives them. Null, or empty text, clears one. */
export const fieldValuesInput = z.record(
  idField('A site field'),
  z.union([z.number(), nullableText('A site field', LIMITS.note)], {
    error: 'A site field holds text, a number or a date.',
  }),
  { error: 'Fields must be an object of values, by the id of each site field.' },
);

/** Why the site field cannot hold this value, or null. */
export const fieldValueFault = ({ label, kind }, value) =>
  value === null || FITS[kind](value) ? null : `${label} must be ${EXPECTED[kind]}.`;

/** Refuses values that do not suit their fields, and leaves out those of fields that have been deleted meanwhile. */
export const acceptFieldValues = (values, decision) => {
  const accepted = {};
  for (const id in values) {
    const field = decision.records.get('siteFields', id);
    if (!field) throw invalidField('fields', `There is no site field with the id ${id}.`);
    if (field.deleted) continue;
    const fault = fieldValueFault(field, values[id]);
    if (fault) throw invalidField('fields', fault);
    if (!field.used && values[id] !== null) decision.put('siteFields', { ...field, used: true });
    accepted[id] = values[id];
  }
  return accepted;
};
