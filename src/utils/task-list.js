import { fold, isOpen } from '@field-service/rules';

/** The filter value for "no assignee" and "no region". No id has this form. */
export const NONE = '(none)';

export const NO_FILTERS = { assigneeId: null, status: null, regionId: null, due: null, search: '' };

export const DUE_LABELS = { overdue: 'Overdue', today: 'Today', week: 'This week', later: 'Later', none: 'No date' };
const GROUP_LABELS = { ...DUE_LABELS, done: 'Done' };

// Many tasks share a title or a site, so each title and each site is searched once.
const searcher = (search, siteOf) => {
  const words = fold(search).split(/\s+/).filter(Boolean);
  if (!words.length) return null;
  const missingByTitle = new Map();
  const siteTexts = new Map();
  return (task) => {
    let missing = missingByTitle.get(task.title);
    if (!missing) {
      const title = fold(task.title);
      missing = words.filter((word) => !title.includes(word));
      missingByTitle.set(task.title, missing);
    }
    if (!missing.length) return true;
    let text = siteTexts.get(task.locationId);
    if (text === undefined) {
      const site = siteOf(task);
      text = site ? fold(`${site.name} ${site.code ?? ''}`) : '';
      siteTexts.set(task.locationId, text);
    }
    for (let index = 0; index < missing.length; index += 1) if (!text.includes(missing[index])) return false;
    return true;
  };
};

/** The tasks that pass every filter. Each word of the search must be in the title, or the site's name or code. */
export const filterTasks = (tasks, { assigneeId, status, regionId, due, search }, { siteOf, groupOf }) => {
  const matches = searcher(search, siteOf);
  const isDue = (group) => group === due || (due === 'week' && group === 'today');
  return tasks.filter(
    (task) =>
      (!status || task.status === status) &&
      (!assigneeId || (task.assigneeId ?? NONE) === assigneeId) &&
      (!due || isDue(groupOf(task))) &&
      (!regionId || (siteOf(task)?.regionId ?? NONE) === regionId) &&
      (!matches || matches(task)),
  );
};

/** Tasks by group, in the order given, except that the latest completion comes first. */
export const groupTasks = (tasks, groupOf) => {
  const groups = Object.fromEntries(Object.keys(GROUP_LABELS).map((group) => [group, []]));
  for (const task of tasks) groups[groupOf(task)].push(task);
  groups.done.sort((a, b) => (a.completedAt < b.completedAt) - (a.completedAt > b.completedAt));
  return groups;
};

/** The list's rows: each group that has tasks, after its heading. */
export const rowsOf = (groups) =>
  [].concat(
    ...Object.entries(groups).map(([id, tasks]) =>
      tasks.length ? [{ id, heading: GROUP_LABELS[id], count: tasks.length }].concat(tasks) : [],
    ),
  );

export const NO_WORK = { pending: 0, active: 0, overdue: 0, today: 0 };

/** Counts of open tasks for each assignee, and for `NONE`. */
export const workloadOf = (tasks, groupOf) => {
  const loads = new Map();
  for (const task of tasks.filter(isOpen)) {
    const key = task.assigneeId ?? NONE;
    if (!loads.has(key)) loads.set(key, { ...NO_WORK });
    const load = loads.get(key);
    const group = groupOf(task);
    load[task.status] += 1;
    if (group in load) load[group] += 1;
  }
  return loads;
};

/** The sites that already have an open task with this title. */
export const sitesWithOpenTask = (tasks, title) => {
  const wanted = fold(title.trim());
  return new Set(tasks.filter((task) => isOpen(task) && fold(task.title) === wanted).map((task) => task.locationId));
};

/** The latest task of each title, latest first. */
export const latestByTitle = (tasks) => {
  const latest = new Map();
  for (const task of tasks) if (!(latest.get(task.title)?.createdAt > task.createdAt)) latest.set(task.title, task);
  return [...latest.values()].sort((a, b) => (a.createdAt < b.createdAt) - (a.createdAt > b.createdAt));
};
