import { isDeepStrictEqual } from 'node:util';
import {
  hasAccessEnded,
  invalidField,
  mayBeLimited,
  NO_LIMITS,
  requireSoundAccess,
  withRegions,
} from '@field-service/rules';
import { actorWho, requireAnotherAdmin, updateMember } from './members.js';

/** The audit log keeps regions' names, since it must still be true after they are renamed or deleted. */
const regionNamesOf = (tx, regionIds) => regionIds && regionIds.map((id) => tx.get('regions', id).name).sort();

/** Refuses an invite's terms, or returns them as the audit log keeps them. Use inside `tx.runRules`. */
export const approveTerms = (tx, caller, terms) => {
  actorWho(tx, caller, 'team.manage');
  requireSoundAccess(terms, tx);
  if (hasAccessEnded(terms, tx.now)) throw invalidField('accessUntil', 'That day has passed. Choose today or later.');
  return { ...terms, ...(terms.regionIds && { regionNames: regionNamesOf(tx, terms.regionIds) }) };
};

/**
 * Gives the member the role, regions and last day that `asked` names. Returns them as `changed`, and for each difference
 * the `[action, details]` of a line in the audit log as `deeds`. Use inside `tx.runRules`.
 */
export const changeStanding = (tx, member, asked) => {
  const { userId } = member;
  const role = asked.role ?? member.role;
  const { regionIds, accessUntil } = { ...(mayBeLimited(role) ? member : NO_LIMITS), ...asked };
  requireSoundAccess({ role, regionIds, accessUntil }, tx);
  const fields = {};
  const deeds = [];
  if (role !== member.role) {
    requireAnotherAdmin(tx, member);
    Object.assign(fields, { role, formerRoles: { ...member.formerRoles, [member.role]: tx.now } });
    deeds.push(['member.role', { userId, from: member.role, role }]);
  }
  if (!isDeepStrictEqual(regionIds, member.regionIds)) {
    Object.assign(fields, withRegions(member, regionIds, tx.now));
    const names = { fromNames: regionNamesOf(tx, member.regionIds), regionNames: regionNamesOf(tx, regionIds) };
    deeds.push(['member.regions', { userId, from: member.regionIds, regionIds, ...names }]);
  }
  if (accessUntil !== member.accessUntil) {
    Object.assign(fields, { accessUntil, isEndNoted: false });
    deeds.push(['member.lastDay', { userId, from: member.accessUntil, accessUntil }]);
  }
  return { changed: deeds.length ? updateMember(tx, member, fields) : member, deeds, hasNewRole: 'role' in fields };
};
