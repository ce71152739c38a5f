import { z } from 'zod';
import { accessSchema } from '../records/members/access.js';
import { joinSchema, registerSchema, roleSchema } from './accounts.js';
import { bodyOf, nameField, requiredText } from './fields.js';

export const MOST_INVITES_AT_ONCE = 200;

/** What an invite carries to the member who joins with it. A field added here is taken, stored and handed on. */
export const inviteTermsSchema = roleSchema.extend(accessSchema.shape);

const INVITE_TERMS = Object.keys(inviteTermsSchema.shape);

export const termsOf = (invite) =>
  Object.fromEntries(INVITE_TERMS.filter((term) => invite[term] !== undefined).map((term) => [term, invite[term]]));

/** Whom an invite is for. Both only fill in the form: whoever holds the code can join. */
export const inviteeSchema = bodyOf({ name: nameField, email: registerSchema.shape.email.nullish() });

export const inviteSchema = inviteTermsSchema.extend({ ...inviteeSchema.shape, name: nameField.nullish() });

const listOf = (item, error) =>
  z.array(item, { error }).min(1, error).max(MOST_INVITES_AT_ONCE, `Give at most ${MOST_INVITES_AT_ONCE} at a time.`);

export const inviteListSchema = inviteTermsSchema.extend({ people: listOf(inviteeSchema, 'Give at least one name.') });

export const inviteSheetSchema = bodyOf({
  server: requiredText('Server', 200).regex(
    /^https?:\/\/[^\s/]\S*$/,
    'Give the server’s address, such as https://sites.example.com.',
  ),
  codes: listOf(joinSchema.shape.code, 'Give at least one code.'),
});

/** What an invite's QR code holds. */
export const inviteLink = ({ server, code }) => `${server}/join/${code}`;
