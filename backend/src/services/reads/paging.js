import { LIMITS, numberBetween, validate } from '@field-service/rules';
import { z } from 'zod';

export const singleValue = z.string({ error: 'Give each parameter once.' });

export const limitField = (most, usual = most) =>
  z.coerce
    .number({ error: 'Limit must be a number.' })
    .pipe(numberBetween('Limit', 1, most).int('Limit must be a whole number.'))
    .default(usual);

export const pageSchema = z.object({ limit: limitField(LIMITS.pageSize), after: singleValue.default('') });

/** A list's query, where an empty value counts as none. */
export const readListQuery = (query, schema = pageSchema) =>
  validate(schema, Object.fromEntries(Object.entries(query).filter(([, value]) => value !== '')));

/** The first `limit` of `found` as a list's answer. If more were found, the last one's key is `next`. */
export const pageOf = (found, limit, keyOf = ({ id }) => id) => ({
  items: found.slice(0, limit),
  next: found.length > limit ? keyOf(found[limit - 1]) : null,
});
