import { foldForSearch } from '@field-service/rules';
import { NONE, numberFor } from '../filters';
import { Numbering } from '../lists';

// A rank is text that sorts tasks: urgent ones, other open ones, each by due instant with the undated last, then the
// completed. Start and Pause leave it alone, so they do not move a row from under the thumb.
export const UNDATED = 'A';
export const COMPLETED = 'B';
const URGENT = '#';
/** After every urgent rank, and before every instant. */
export const NOT_URGENT = '$';
const rankOf = ({ status, completedAt, urgent, dueAt }) => {
  if (status === 'completed') return COMPLETED + completedAt;
  return urgent ? URGENT + (dueAt ?? UNDATED) : (dueAt ?? UNDATED);
};

// Past this many changes, sorting afresh is quicker than moving each task.
const MAX_MOVES = 500;

const isListed = (task) => Boolean(task) && !task.deleted;

// The ranks are sorted as plain text, and the loops are plain, which spares a phone a call for each task and comparison.
const sorted = (tasks) => {
  const byRank = new Map();
  for (let at = 0, { length } = tasks; at < length; at += 1) {
    const task = tasks[at];
    if (task.deleted) continue;
    const rank = rankOf(task);
    const tied = byRank.get(rank);
    if (tied) tied[tied.length] = task;
    else byRank.set(rank, [task]);
  }
  const inOrder = [];
  let count = 0;
  for (const rank of [...byRank.keys()].sort()) {
    const tied = byRank.get(rank);
    for (let at = 0, { length } = tied; at < length; at += 1) inOrder[count++] = tied[at];
  }
  return inOrder;
};

const factsOf = ({ name = '', code, regionId } = {}) => ({
  text: foldForSearch(`${name} ${code ?? ''}`),
  regionNumber: numberFor(regionId ?? NONE),
});

/**
 * A record set's `tasks` in list order. At the same places, as far as they are prepared, `titles`, `sites` and
 * `assignees` hold numbers from the three numberings. Reading those is many times quicker than visiting each task.
 */
export class TaskIndex {
  constructor(records, tasks = records.all('tasks')) {
    this.records = records;
    this.knownTitles = new Numbering(foldForSearch);
    this.knownSites = new Numbering((id) => factsOf(records.get('locations', id)));
    this.knownAssignees = new Numbering();
    this.build(tasks);
  }

  build(tasks) {
    this.tasks = sorted(tasks);
    this.titles = [];
    this.sites = [];
    this.assignees = [];
    /** For each task changed since `catchUp`, the version that the index holds. */
    this.outdated = new Map();
  }

  /** Numbers the titles and sites of up to `count` more tasks, for a search. Returns whether any are left. */
  prepare(count = Infinity) {
    const { tasks, titles, sites, knownTitles, knownSites } = this;
    for (let at = sites.length, end = Math.min(at + count, tasks.length); at < end; at += 1) {
      const { title, locationId } = tasks[at];
      titles[at] = knownTitles.numberOf(title);
      sites[at] = knownSites.numberOf(locationId);
    }
    return sites.length < tasks.length;
  }

  /** The same for their assignees, which a search need not wait for. */
  prepareAssignees(count) {
    const { tasks, assignees, knownAssignees } = this;
    for (let at = assignees.length, end = Math.min(at + count, tasks.length); at < end; at += 1) {
      assignees[at] = knownAssignees.numberOf(tasks[at].assigneeId);
    }
    return assignees.length < tasks.length;
  }

  /**
   * The `numbers` that the `known` numbering gives to the `field` of some tasks. While those come in list order, the
   * numbers are read from the `column` and no task is visited.
   */
  numbered(some, field, known, column) {
    const [{ tasks }, { length }, prepared] = [this, some, column.length];
    const numbers = new Int32Array(length);
    for (let place = 0, at = 0; place < length; place += 1) {
      const task = some[place];
      while (at < prepared && tasks[at] !== task) at += 1;
      numbers[place] = at < prepared ? column[at] : known.numberOf(task[field]);
    }
    return { numbers, known };
  }

  bySite(some) {
    return this.numbered(some, 'locationId', this.knownSites, this.sites);
  }

  byAssignee(some) {
    return this.numbered(some, 'assigneeId', this.knownAssignees, this.assignees);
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
    const { numbers, facts } = this.knownSites;
    if (kind === 'locations' && numbers.has(id)) Object.assign(facts[numbers.get(id)], factsOf(record));
  }

  move(before, task) {
    const from = isListed(before) ? this.tasks.indexOf(before, this.countBefore(rankOf(before))) : -1;
    if (from >= 0) [this.tasks, this.titles, this.sites, this.assignees].forEach((column) => column.splice(from, 1));
    if (!isListed(task)) return;
    // With a character added, a rank comes after all its ties.
    const to = from >= 0 && rankOf(before) === rankOf(task) ? from : this.countBefore(`${rankOf(task)}!`);
    this.tasks.splice(to, 0, task);
    if (to <= this.assignees.length) this.assignees.splice(to, 0, this.knownAssignees.numberOf(task.assigneeId));
    if (to > this.sites.length) return;
    this.titles.splice(to, 0, this.knownTitles.numberOf(task.title));
    this.sites.splice(to, 0, this.knownSites.numberOf(task.locationId));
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
