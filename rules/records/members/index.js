import { ALL_MEMBERS } from '../../access/audiences.js';
import { can } from '../../access/permissions.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { DEFAULT_WORKDAY, setWorkday, workdaySchema } from './workday.js';

export * from './access.js';
export { DEFAULT_WORKDAY, workdaySchema };

// Of a removed member, only the name stays.
const forThoseWho = (action) => ({ seenBy: (reader, member) => !member.removedAt && can(reader, action, member) });
const CONTACT = forThoseWho('contact.see');
const FOR_PLANNING = forThoseWho('workday.see');

/** A base is someone's home or a site, so it goes only to those who have their contact details. */
class MemberKind extends Kind {
  viewOf(member, reader) {
    const view = super.viewOf(member, reader);
    if (!view.workday || CONTACT.seenBy(reader, member)) return view;
    return { ...view, workday: { ...view.workday, baseLat: null, baseLng: null } };
  }
}

export const members = new MemberKind({
  name: 'members',
  noun: 'member',
  fields: {
    userId: {},
    name: {},
    role: {},
    removedAt: { default: null },
    email: CONTACT,
    phone: CONTACT,
    sharingLocation: { ...CONTACT, default: false },
    joinedAt: CONTACT,
    // When the member last held each earlier role, so that work done offline in that role is kept.
    formerRoles: { serverOnly: true },
    workday: { ...FOR_PLANNING, default: DEFAULT_WORKDAY },
    // When each part of the working day last changed, and by whom.
    fieldEdits: { serverOnly: true },
    // Null for all sites. An empty list leaves only the sites of their open tasks.
    regionIds: { ...FOR_PLANNING, default: null },
    limitedAt: { ...FOR_PLANNING, default: null },
    // Each is `{regionIds, until}`, and serves as `formerRoles` does.
    formerLimits: { serverOnly: true },
    accessUntil: { ...FOR_PLANNING, default: null },
    isEndNoted: { serverOnly: true },
  },
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  isFew: true,
  lookups: ['userId'],
  operations: {
    'member.workday': {
      needs: 'workday.manage',
      schema: workdaySchema,
      run: setWorkday,
      route: 'PUT /members/:id/workday',
    },
  },
  reads: { list: true },
});
