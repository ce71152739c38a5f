import { DAY_MS, fold, isOpen, isOverdue, titleKeyOf } from '@field-service/rules';
import { NONE, numberFor, wordsOf } from '../filters';
import { formatNear } from './due';
import { COMPLETED, NOT_URGENT, UNDATED } from './task-index';

export const NO_FILTERS = { assigneeId: null, status: null, regionId: null, due: null, search: '', chosenOnly: false };

export const DUE_LABELS = { overdue: 'Overdue', today: 'Today', week: 'This week', later: 'Later', none: 'No date' };
const GROUP_LABELS = { urgent: 'Urgent', ...DUE_LABELS, done: 'Done' };

/** The list lays out every row that it is given, so it gets more only as it is scrolled. */
export const ROWS_PER_PAGE = 200;

// These are the hot loops of every filter and keystroke. Without a JIT, each call or iterator in them costs milliseconds.

/**
 * The places in the index that a search and a region leave, in order, or null with neither. Each site and title is
 * tested only once a word, and each word only where those before it were found.
 */
const placesLeftBy = (index, { search, regionId }) => {
  const words = wordsOf(search).sort((a, b) => b.length - a.length);
  if (!words.length && !regionId) return null;
  index.prepare();
  const { titles, sites, knownTitles, knownSites } = index;
  let places = null;
  const demand = (ofSite, ofTitle) => {
    const [sitePasses, titlePasses] = [knownSites.facts.map(ofSite), ofTitle && knownTitles.facts.map(ofTitle)];
    const [before, left] = [places, []];
    for (let step = 0, count = 0, { length } = before ?? sites; step < length; step += 1) {
      const at = before ? before[step] : step;
      if (sitePasses[sites[at]] || (titlePasses && titlePasses[titles[at]])) left[count++] = at;
    }
    places = left;
  };
  if (regionId) {
    const region = numberFor(regionId);
    demand(({ regionNumber }) => regionNumber === region);
  }
  for (const word of words) {
    demand(
      ({ text }) => text.includes(word),
      (title) => title.includes(word),
    );
  }
  return places;
};

/** How many of the ordered `places` come before `place`. */
const countBelow = (places, place) => {
  let [low, high] = [0, places.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (places[middle] < place) low = middle + 1;
    else high = middle;
  }
  return low;
};

const tasksBetween = ({ tasks }, from, to, { assigneeId, status }, places) => {
  if (!assigneeId && !status && !places) return tasks.slice(from, to);
  const assignee = assigneeId === NONE ? null : assigneeId;
  const [start, end] = places ? [countBelow(places, from), countBelow(places, to)] : [from, to];
  const found = [];
  let count = 0;
  for (let step = start; step < end; step += 1) {
    const task = tasks[places ? places[step] : step];
    if (assigneeId && task.assigneeId !== assignee) continue;
    if (status && task.status !== status) continue;
    found[count++] = task;
  }
  return found;
};

/** The open tasks that pass a `search` and a `regionId` as they would in `groupTasks`, in list order. */
export const openTasksMatching = (index, filters) =>
  tasksBetween(index, 0, index.countBefore(COMPLETED), NO_FILTERS, placesLeftBy(index, { ...NO_FILTERS, ...filters }));

export const siteIdsOf = (index, tasks) => {
  const { numbers, known } = index.bySite(tasks);
  const isUsed = new Uint8Array(known.values.length);
  for (let at = 0, { length } = numbers; at < length; at += 1) isUsed[numbers[at]] = 1;
  return new Set(known.values.filter((id, number) => isUsed[number]));
};

/** Those of the tasks that nobody has, or one of these people. */
export const tasksOpenTo = (index, tasks, userIds) => {
  const { numbers, known } = index.byAssignee(tasks);
  const isWanted = known.values.map((id) => !id || userIds.includes(id));
  return tasks.filter((task, at) => isWanted[numbers[at]]);
};

const FEW_IDS = 200;

/** Those of the tasks that have these ids. A few are found by identity, which is quicker than reading every task's id. */
export const tasksWithIds = (tasks, ids, records) => {
  const places = ids.size <= FEW_IDS && Array.from(ids, (id) => tasks.indexOf(records.get('tasks', id)));
  if (!places || places.includes(-1)) return tasks.filter(({ id }) => ids.has(id));
  return places.sort((a, b) => a - b).map((at) => tasks[at]);
};

const dueGroupOf = ({ dueAt }, ends) =>
  dueAt ? (Object.keys(ends).find((group) => dueAt < ends[group]) ?? 'later') : 'none';

/**
 * The tasks that pass every filter, in the list's groups: the urgent, the rest by due date, then the latest completed.
 * Each word of the search must be in the title, or the site's name or code. `ends` is from `dueEnds`.
 */
export const groupTasks = (index, filters, ends) => {
  const { due } = filters;
  const rankAfter = { urgent: NOT_URGENT, ...ends, later: UNDATED, none: COMPLETED };
  const isWanted = (group) => !due || group === due || (due === 'week' && group === 'today');
  const places = placesLeftBy(index, filters);
  const groups = {};
  let from = 0;
  for (const group of Object.keys(GROUP_LABELS)) {
    const to = group === 'done' ? index.tasks.length : index.countBefore(rankAfter[group]);
    groups[group] = group === 'urgent' || isWanted(group) ? tasksBetween(index, from, to, filters, places) : [];
    from = to;
  }
  groups.urgent = groups.urgent.filter((task) => isWanted(dueGroupOf(task, ends)));
  groups.done.reverse();
  return groups;
};

/** How many listed tasks are 'overdue', or due 'today', the urgent among them. */
export const countDue = (groups, due, ends) =>
  groups[due].length + groups.urgent.filter((task) => dueGroupOf(task, ends) === due).length;

export const isUrgent = (task) => Boolean(task.urgent) && isOpen(task);

/** Whether the colleague who has an urgent task has opened it, until they start it. Otherwise null. */
export const seenWords = ({ urgent, status, assigneeId, openedAt }, myId, now, zone) => {
  if (!urgent || status !== 'pending' || !assigneeId || assigneeId === myId) return null;
  return openedAt ? `Seen ${formatNear(openedAt, now, zone).replace('Today ', '')}` : 'Not seen';
};

const openGroupsOf = (groups) => ['urgent', ...Object.keys(DUE_LABELS)].map((group) => groups[group]);

export const openTasksIn = (groups) => [].concat(...openGroupsOf(groups));

export const countOpen = (groups) => openGroupsOf(groups).reduce((total, { length }) => total + length, 0);

/** The list's first `limit` rows: each group that has tasks, after its heading. */
export const rowsOf = (groups, limit) => {
  let rows = [];
  for (const [id, tasks] of Object.entries(groups)) {
    if (!tasks.length || rows.length >= limit) continue;
    rows = rows.concat({ id, heading: GROUP_LABELS[id], count: tasks.length }, tasks.slice(0, limit - rows.length - 1));
  }
  return rows;
};

export const countOverdue = (records, userId, now) =>
  records.where('tasks', 'assigneeId', userId).filter((task) => isOverdue(task, now)).length;

/** Whether someone else gave this person the task in the last day, and it has not been started since. */
export const isNewFor = (userId, task, now) =>
  task.assigneeId === userId &&
  task.assignedBy !== userId &&
  task.status === 'pending' &&
  !(task.startedAt > task.assignedAt) &&
  Date.parse(now) - Date.parse(task.assignedAt) < DAY_MS;

export const NO_WORK = { pending: 0, active: 0, overdue: 0, today: 0 };

/** Counts of open tasks for each assignee, and for `NONE`. Visiting them in list order instead would be slower. */
export const workloadOf = (tasks, ends) => {
  const loads = new Map();
  // Read once: a bundle reaches an import through two getters, which would be a quarter of this loop.
  const isCounted = isOpen;
  for (let at = 0, { length } = tasks; at < length; at += 1) {
    const task = tasks[at];
    if (!isCounted(task)) continue;
    const key = task.assigneeId ?? NONE;
    const load = loads.get(key) ?? loads.set(key, { ...NO_WORK }).get(key);
    if (task.status === 'active') load.active += 1;
    else load.pending += 1;
    if (task.dueAt !== null && task.dueAt < ends.today) load[task.dueAt < ends.overdue ? 'overdue' : 'today'] += 1;
  }
  return loads;
};

/** Each title in use, latest first, as `{text, key, latest, openAt}`, with its latest task and where it is open. */
export const titlesOf = (tasks) => {
  const titles = new Map();
  for (let at = 0, { length } = tasks; at < length; at += 1) {
    const task = tasks[at];
    if (task.deleted) continue;
    let used = titles.get(task.title);
    if (!used) {
      used = { text: fold(task.title), key: titleKeyOf(task.title), latest: task, openAt: [] };
      titles.set(task.title, used);
    }
    if (task.createdAt > used.latest.createdAt) used.latest = task;
    if (isOpen(task)) used.openAt.push(task.locationId);
  }
  return [...titles.values()].sort((a, b) => (a.latest.createdAt < b.latest.createdAt ? 1 : -1));
};

/** The sites that already have an open task with this title, as the server judges it. */
export const sitesWithOpenTask = (titles, title) => {
  const wanted = titleKeyOf(title);
  return new Set(titles.filter(({ key }) => key === wanted).flatMap(({ openAt }) => openAt));
};
