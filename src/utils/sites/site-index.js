import { byUrgency, isOpen, isOpenDefect, liveSiteFields } from '@field-service/rules';
import { mercatorY } from '../map/map-bounds';
import { createMatcher } from './site-matcher';
import { inNameOrder } from './site-order';
import { OVERDUE, sortOfTask, URGENT } from './site-task-filter';
import { NONE } from '../filters';
import { changeTree, EMPTY_TREE } from './site-tree';

/** A location with its open `tasks`, as the map and the list show it at `checkedAt`. To `groupOf` it is a group of one. */
const siteOf = ({ number, location, tasks, openDefects }, checkedAt, siteFields) => {
  let first = tasks[0];
  let taskSorts = 0;
  let marks = 0;
  for (let index = 0; index < tasks.length; index += 1) {
    const task = tasks[index];
    const { dueAt } = task;
    const sort = sortOfTask(task, checkedAt);
    taskSorts |= 1 << sort;
    marks |= sort;
    // Most tasks are plainly due later, which is quicker to see than their full order.
    if (!index || (!task.urgent && dueAt && first.dueAt && dueAt > first.dueAt)) continue;
    if (byUrgency(task, first) < 0) first = task;
  }
  const status = first?.status ?? 'completed';
  const { id, name, type, lat, lng } = location;
  const x = lng === 180 ? -180 : lng;
  const y = mercatorY(lat);
  // prettier-ignore
  return {
    number, id, name, type, lat, lng, location, siteFields, tasks, taskSorts, status, openDefects, checkedAt,
    regionId: location.regionId ?? NONE,
    // Filled in by the first search, filter or tick of the clock that needs them.
    searchText: null, assignees: null, changesAt: null,
    parts: null, count: 1, x, y, west: x, east: x, bottom: y, top: y,
    pending: status === 'pending' ? 1 : 0,
    active: status === 'active' ? 1 : 0,
    overdue: marks & OVERDUE ? 1 : 0,
    urgent: marks & URGENT ? 1 : 0,
    defective: openDefects ? 1 : 0,
  };
};

// Later than any instant.
const NEVER = 'never';

/** When the next of a site's tasks falls overdue. */
export const changesAtOf = (site) =>
  (site.changesAt ??= site.tasks.reduce(
    (next, { dueAt }) => (dueAt && dueAt >= site.checkedAt && dueAt < next ? dueAt : next),
    NEVER,
  ));

/**
 * Every live site with its status, kept in step with `records`. `read(now)` redoes only the sites that changed or fell
 * overdue, and returns a snapshot, which is the same object for as long as nothing changed.
 * `byName()` lists slots, each holding its current `site`, and that list changes only when a location does.
 * Each slot has a `number`, its place in `byNumber`, `taskCounts`, `isUrgent` and in the `passed` marks of `passing(test)`.
 */
export const createSiteIndex = (records) => {
  const slots = new Map();
  const typeCounts = new Map();
  let stale = [];
  let checkedAt = '';
  let order = null;
  const [byNumber, taskCounts, isUrgent] = [[], [], []];
  let siteFields = liveSiteFields(records.all('siteFields'));
  let sweep = null;

  // In the order in which the sites were made, which is their order in memory and several times quicker than any other.
  const passing = (test) => {
    if (sweep?.test === test) return sweep;
    const passed = new Uint8Array(byNumber.length);
    let count = 0;
    for (let number = 0, { length } = byNumber; number < length; number += 1) {
      const site = byNumber[number];
      if (site && (!test || test(site))) count += passed[number] = 1;
    }
    return (sweep = { test, passed, count });
  };

  let snapshot = {
    tree: EMPTY_TREE,
    types: [],
    siteAt: (id) => slots.get(id)?.site,
    byNumber,
    taskCounts,
    isUrgent,
    totals: { urgent: 0, defective: 0 },
    passing,
    byName: () => (order ??= inNameOrder([...slots.values()])),
  };

  const addSlot = (id) => {
    const number = slots.size;
    const slot = { number, location: null, tasks: [], openDefects: 0, site: null, nameKey: null, isStale: true };
    slots.set(id, slot);
    stale.push(slot);
    return slot;
  };
  /** A location's slot, ready to be changed. Its tasks are copied, so that the site made from them stays as it is. */
  const open = (id) => {
    const slot = slots.get(id) ?? addSlot(id);
    if (!slot.isStale) stale.push(Object.assign(slot, { isStale: true, tasks: slot.tasks.slice() }));
    return slot;
  };

  records.all('locations').forEach((location) => (addSlot(location.id).location = location));
  records.all('tasks').forEach((task) => {
    if (isOpen(task)) (slots.get(task.locationId) ?? addSlot(task.locationId)).tasks.push(task);
  });
  const countDefect = (defect, step) => defect && isOpenDefect(defect) && (open(defect.locationId).openDefects += step);
  records.all('defects').forEach((defect) => countDefect(defect, 1));
  records.watch((kind, record, previous) => {
    if (kind === 'locations' && (record || previous)) open((record ?? previous).id).location = record;
    if (kind === 'siteFields' && record?.deleted !== previous?.deleted) {
      // What a search looks through has changed at every site.
      siteFields = liveSiteFields(records.all('siteFields'));
      slots.forEach((slot, id) => open(id));
    }
    if (kind === 'defects') {
      countDefect(previous, -1);
      countDefect(record, 1);
    }
    if (kind !== 'tasks') return;
    if (previous && isOpen(previous)) {
      const { tasks } = open(previous.locationId);
      tasks.splice(tasks.indexOf(previous), 1);
    }
    if (record && isOpen(record)) open(record.locationId).tasks.push(record);
  });

  const countType = ({ type }, step) => typeCounts.set(type, (typeCounts.get(type) ?? 0) + step);

  const refresh = () => {
    const [gone, added, edited] = [[], [], []];
    const totals = { ...snapshot.totals };
    stale.forEach((slot) => {
      const { location, site: before } = slot;
      const site = location && !location.deleted ? siteOf(slot, checkedAt, siteFields) : null;
      slot.site = byNumber[slot.number] = site;
      taskCounts[slot.number] = slot.tasks.length;
      isUrgent[slot.number] = site?.urgent ?? 0;
      totals.urgent += (site?.urgent ?? 0) - (before?.urgent ?? 0);
      totals.defective += (site?.defective ?? 0) - (before?.defective ?? 0);
      slot.isStale = false;
      if (before) gone.push(before);
      if (site) added.push(site);
      if (before?.location === site?.location) return;
      edited.push(slot);
      if (before) countType(before, -1);
      if (site) countType(site, 1);
    });
    stale = [];
    sweep = null;
    if (order && edited.length) order = inNameOrder(edited, order);
    const types = edited.length ? [...typeCounts.keys()].filter((one) => one && typeCounts.get(one)) : snapshot.types;
    snapshot = { ...snapshot, tree: changeTree(snapshot.tree, gone, added), types, totals };
  };

  const read = (now) => {
    if (now > checkedAt) {
      if (checkedAt) slots.forEach(({ site }) => site && (site.changesAt ?? changesAtOf(site)) < now && open(site.id));
      checkedAt = now;
    }
    if (stale.length) refresh();
    return snapshot;
  };
  return { read };
};

/** Plain `{name, lat, lng}` points as a group that a map can show. */
export const groupOfPoints = (points) => {
  const sites = points.map((point, number) =>
    siteOf({ number, location: { id: String(number), ...point }, tasks: [] }),
  );
  return createMatcher(null)({ tree: changeTree(EMPTY_TREE, [], sites) });
};

const indexes = new WeakMap();

/** The one index of a record set, built on first use. */
export const siteIndexOf = (records) => {
  if (!indexes.has(records)) indexes.set(records, createSiteIndex(records));
  return indexes.get(records);
};
