import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import { plainText, requiredText } from '../../schemas/fields.js';
import { taskDurationField } from '../tasks/fields.js';
import { checksField } from './checks.js';

export const TEMPLATE_FIELDS = {
  title: { input: requiredText('Title', LIMITS.title) },
  description: { input: plainText('Description', LIMITS.longText), default: '' },
  durationMin: { input: taskDurationField.nullable(), default: null },
  checks: { input: checksField, default: [] },
  /** The checklist that holds these same checks. */
  checklistId: {},
  createdBy: {},
  ...EDIT_FIELDS,
};

export const templateSchema = inputSchemaOf(TEMPLATE_FIELDS);
