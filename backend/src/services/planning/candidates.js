import { LIMITS } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { lookUp, readFields } from '../reads/look-ups.js';
import { only } from '../reads/projection.js';
import { visibleTo } from '../reads/visibility.js';

const FIELDS = ['id', 'locationId', 'assigneeId', 'dueAt', 'urgent', 'durationMin', 'plannedOn', 'plannedOrder'];
const batchSize = LIMITS.plannedTasks + 1;

const findOpen = (member, condition, options) => {
  const query = { $and: [visibleTo(member, 'tasks'), { completedAt: null, deleted: false }, condition] };
  return RECORDS.tasks.collection
    .find(query, { batchSize, ...options })
    .project(only(...FIELDS))
    .toArray();
};

/** The most pressing tasks that these people could be given: urgent, then by due date, undated last. */
const findMostPressing = async (member, userIds, today) => {
  const isFree = {
    $or: [{ assigneeId: null }, { assigneeId: { $in: userIds }, plannedOn: { $not: { $gte: today } } }],
  };
  const found = [];
  for (const group of [{ urgent: true }, { urgent: false, dueAt: { $gte: '' } }, { urgent: false, dueAt: null }]) {
    const limit = LIMITS.plannedTasks - found.length;
    if (limit) found.push(...(await findOpen(member, { ...isFree, ...group }, { sort: { dueAt: 1 }, limit })));
  }
  return found;
};

const findSitesOf = (member, tasks) => {
  const ids = tasks.map(({ locationId }) => locationId);
  return lookUp('locations', member, ids, 'lat', 'lng', 'regionId');
};

/** The site of the task that each of these people finished last `since` an instant, by their id. */
export const findLastSites = async (member, userIds, since) => {
  const finished = { completedAt: { $gte: since }, assigneeId: { $in: userIds } };
  const done = await readFields(member, 'tasks', finished, ['assigneeId', 'locationId'], { completedAt: 1 });
  const siteById = await findSitesOf(member, done);
  return new Map(done.map(({ assigneeId, locationId }) => [assigneeId, siteById.get(locationId)]));
};

/** The open tasks to choose from, with what these people have planned that day. Each has its site's position and region. */
export const findCandidates = async (member, { day, userIds, taskIds }, today) => {
  const lists = await Promise.all([
    taskIds ? findOpen(member, { id: { $in: taskIds } }) : findMostPressing(member, userIds, today),
    findOpen(member, { assigneeId: { $in: userIds }, plannedOn: day }),
  ]);
  const tasks = [...new Map(lists.flat().map((task) => [task.id, task])).values()];
  const siteById = await findSitesOf(member, tasks);
  return tasks
    .filter((task) => siteById.has(task.locationId))
    .map((task) => ({ ...siteById.get(task.locationId), ...task }));
};
