import { foldForSearch } from '@field-service/rules';
import { NONE, numberFor } from '../filters';

// A rank is text that sorts tasks: urgent ones, other open ones, each by due instant with the undated last, then the
// completed. Start and Pause leave it alone, so they do not move a row from under the thumb.
export const UNDATED = 'A';
export const COMPLETED = 'B';
const URGENT = '#';
/** After every urgent rank, and before every instant. */
export const NOT_URGENT = '$';
const rankOf = ({ status, completedAt, urgent, dueAt }) =>
  status === 'completed' ? COMPLETED + completedAt : (urgent ? URGENT : '') + (dueAt ?? UNDATED);

// Past this many changes, sorting afresh is quicker than moving each task.
const MAX_MOVES = 500;

const isListed = (task) => Boolean(task) && !task.deleted;

// The ranks are sorted as plain text, which spares a phone a call at each comparison.
const sorted = (tasks) => {
  const byRank = new Map();
  tasks.forEach((task) => {
    if (task.deleted) return;
    const rank = rankOf(task);
    const ties = byRank.get(rank);
    if (ties) ties.push(task);
    else byRank.set(rank, [task]);
  });
  const inOrder = [];
  const add = (task) => inOrder.push(task);
  [...byRank.keys()].sort().forEach((rank) => byRank.get(rank).forEach(add));
  return inOrder;
};

const factsOf = ({ name = '', code, regionId } = {}) => ({
  text: foldForSearch(`${name} ${code ?? ''}`),
  regionNumber: numberFor(regionId ?? NONE),
});

/**
 * A record set's `tasks` in list order. At the same places, as far as `prepare` has come, `titles` holds each one's
 * folded title and `sites` its site's `{text, regionNumber}`, so that a filter looks nothing up.
 */
export class TaskIndex {
  constructor(records, tasks = records.all('tasks')) {
    this.records = records;
    this.titleTexts = new Map();
    this.siteFacts = new Map();
    this.build(tasks);
  }

  build(tasks) {
    this.tasks = sorted(tasks);
    this.titles = [];
    this.sites = [];
    /** For each task changed since `catchUp`, the version that the index holds. */
    this.outdated = new Map();
  }

  titleOf(title) {
    return this.titleTexts.get(title) ?? this.titleTexts.set(title, foldForSearch(title)).get(title);
  }

  siteOf(id) {
    return this.siteFacts.get(id) ?? this.siteFacts.set(id, factsOf(this.records.get('locations', id))).get(id);
  }

  /** Fills in `titles` and `sites` for up to `count` more tasks. Returns whether any are left. */
  prepare(count = Infinity) {
    const { tasks, titles, sites } = this;
    for (let at = sites.length, end = Math.min(at + count, tasks.length); at < end; at += 1) {
      const { title, locationId } = tasks[at];
      titles[at] = this.titleOf(title);
      sites[at] = this.siteOf(locationId);
    }
    return sites.length < tasks.length;
  }

  /** How many tasks rank before `rank`. */
  countBefore(rank) {
    let [low, high] = [0, this.tasks.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (rankOf(this.tasks[middle]) < rank) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  note(kind, record, previous) {
    const id = (record ?? previous)?.id;
    if (kind === 'tasks' && !this.outdated.has(id)) this.outdated.set(id, previous);
    if (kind === 'locations' && this.siteFacts.has(id)) Object.assign(this.siteFacts.get(id), factsOf(record));
  }

  move(before, task) {
    const from = isListed(before) ? this.tasks.indexOf(before, this.countBefore(rankOf(before))) : -1;
    if (from >= 0) [this.tasks, this.titles, this.sites].forEach((column) => column.splice(from, 1));
    if (!isListed(task)) return;
    // With a character added, a rank comes after all its ties.
    const to = from >= 0 && rankOf(before) === rankOf(task) ? from : this.countBefore(`${rankOf(task)}!`);
    this.tasks.splice(to, 0, task);
    if (to > this.sites.length) return;
    this.titles.splice(to, 0, this.titleOf(task.title));
    this.sites.splice(to, 0, this.siteOf(task.locationId));
  }

  catchUp() {
    if (this.outdated.size > MAX_MOVES) this.build(this.records.all('tasks'));
    this.outdated.forEach((before, id) => this.move(before, this.records.get('tasks', id)));
    this.outdated.clear();
    return this;
  }
}

const indexes = new WeakMap();

/** A record set's index, up to date. It is built on first use, and after that only what changed is moved. */
export const taskIndexOf = (records) => {
  if (!indexes.has(records)) {
    const index = new TaskIndex(records);
    records.watch((...change) => index.note(...change));
    indexes.set(records, index);
  }
  return indexes.get(records).catchUp();
};
