import { Refusal } from '../errors.js';

export const ROLES = ['admin', 'editor', 'viewer'];

/** The role of whoever creates a workspace. */
export const FOUNDER_ROLE = 'admin';

const YES = true;
const NO = false;
const own = (field) => field;

// prettier-ignore
const TABLE = {
  //                    admin editor viewer
  'task.see':          [YES,  YES,   own('assigneeId')],
  'visit.see':         [YES,  YES,   own('userId')],
  'contact.see':       [YES,  YES,   own('userId')],
  'position.see':      [YES,  YES,   NO],
  'location.edit':     [YES,  YES,   NO],
  'location.import':   [YES,  YES,   NO],
  'location.delete':   [YES,  NO,    NO],
  'task.edit':         [YES,  YES,   NO],
  'task.reopen':       [YES,  YES,   NO],
  'task.work':         [YES,  YES,   own('assigneeId')],
  'visit.log':         [YES,  YES,   YES],
  'route.save':        [YES,  YES,   YES],
  'route.delete':      [YES,  YES,   own('createdBy')],
  'report.perUser':    [YES,  YES,   NO],
  'report.export':     [YES,  YES,   NO],
  'workday.see':       [YES,  YES,   own('userId')],
  'workday.manage':    [YES,  YES,   NO],
  'siteField.edit':    [YES,  YES,   NO],
  'siteField.delete':  [YES,  NO,    NO],
  'template.manage':   [YES,  YES,   NO],
  'defect.report':     [YES,  YES,   YES],
  'defect.manage':     [YES,  YES,   NO],
  'programme.see':     [YES,  YES,   NO],
  'programme.manage':  [YES,  YES,   NO],
  'inbox.read':        [own('userId'), own('userId'), own('userId')],
  'region.manage':     [YES,  NO,    NO],
  'team.manage':       [YES,  NO,    NO],
  'workspace.manage':  [YES,  NO,    NO],
};

export const mayBeLimited = (role) => role !== FOUNDER_ROLE;

/** Whether the member sees only some sites: see scope.js. */
export const isLimited = (member) => Boolean(member?.regionIds) && mayBeLimited(member.role);

const sharesRegion = (member, other) =>
  other.userId === member.userId || (isLimited(other) && other.regionIds.some((id) => member.regionIds.includes(id)));

/** What a YES becomes for a limited member. */
const WHEN_LIMITED = {
  'contact.see': sharesRegion,
  'position.see': sharesRegion,
  'workday.manage': sharesRegion,
  'siteField.edit': NO,
  'template.manage': NO,
  'programme.manage': NO,
};

/** The same, at a site outside their regions. */
const AS_GUEST = { ...WHEN_LIMITED, 'location.edit': NO, 'task.edit': NO, 'task.reopen': NO, 'defect.manage': NO };

const cellOf = (member, action) => {
  const cell = (member && !member.removedAt && TABLE[action][ROLES.indexOf(member.role)]) || NO;
  if (cell !== YES || !isLimited(member)) return cell;
  return (member.isGuest ? AS_GUEST : WHEN_LIMITED)[action] ?? YES;
};

/** May this member do this to this record? Without a record: may they do it to any record at all? */
export const can = (member, action, record) => {
  const cell = cellOf(member, action);
  if (typeof cell === 'boolean') return cell;
  return !record || (typeof cell === 'string' ? record[cell] === member.userId : cell(member, record));
};

export const authorise = (member, action, record) => {
  if (!can(member, action, record)) throw new Refusal('forbidden');
};

/** Whether the member may do this to everyone's records that are in their scope, not only their own. */
export const canForAll = (member, action) => cellOf(member, action) === YES;

/** The field values that a record needs for the member to be allowed: `{}` for all, or `{assigneeId}` and the like. */
export const ownerConditionOf = (member, action) => {
  authorise(member, action);
  const cell = cellOf(member, action);
  return cell === YES ? {} : { [cell]: member.userId };
};

/** The field that makes a record someone's own, for an action that some role may do only to their own. */
export const ownerFieldOf = (action) => TABLE[action].find((cell) => typeof cell === 'string');
