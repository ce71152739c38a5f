import { foldForSearch } from '@field-service/rules';
import { NONE } from '../filters';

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

// The order of the ranks, reached without making one at each comparison.
const sorted = (tasks) => {
  const [urgent, dated, undated, completed] = [[], [], [], []];
  tasks.forEach((task) => {
    if (task.deleted) return;
    if (task.status === 'completed') completed.push(task);
    else if (task.urgent) urgent.push(task);
    else (task.dueAt ? dated : undated).push(task);
  });
  urgent.sort((a, b) => (rankOf(a) < rankOf(b) ? -1 : +(rankOf(a) !== rankOf(b))));
  dated.sort((a, b) => (a.dueAt < b.dueAt ? -1 : +(a.dueAt !== b.dueAt)));
  completed.sort((a, b) => (a.completedAt < b.completedAt ? -1 : +(a.completedAt !== b.completedAt)));
  return urgent.concat(dated, undated, completed);
};

const factsOf = ({ name = '', code, regionId } = {}) => ({
  text: foldForSearch(`${name} ${code ?? ''}`),
  regionId: regionId ?? NONE,
});

/**
 * A record set's `tasks` in list order. At the same places, as far as `prepare` has come, `titles` holds each one's
 * folded title and `sites` its site's `{text, regionId}`, so that a filter looks nothing up.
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
    for (const task of this.tasks.slice(this.sites.length, this.sites.length + count)) {
      this.titles.push(this.titleOf(task.title));
      this.sites.push(this.siteOf(task.locationId));
    }
    return this.sites.length < this.tasks.length;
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
