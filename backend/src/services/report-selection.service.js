import { dayStart, nowInstant } from '@field-service/rules';
import { Workspace } from '../models/accounts.model.js';
import { RECORDS } from '../models/records.model.js';
import { sightOf } from './sight.service.js';

/** The queries for what a member's report covers. The screen and both exports are built from the same ones. */
export const selectForReport = async (member, filter) => {
  const { workspaceId } = member;
  const { from, to, regionId, userId } = filter;
  const [workspace, siteIds] = await Promise.all([
    Workspace.findOne({ id: workspaceId }).lean(),
    regionId && RECORDS.locations.collection.distinct('id', { workspaceId, regionId }),
  ]);
  const range = { $gte: dayStart(from, workspace.timeZone), $lt: dayStart(to, workspace.timeZone, 1) };
  const narrowed = (kind, userField, condition) => ({
    $and: [
      sightOf(member, kind),
      { ...(userId && { [userField]: userId }), ...(regionId && { locationId: { $in: siteIds } }) },
      condition,
    ],
  });
  const tasksWhere = (condition) => narrowed('tasks', 'assigneeId', { deleted: { $ne: true }, ...condition });
  return {
    workspace,
    filter,
    visits: narrowed('visits', 'userId', { at: range }),
    // A task is dated by its completion, else its due date, else its creation.
    tasks: tasksWhere({
      $or: [
        { completedAt: range },
        { completedAt: null, dueAt: range },
        { completedAt: null, dueAt: null, createdAt: range },
      ],
    }),
    overdue: tasksWhere({ completedAt: null, dueAt: { $lt: nowInstant() } }),
  };
};
