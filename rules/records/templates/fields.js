import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import { numberBetween, plainText, requiredText } from '../../schemas/fields.js';
import { checksField } from './checks.js';

const durationField = numberBetween('Duration', 1, 1440, ' minutes').int('Duration must be whole minutes.');

export const TEMPLATE_FIELDS = {
  title: { input: requiredText('Title', LIMITS.title) },
  description: { input: plainText('Description', LIMITS.longText), default: '' },
  durationMin: { input: durationField.nullable(), default: null },
  checks: { input: checksField, default: [] },
  /** The checklist that holds these same checks. */
  checklistId: {},
  createdBy: {},
  ...EDIT_FIELDS,
};

export const templateSchema = inputSchemaOf(TEMPLATE_FIELDS);
