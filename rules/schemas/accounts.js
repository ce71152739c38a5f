import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { ROLES } from '../access/permissions.js';
import { accessSchema } from '../records/members/access.js';
import {
  bodyOf,
  idField,
  nameField,
  nullableText,
  numberBetween,
  oneOf,
  requiredText,
  timeZoneField,
  yesOrNo,
} from './fields.js';

const typedEmail = requiredText('E-mail', 254).toLowerCase();
const typedPassword = z.string({ error: 'Password is required.' }).min(1, 'Password is required.');

// bcrypt ignores everything past 72 bytes, so a longer password would be weaker than it looks.
const newPassword = z
  .string({ error: 'Password is required.' })
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= LIMITS.passwordMaxBytes,
    `A password can take at most ${LIMITS.passwordMaxBytes} bytes.`,
  );

/** A code as typed: letter case, spaces and dashes are ignored. */
const typedCode = requiredText('Code', 64).transform((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase());

export const registerSchema = bodyOf({
  name: nameField,
  email: typedEmail.regex(z.regexes.unicodeEmail, 'Enter an e-mail address such as name@example.com.'),
  phone: nullableText('Phone', 40).optional(),
  password: newPassword,
});

export const signInSchema = bodyOf({ email: typedEmail, password: typedPassword });

export const workspaceSchema = bodyOf({ name: nameField, timeZone: timeZoneField.optional() });

export const joinSchema = bodyOf({ code: typedCode });

export const roleSchema = bodyOf({ role: oneOf('Role', ROLES) });

export const memberChangeSchema = roleSchema
  .partial()
  .extend(accessSchema.shape)
  .refine((change) => Object.keys(change).length > 0, { error: 'Give a role, regions or a last day.', path: ['role'] });

export const profileSchema = registerSchema
  .pick({ name: true, phone: true })
  .extend({ sharingLocation: yesOrNo('Location sharing') })
  .partial();

export const emailChangeSchema = registerSchema.pick({ email: true }).extend({ password: typedPassword });

export const workspaceChangeSchema = workspaceSchema
  .extend({
    speedKmh: numberBetween('Travel speed', 3, 130, ' km/h'),
    distanceUnit: oneOf('Distance unit', ['km', 'mi']),
  })
  .partial();

export const passwordChangeSchema = bodyOf({ current: typedPassword, password: newPassword });

export const passwordResetSchema = bodyOf({ email: typedEmail, code: typedCode, password: newPassword });

export const accountDeletionSchema = bodyOf({ password: typedPassword });

export const removalSchema = bodyOf({ handOverTo: idField('Successor').or(z.literal('')).optional() });
