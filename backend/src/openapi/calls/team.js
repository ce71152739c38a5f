import {
  inviteeSchema,
  inviteListSchema,
  inviteSchema,
  inviteSheetSchema,
  inviteTermsSchema,
  latitudeField,
  LIMITS,
  longitudeField,
  memberChangeSchema,
  ROLES,
} from '@field-service/rules';
import { ANYONE } from '../operation.js';
import { PAGING } from '../queries.js';
import {
  anything,
  choice,
  count,
  described,
  extended,
  file,
  inputOf,
  instant,
  listOf,
  mapOf,
  number,
  object,
  orNull,
  pageOf,
  record,
  text,
  yesOrNo,
} from '../shapes.js';

export const tag = 'Team';

const needs = 'team.manage';
const LIMITING =
  '`regionIds` is null for all sites, and empty for only the sites of their tasks. After `accessUntil` their calls get 403. An admin can have neither.';
const INVITEE = { name: orNull(text), email: orNull(text) };
const INVITE = extended(inputOf(inviteTermsSchema), {
  code: text,
  workspaceId: text,
  'name?': INVITEE.name,
  'email?': INVITEE.email,
  expiresAt: instant,
  createdBy: text,
  usedBy: orNull(text),
});
const POSITION = object({ lat: inputOf(latitudeField), lng: inputOf(longitudeField), accuracyM: number });

export default {
  'POST /invites': {
    summary: 'Invite someone',
    about: `${LIMITING} An \`accessUntil\` that has passed is refused, and the invite runs out no later than it.`,
    needs,
    body: inputOf(inviteSchema),
    creates: true,
    answer: INVITE,
  },
  'POST /invites/batch': {
    summary: 'Invite a list of people',
    about: 'Nobody is invited twice. `created` counts the new invites, and those who have `joined` get none.',
    needs,
    body: inputOf(inviteListSchema),
    creates: true,
    answer: object({ items: listOf(INVITE), created: count, joined: listOf(inputOf(inviteeSchema)) }),
  },
  'POST /invites/sheet': {
    summary: 'Print invites as QR codes',
    needs,
    body: inputOf(inviteSheetSchema),
    answer: file('application/pdf'),
  },
  'GET /invites': {
    summary: 'List the invites that can still be used, newest first',
    needs,
    query: { 'expired?': described(yesOrNo, 'Adds the named invites that ran out unused.'), ...PAGING },
    answer: pageOf(INVITE),
  },
  'GET /invites/:code': {
    summary: 'See what an invite is for',
    about: 'A wrong code counts as a wrong guess.',
    needs: ANYONE,
    answer: object({ code: text, workspaceName: text, role: choice(ROLES), ...INVITEE, expiresAt: instant }),
  },
  'DELETE /invites/:code': { summary: 'Revoke an invite', needs },
  'PATCH /members/:id': {
    summary: 'Change a member’s role, regions or last day',
    about: `The id is the member’s \`id\`, not their \`userId\`. ${LIMITING}`,
    needs,
    body: inputOf(memberChangeSchema),
    answer: record('members'),
  },
  'DELETE /members/:id': {
    summary: 'Remove a member',
    about: 'It may answer before a large hand-over has ended.',
    needs,
    query: { 'handOverTo?': described(text, 'The user who gets their open tasks.') },
  },
  'POST /members/:id/reset-code': {
    summary: 'Issue a password reset code',
    needs,
    creates: true,
    answer: object({ code: text, expiresAt: instant }),
  },
  'GET /audit': {
    summary: 'Read the audit log, newest first',
    needs,
    query: PAGING,
    answer: pageOf(
      object({
        id: text,
        workspaceId: text,
        at: instant,
        actorId: orNull(text),
        action: text,
        details: mapOf(anything),
      }),
    ),
  },
  'PUT /positions/me': {
    summary: 'Report where you are',
    about: 'It is 409 `sharing_off` unless `sharingLocation` is on, which it never is for a key.',
    body: POSITION,
  },
  'GET /positions': {
    summary: `List the positions of the last ${LIMITS.positionAgeMin} minutes, by member id`,
    needs: 'position.see',
    query: PAGING,
    answer: extended(pageOf(extended(POSITION, { memberId: text, at: instant })), { now: instant }),
  },
};
