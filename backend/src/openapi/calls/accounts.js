import {
  accountDeletionSchema,
  joinSchema,
  LIMITS,
  passwordChangeSchema,
  passwordResetSchema,
  profileSchema,
  registerSchema,
  signInSchema,
  workspaceChangeSchema,
  workspaceSchema,
} from '@field-service/rules';
import { ACCOUNT, ANYONE } from '../operation.js';
import { described, extended, inputOf, instant, named, object, orNull, record, text } from '../shapes.js';

export const tag = 'Accounts';

const ACCOUNT_VIEW = object({
  user: object({
    id: text,
    name: text,
    email: text,
    phone: orNull(text),
    'resetIssued?': object({ by: text, at: instant }),
  }),
  member: described(orNull(record('members')), 'Null until the account creates or joins a workspace.'),
  workspace: orNull(named('Workspace')),
  'accessEnded?': object({ workspaceName: text, accessUntil: instant }),
});
const ADMISSION = extended(ACCOUNT_VIEW, { token: text });
const MEMBERSHIP = object({ workspace: named('Workspace'), member: record('members') });

export default {
  'POST /auth/register': {
    summary: 'Create an account',
    about: `A password takes at most ${LIMITS.passwordMaxBytes} bytes.`,
    needs: ANYONE,
    body: inputOf(registerSchema),
    creates: true,
    answer: ADMISSION,
  },
  'POST /auth/sign-in': { summary: 'Sign in', needs: ANYONE, body: inputOf(signInSchema), answer: ADMISSION },
  'POST /auth/reset-password': {
    summary: 'Set a password with a reset code',
    needs: ANYONE,
    body: inputOf(passwordResetSchema),
  },
  'POST /auth/sign-out': { summary: 'Sign out', needs: ACCOUNT },
  'POST /auth/sign-out-by-id': {
    summary: 'End a session without its token',
    needs: ANYONE,
    body: object({ sessionId: described(text, 'The token’s `jti`.') }),
  },
  'GET /me': { summary: 'Read your account', needs: ACCOUNT, answer: ACCOUNT_VIEW },
  'PATCH /me': {
    summary: 'Change your profile',
    needs: ACCOUNT,
    body: extended(inputOf(profileSchema), {
      'email?': text,
      'password?': described(text, 'Needed to change `email`.'),
    }),
    answer: ACCOUNT_VIEW,
  },
  'DELETE /me': {
    summary: 'Delete your account',
    about: 'A workspace goes with its last member.',
    needs: ACCOUNT,
    body: inputOf(accountDeletionSchema),
  },
  'POST /me/password': {
    summary: 'Change your password, and sign your other devices out',
    needs: ACCOUNT,
    body: inputOf(passwordChangeSchema),
  },
  'POST /workspaces': {
    summary: 'Create a workspace',
    about: '`timeZone` is an IANA name, and UTC by default.',
    needs: ACCOUNT,
    body: inputOf(workspaceSchema),
    creates: true,
    answer: MEMBERSHIP,
  },
  'POST /workspaces/join': {
    summary: 'Join a workspace by invite',
    needs: ACCOUNT,
    body: inputOf(joinSchema),
    answer: MEMBERSHIP,
  },
  'PATCH /workspaces/current': {
    summary: 'Change the workspace’s settings',
    needs: 'workspace.manage',
    body: inputOf(workspaceChangeSchema),
    answer: named('Workspace'),
  },
};
