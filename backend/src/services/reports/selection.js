import { canForAll, dayStart, nowInstant, ownerConditionOf } from '@field-service/rules';
import { Workspace } from '../../models/accounts.model.js';
import { siteConditionOf } from '../reads/look-ups.js';
import { withinLimit } from '../reads/visibility.js';
import { by, creditsTo, NO_TEXT } from './credit.js';

/** For each date of a defect, the field that says whose doing it was. */
export const DEFECT_ACTORS = { createdAt: 'createdBy', closedAt: 'closedBy' };

/**
 * The queries for what a member's report covers. The screen and the exports are built from the same ones. A `userId` of
 * null selects what is unassigned, and `over(range)` gives the same selection for other days.
 */
export const selectForReport = async (member, filter) => {
  const { workspaceId } = member;
  const [workspace, atSites] = await Promise.all([
    Workspace.findOne({ id: workspaceId }).lean(),
    siteConditionOf(member, filter),
  ]);
  // By the owner's field and not the audience, because the reports' indexes hold the former.
  const narrowed = (kind, ownOnly, ofUser, condition) => ({
    $and: [
      { workspaceId, ...ownOnly, ...withinLimit(member, kind) },
      { ...(filter.userId !== undefined && ofUser(filter.userId)), ...atSites },
      condition,
    ],
  });
  const tasksWhere = (condition, ofUser = by('assigneeId')) =>
    narrowed('tasks', ownerConditionOf(member, 'task.see'), ofUser, { deleted: false, ...condition });
  // The index alone answers a choice between whole queries, but not a choice inside one.
  const completedIn = (range) =>
    filter.userId === undefined
      ? tasksWhere({ completedAt: range })
      : { $or: creditsTo(filter.userId).map((credit) => tasksWhere({ completedAt: range }, () => credit)) };
  const defectsBy = (dateField, range) => {
    const userField = DEFECT_ACTORS[dateField];
    const ownOnly = canForAll(member, 'defect.manage') ? {} : { [userField]: member.userId };
    return narrowed('defects', ownOnly, by(userField), { deleted: false, [dateField]: range });
  };

  const over = ({ from, to }) => {
    const range = { $gte: dayStart(from, workspace.timeZone), $lt: dayStart(to, workspace.timeZone, 1) };
    return {
      member,
      workspace,
      filter: { ...filter, from, to },
      range,
      atSites,
      over,
      visits: narrowed('visits', ownerConditionOf(member, 'visit.see'), by('userId'), { at: range }),
      // A task is dated by its completion, else its due date, else its creation. Each query is named for that field.
      tasks: {
        completedAt: completedIn(range),
        dueAt: tasksWhere({ completedAt: NO_TEXT, dueAt: range }),
        createdAt: tasksWhere({ completedAt: NO_TEXT, dueAt: NO_TEXT, createdAt: range }),
      },
      overdue: tasksWhere({ completedAt: NO_TEXT, dueAt: { $lt: nowInstant() } }),
      defects: { createdAt: defectsBy('createdAt', range), closedAt: defectsBy('closedAt', range) },
    };
  };
  return over(filter);
};

const IS_LATE = { dueAt: { $gt: '' }, $expr: { $gt: ['$completedAt', '$dueAt'] } };

/** The query for the records behind a figure. Behind the share on time are the late tasks, which are what lowers it. */
export const queryBehind = (figure, { visits, tasks, overdue, defects }) => {
  const completed = { completedAt: tasks.completedAt };
  return {
    visitCount: visits,
    noAccessCount: { ...visits, outcome: 'no_access' },
    taskCount: tasks,
    tasksCompleted: completed,
    timeOnSiteMin: completed,
    averageCompletionMin: completed,
    onTimeShare: { completedAt: { ...tasks.completedAt, ...IS_LATE } },
    overdue: { dueAt: overdue },
    defectsOpened: { createdAt: defects.createdAt },
    defectsClosed: { closedAt: defects.closedAt },
  }[figure];
};
