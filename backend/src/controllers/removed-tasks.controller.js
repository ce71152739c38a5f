import { RECORDS } from '../models/records.model.js';
import { pageOf, readListQuery } from '../services/reads/paging.js';
import { recordView } from '../services/reads/views.js';
import { visibleTo } from '../services/reads/visibility.js';

const keyOf = ({ updatedAt, id }) => `${updatedAt}~${id}`;

const following = (key) => {
  const [updatedAt, id = ''] = key.split('~');
  return { $or: [{ updatedAt: { $lt: updatedAt } }, { updatedAt, id: { $lt: id } }] };
};

// The list is for restoring, which a limited editor can do only in their regions.
const restorableBy = ({ scope }) => scope && { locationId: { $in: [...scope.inRegions] } };

/** The latest removal first. A removed task's `updatedAt` is when it was removed. */
export const listRemovedTasks = async ({ member, query }, res) => {
  const { limit, after } = readListQuery(query);
  // Only open tasks can be removed, so an index passes over the finished ones.
  const isRemoved = { completedAt: null, deleted: true, ...restorableBy(member) };
  const filter = { $and: [visibleTo(member, 'tasks'), isRemoved, after ? following(after) : {}] };
  const options = { sort: { updatedAt: -1, id: -1 }, limit: limit + 1 };
  const { items, next } = pageOf(await RECORDS.tasks.collection.find(filter, options).toArray(), limit, keyOf);
  res.json({ items: items.map((task) => recordView(member, 'tasks', task)), next });
};
