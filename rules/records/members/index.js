import { ALL_MEMBERS } from '../../access/audiences.js';
import { can } from '../../access/permissions.js';
import { Kind, NEVER } from '../../engine/kind.js';

// Of a removed member, only the name stays.
const CONTACT = { seenBy: (reader, member) => !member.removedAt && can(reader, 'contact.see', member) };

export const members = new Kind({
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
  },
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  isFew: true,
  lookups: ['userId'],
  reads: { list: true },
});
