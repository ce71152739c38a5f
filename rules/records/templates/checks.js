import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { idField, oneOf, plainText, requiredText, yesOrNo } from '../../schemas/fields.js';

export const CHECK_KIND_LABELS = {
  pass_fail: 'Pass or fail',
  number: 'Number',
  choice: 'Choice',
  text: 'Text',
  photo: 'Photo',
};

const MOST_OPTIONS = 50;
const UNIT_LENGTH = 20;

const allDiffer = (values) => new Set(values).size === values.length;
const limitField = (label) => z.number({ error: `${label} must be a number.` }).nullish();

// A check keeps only the parts that its kind has a use for.
const tidied = ({ id, label, kind, required = false, unit, min, max, options }) => ({
  id,
  label,
  kind,
  required,
  ...(kind === 'number' && unit && { unit }),
  ...(kind === 'number' && Number.isFinite(min) && { min }),
  ...(kind === 'number' && Number.isFinite(max) && { max }),
  ...(kind === 'choice' && { options: options ?? [] }),
});

export const checkSchema = z
  .object(
    {
      id: idField('A check’s id'),
      label: requiredText('A check’s label', LIMITS.title),
      kind: oneOf('A check’s kind', Object.keys(CHECK_KIND_LABELS)),
      required: yesOrNo('Required').optional(),
      unit: plainText('Unit', UNIT_LENGTH).optional(),
      min: limitField('The lowest reading'),
      max: limitField('The highest reading'),
      options: z
        .array(requiredText('An option', LIMITS.name), { error: 'Options must be a list.' })
        .max(MOST_OPTIONS, `A choice has at most ${MOST_OPTIONS} options.`)
        .refine(allDiffer, 'The options must all differ.')
        .nullish(),
    },
    { error: 'Each check must be an object.' },
  )
  .refine(({ kind, options }) => kind !== 'choice' || options?.length > 0, {
    path: ['options'],
    error: 'A choice needs its options.',
  })
  .refine(({ min, max }) => (min ?? -Infinity) <= (max ?? Infinity), {
    path: ['max'],
    error: 'The highest reading must not be below the lowest.',
  })
  .overwrite(tidied);

export const checksField = z
  .array(checkSchema, { error: 'Checks must be a list.' })
  .max(LIMITS.checks, `A template has at most ${LIMITS.checks} checks.`)
  .refine((checks) => allDiffer(checks.map(({ id }) => id)), 'Each check needs an id of its own.');
