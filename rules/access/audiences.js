import { canForAll, isLimited, ownerFieldOf } from './permissions.js';

// Some members see every record of a kind. The others see a record if they are in a group of its audience.
// A group is EVERYONE, or one user's id. So a kind's `visibility` is `{seesAll(member), audienceOf(record, parent)}`,
// where `parent` is the parent's audience.

export const EVERYONE = '*';

export const groupsOf = (member) => [member.userId, EVERYONE];

/** Changes with the member's role and regions. A device then starts afresh. It has no full stop. */
export const visibilityKeyOf = (member) =>
  isLimited(member) ? `${member.role}-${Date.parse(member.limitedAt)}` : member.role;

export const ALL_MEMBERS = { seesAll: () => true, audienceOf: () => [EVERYONE] };

/** Those whom the permission table allows this action on the record. */
export const thoseWho = (action) => {
  const ownerField = ownerFieldOf(action);
  return {
    isByOwner: true,
    seesAll: (member) => canForAll(member, action),
    audienceOf: (record) => (record[ownerField] ? [record[ownerField]] : []),
  };
};
