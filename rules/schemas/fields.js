import { z } from 'zod';
import { invalidField } from '../errors.js';
import { LIMITS } from '../limits.js';
import { formatCount } from '../text.js';
import { INVALID_DATE, isTimeZone, toInstant } from '../time.js';

// Text that was cut through an emoji has no UTF-8 form, so the database would hold something else than was checked.
const wellFormed = (value) =>
  value.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) => (found.length > 1 ? found : '\ufffd'));

const text = (label, max) =>
  z
    .string({ error: ({ input }) => (input === undefined ? `${label} is required.` : `${label} must be text.`) })
    .trim()
    .overwrite(wellFormed)
    .max(max, `${label} can have at most ${formatCount(max)} characters.`);

export const requiredText = (label, max) => text(label, max).min(1, `${label} is required.`);

/** Text that may be empty. Null counts as empty. */
export const plainText = (label, max) =>
  text(label, max)
    .nullable()
    .transform((value) => value ?? '');

/** Text that is null when empty. */
export const nullableText = (label, max) =>
  text(label, max)
    .nullable()
    .transform((value) => value || null);

export const numberBetween = (label, min, max, unit = '') => {
  const error = `${label} must be a number from ${formatCount(min)} to ${formatCount(max)}${unit}.`;
  return z.number({ error }).min(min, error).max(max, error);
};

export const oneOf = (label, values) => z.literal(values, { error: `${label} must be one of: ${values.join(', ')}.` });

export const yesOrNo = (label) => z.boolean({ error: `${label} must be true or false.` });

export const idField = (label) => {
  const error = ({ input }) => (input ? `${label} is not a valid id.` : `${label} is required.`);
  return z.string({ error }).regex(/^[\w-]{1,64}$/, { error });
};

export const instantField = (label) =>
  z.iso
    .datetime({
      offset: true,
      error: ({ input }) =>
        input === INVALID_DATE
          ? 'Correct this before saving.'
          : `${label} must be an ISO 8601 date and time with a zone.`,
    })
    .transform(toInstant)
    .refine((instant) => /^\d{4}-/.test(instant), `${label} is out of range.`);

export const dayField = (label) => {
  const error = `${label} must be a real date, written YYYY-MM-DD.`;
  return z.iso
    .date({ error, abort: true })
    .refine((day) => day >= '1970' && day < '3000', { error: `${label} is out of range.`, abort: true });
};

export const timeZoneField = requiredText('Time zone', 64).refine(
  isTimeZone,
  'Use a time zone name such as Europe/London.',
);

export const latitudeField = numberBetween('Latitude', -90, 90);
export const longitudeField = numberBetween('Longitude', -180, 180);
/** Refuses a position that lacks one of its two numbers. `field` is where the message is shown. */
export const requireWholePosition = (lat, lng, field = 'lat') => {
  if ((lat === null) !== (lng === null)) throw invalidField(field, 'Give both latitude and longitude, or neither.');
};

export const nameField = requiredText('Name', LIMITS.name);

export const bodyOf = (shape) => z.object(shape, { error: 'Send a JSON object.' });
