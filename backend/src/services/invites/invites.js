import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, nowInstant, Refusal, termsOf, toInstant } from '@field-service/rules';
import { Invite } from '../../models/accounts.model.js';
import { randomCode } from '../accounts/codes.js';

const CODE_LENGTH = 6;
const LIFE_MS = 7 * DAY_MS;

/** Finds the invites that can still be used. */
export const stillUsable = () => ({ usedBy: null, expiresAt: { $gt: nowInstant() } });

export const usableInvite = async (code) => {
  const invite = await Invite.findOne({ code, ...stillUsable() }).lean();
  if (!invite) throw new Refusal('code_invalid');
  return invite;
};

const unusedCodes = async (count) => {
  const codes = new Set();
  while (codes.size < count) {
    while (codes.size < count) codes.add(randomCode(CODE_LENGTH));
    for (const taken of await Invite.distinct('code', { code: { $in: [...codes] } })) codes.delete(taken);
  }
  return [...codes];
};

// Nobody could use what they joined after their last day, so an invite runs out no later.
const expiryOf = ({ accessUntil }) => {
  const usual = toInstant(Date.now() + LIFE_MS);
  return accessUntil && accessUntil < usual ? accessUntil : usual;
};

/** Stores a new invite on these `terms` for each of the `people`. */
export const issueInvites = async ({ workspaceId, userId }, terms, people, session) => {
  const codes = await unusedCodes(people.length);
  const shared = { workspaceId, ...terms, expiresAt: expiryOf(terms), createdBy: userId, usedBy: null };
  const invites = people.map(({ name = null, email = null }, index) => ({
    code: codes[index],
    name,
    email,
    ...shared,
  }));
  await Invite.insertMany(invites, { session });
  return invites;
};

// Two namesakes are told apart where both have an e-mail address.
const isSamePerson = (one, other) =>
  one.email && other.email ? one.email === other.email : one.name.toLowerCase() === other.name.toLowerCase();

/** Takes the first match out of the list, so that a name which is given twice stands for two people. */
const takeFrom = (list, matches) => {
  const index = list.findIndex(matches);
  return index < 0 ? null : list.splice(index, 1)[0];
};

/**
 * Sorts a list of people, so that pasting it again invites nobody twice. `joined` are among the present `members`,
 * `kept` are invites that still serve, `wanting` need a new one, and `outdated` are the invites that those replace.
 */
export const sortInvitees = async (workspaceId, terms, people, members, session) => {
  const named = await Invite.find({ workspaceId, name: { $ne: null } }, { _id: 0 }, { session }).lean();
  const waiting = named.filter(({ usedBy }) => !usedBy);
  // Someone may have joined under another name or address than they were invited by.
  const inviteOf = new Map(named.map((invite) => [invite.usedBy, invite]));
  const present = members.map((member) => [member, inviteOf.get(member.userId) ?? member]);
  const sorted = { joined: [], kept: [], wanting: [], outdated: [] };
  for (const person of people) {
    const isThem = (other) => isSamePerson(person, other);
    const invite = takeFrom(waiting, isThem);
    if (!invite) {
      sorted[takeFrom(present, (names) => names.some(isThem)) ? 'joined' : 'wanting'].push(person);
    } else if (invite.expiresAt > nowInstant() && isDeepStrictEqual(termsOf(invite), terms)) {
      sorted.kept.push(invite);
    } else {
      sorted.outdated.push(invite);
      sorted.wanting.push(person);
    }
  }
  return sorted;
};
