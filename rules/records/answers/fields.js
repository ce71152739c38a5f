import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { bodyOf, idField, plainText } from '../../schemas/fields.js';
import { severityField } from '../defects/fields.js';

// An answer repeats its check's wording and its task's site, so that it can be read and exported by itself.
export const ANSWER_FIELDS = {
  taskId: { refersTo: 'tasks', isParent: true },
  locationId: {},
  templateId: {},
  checkId: {},
  /** The check's place in its checklist, from 0. */
  place: {},
  label: {},
  kind: {},
  unit: {},
  /** Of a photo check, the number of photos. */
  value: {},
  failed: {},
  /** What is wrong and how badly, which a failed answer may say. */
  remark: {},
  severity: {},
  answeredBy: {},
  answeredAt: {},
  receivedAt: { serverOnly: true },
  updatedAt: { serverOnly: true },
  deleted: { default: false },
};

const valueField = z.union([z.number(), z.null(), z.string().pipe(plainText('The answer', LIMITS.note))], {
  error: `The value must be a number, text of at most ${LIMITS.note} characters, or null to clear the answer.`,
});

/** `checklistId` names the checks that the author saw. */
export const answerSchema = bodyOf({
  taskId: idField('Task'),
  checkId: idField('Check'),
  checklistId: idField('Checklist').optional(),
  value: valueField,
  remark: plainText('Remark', LIMITS.note).optional(),
  severity: severityField.optional(),
});
