import { dayStart, nowInstant, scopeOf } from '@field-service/rules';
import { Workspace } from '../../models/accounts.model.js';
import { RECORDS } from '../../models/records.model.js';

// An index alone can answer "is not text", whereas a test for null reads each record.
const NO_TIME = { $not: { $gte: '' } };

/** The queries for what a member's report covers. The screen and both exports are built from the same ones. */
export const selectForReport = async (member, filter) => {
  const { workspaceId } = member;
  const { from, to, regionId, userId } = filter;
  const [workspace, siteIds] = await Promise.all([
    Workspace.findOne({ id: workspaceId }).lean(),
    regionId && RECORDS.locations.collection.distinct('id', { workspaceId, regionId }),
  ]);
  const range = { $gte: dayStart(from, workspace.timeZone), $lt: dayStart(to, workspace.timeZone, 1) };
  // By the owner's field and not the audience, because the reports' indexes hold the former.
  const narrowed = (action, userField, condition) => ({
    $and: [
      { workspaceId, ...scopeOf(member, action) },
      { ...(userId && { [userField]: userId }), ...(regionId && { locationId: { $in: siteIds } }) },
      condition,
    ],
  });
  const tasksWhere = (condition) => narrowed('task.see', 'assigneeId', { deleted: false, ...condition });
  return {
    member,
    workspace,
    filter,
    visits: narrowed('visit.see', 'userId', { at: range }),
    // A task is dated by its completion, else its due date, else its creation. Each query is named for that field.
    tasks: {
      completedAt: tasksWhere({ completedAt: range }),
      dueAt: tasksWhere({ completedAt: NO_TIME, dueAt: range }),
      createdAt: tasksWhere({ completedAt: NO_TIME, dueAt: NO_TIME, createdAt: range }),
    },
    overdue: tasksWhere({ completedAt: NO_TIME, dueAt: { $lt: nowInstant() } }),
  };
};
