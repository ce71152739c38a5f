import { can, isLimited } from '@field-service/rules';
import { Import } from '../../models/imports.model.js';
import { pageOf } from '../reads/paging.js';

const LISTS_REMEMBERED = 50;

// Others' imports may be of sites that a limited member does not see.
export const importsSeenBy = (member) => ({
  workspaceId: member.workspaceId,
  ...(isLimited(member) && { userId: member.userId }),
});

export const mayUndo = (member, { userId }) => userId === member.userId || can(member, 'location.delete');

/** For each list, the choices of its latest import that was not undone. */
export const choicesByListOf = async (member) => {
  const latest = await Import.aggregate([
    { $match: { ...importsSeenBy(member), undoneAt: null, choices: { $ne: null } } },
    { $group: { _id: '$list', at: { $max: '$at' }, choices: { $top: { sortBy: { at: -1 }, output: '$choices' } } } },
    { $sort: { at: -1 } },
    { $limit: LISTS_REMEMBERED },
  ]);
  return Object.fromEntries(latest.map(({ _id: list, choices }) => [list, JSON.parse(choices)]));
};

/** A page of the workspace's imports, newest first. */
export const listImports = async (member, { limit, after }) => {
  const found = await Import.find({ ...importsSeenBy(member), ...(after && { at: { $lt: after } }) })
    .select('-_id id at userId fileName created updated undoneAt undone kept')
    .sort({ at: -1 })
    .limit(limit + 1)
    .lean();
  const canUndo = (run) => !run.undoneAt && run.created + run.updated > 0 && mayUndo(member, run);
  return pageOf(
    found.map((run) => ({ ...run, canUndo: canUndo(run) })),
    limit,
    ({ at }) => at,
  );
};
