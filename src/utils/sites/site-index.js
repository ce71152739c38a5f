import { isOpen, isOpenDefect, liveSiteFields } from '@field-service/rules';
import { mercatorY } from '../map/map-bounds';
import { createMatcher } from './site-matcher';
import { inNameOrder } from './site-order';
import { searchTextOf } from './site-search';
import { OVERDUE_SORTS, sortsOfTask, statusOfSite, URGENT_SORTS } from './site-task-filter';
import { NONE } from '../filters';
import { cellAt, changeTree, EMPTY_TREE } from './site-tree';
import { tasksBySite } from './tasks-by-site';

/** A location with its open `tasks`, as the map and the list show it at `checkedAt`. To `groupOf` it is a group of one. */
const siteOf = ({ number, location, tasks, taskSorts, openDefects }, checkedAt, siteFields) => {
  const status = statusOfSite(tasks, taskSorts);
  const { id, name, type, lat, lng } = location;
  const x = lng === 180 ? -180 : lng;
  const y = mercatorY(lat);
  // prettier-ignore
  return {
    column: cellAt(x), row: cellAt(y), number, id, name, type, lat, lng, location, siteFields, tasks, taskSorts, status, openDefects, checkedAt,
    regionId: location.regionId ?? NONE,
    // Filled in by the first search, filter or tick of the clock that needs them.
    searchText: null, assignees: null, changesAt: null,
    parts: null, count: 1, x, y, west: x, east: x, bottom: y, top: y,
    pending: status === 'pending' ? 1 : 0,
    active: status === 'active' ? 1 : 0,
    overdue: taskSorts & OVERDUE_SORTS ? 1 : 0,
    urgent: taskSorts & URGENT_SORTS ? 1 : 0,
    defective: openDefects ? 1 : 0,
  };
};

// Later than any instant.
const NEVER = 'never';
const NO_TASKS = [];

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
  const slots = [];
  const numberById = new Map();
  const typeCounts = new Map();
  let stale = [];
  let checkedAt = '';
  let order = null;
  const [byNumber, taskCounts, isUrgent, searchTexts] = [[], [], [], []];
  let siteFields = null;
  let sweep = null;

  // In the order in which the sites were made, which is their order in memory and several times quicker than any other.
  // A search's main word is looked for in a list of the texts, which takes half as long as visiting each site.
  const passing = (test) => {
    if (sweep?.test === test) return sweep;
    const { word = null, rest = test } = test ?? {};
    const passed = new Uint8Array(byNumber.length);
    let count = 0;
    for (let number = 0, { length } = byNumber; number < length; number += 1) {
      const site = byNumber[number];
      if (site === null) continue;
      if (word !== null && !(searchTexts[number] ??= searchTextOf(site)).includes(word)) continue;
      if (!rest || rest(site)) count += passed[number] = 1;
    }
    return (sweep = { test, passed, count });
  };

  let snapshot = {
    tree: EMPTY_TREE,
    types: [],
    siteAt: (id) => byNumber[numberById.get(id)],
    byNumber,
    taskCounts,
    isUrgent,
    totals: { urgent: 0, defective: 0 },
    passing,
    byName: () => (order ??= inNameOrder(slots)),
  };

  /** Returns the new slot's number. */
  const addSlot = (id, location = null) => {
    const number = slots.length;
    // prettier-ignore
    const slot = {
      id, number, location, tasks: NO_TASKS, taskSorts: 0, openDefects: 0, site: null, nameKey: null, isStale: false,
    };
    slots[number] = slot;
    numberById.set(id, number);
    return number;
  };
  /** A location's slot, ready to be changed. Its tasks are copied, so that the site made from them stays as it is. */
  const open = (id) => {
    const slot = slots[numberById.get(id) ?? addSlot(id)];
    if (!slot.isStale) stale.push(Object.assign(slot, { isStale: true, tasks: slot.tasks.slice() }));
    slot.taskSorts = null;
    return slot;
  };

  const countDefect = (defect, step) => defect && isOpenDefect(defect) && (open(defect.locationId).openDefects += step);

  const follow = (kind, record, previous) => {
    if (kind === 'locations' && (record || previous)) open((record ?? previous).id).location = record;
    if (kind === 'siteFields' && record?.deleted !== previous?.deleted) {
      // What a search looks through has changed at every site.
      siteFields = liveSiteFields(records.all('siteFields'));
      slots.forEach(({ id }) => open(id));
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
  };

  // Left to the first `read`, which says what is overdue.
  const start = () => {
    siteFields = liveSiteFields(records.all('siteFields'));
    records.all('locations').forEach((location) => addSlot(location.id, location));
    const { tasksAt, taskSorts } = tasksBySite(records.all('tasks'), numberById, addSlot, checkedAt);
    slots.forEach((slot, number) => {
      slot.tasks = tasksAt(number);
      slot.taskSorts = taskSorts[number];
      slot.isStale = true;
    });
    stale = slots.slice();
    records.all('defects').forEach((defect) => countDefect(defect, 1));
    records.watch(follow);
  };

  const countType = ({ type }, step) => typeCounts.set(type, (typeCounts.get(type) ?? 0) + step);
  const withSortOf = (sorts, task) => sorts | sortsOfTask(task, checkedAt);

  const refresh = () => {
    const [gone, added, edited] = [[], [], []];
    const totals = { ...snapshot.totals };
    stale.forEach((slot) => {
      const { location, site: before } = slot;
      slot.taskSorts ??= slot.tasks.reduce(withSortOf, 0);
      const site = location && !location.deleted ? siteOf(slot, checkedAt, siteFields) : null;
      slot.site = byNumber[slot.number] = site;
      searchTexts[slot.number] = null;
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
    if (!siteFields) start();
    if (stale.length) refresh();
    return snapshot;
  };
  return { read };
};

/** Plain `{name, lat, lng}` points as a group that a map can show. */
export const groupOfPoints = (points) => {
  const sites = points.map((point, number) =>
    siteOf({ number, location: { id: String(number), ...point }, tasks: [], taskSorts: 0 }),
  );
  return createMatcher(null)({ tree: changeTree(EMPTY_TREE, [], sites) });
};

const WORK = ['tasks', 'defects'];

/** A snapshot of the sites without their work, which follows no change. It serves while only part of that work is here. */
export const readBareSites = (records, now) =>
  createSiteIndex({ all: (kind) => (WORK.includes(kind) ? [] : records.all(kind)), watch() {} }).read(now);

const indexes = new WeakMap();

/** The one index of a record set, built on first use. */
export const siteIndexOf = (records) => {
  if (!indexes.has(records)) indexes.set(records, createSiteIndex(records));
  return indexes.get(records);
};
