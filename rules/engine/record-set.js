import { DECLARATIONS, KINDS, perKind } from './kinds.js';

/** The value by which a record is looked up: that of a field, or of one of its kind's `keys`. */
export const keyOf = (kind, record, field) => {
  const computed = DECLARATIONS[kind].keys[field];
  return computed ? computed(record) : record[field];
};
const isLive = (record) => (record && !record.deleted ? 1 : 0);
const mapPerKind = () => perKind(() => new Map());

// An index's groups are plain lists, which are ten times quicker to fill. One that loses a record becomes a Map by id.
const addToIndex = (index, key, record) => {
  if (key === null || key === undefined) return;
  const group = index.get(key);
  if (!group) index.set(key, [record]);
  else if (Array.isArray(group)) group.push(record);
  else group.set(record.id, record);
};

const removeFromIndex = (index, key, id) => {
  const group = index.get(key);
  if (Array.isArray(group)) index.set(key, new Map(group.map((record) => [record.id, record])));
  index.get(key)?.delete(id);
};

/**
 * Records in memory, as operations read them. `set` stores what is known to be true; `apply` lays an
 * operation's changes over that, and `rollBack` takes all such changes off again. Records are never mutated.
 */
export class RecordSet {
  constructor() {
    /** Per kind: its records by id, or null while they are only in `lists`. */
    this.tables = mapPerKind();
    this.lists = {};
    this.indexes = mapPerKind();
    /** Per kind: for each id that `apply` changed, the record underneath (undefined for a new one). */
    this.originals = mapPerKind();
    this.liveLocations = 0;
    this.watchers = [];
  }

  /** Calls `watcher(kind, record, previous)` after each change from now on. Either record may be undefined. */
  watch(watcher) {
    this.watchers.push(watcher);
  }

  get(kind, id) {
    return (this.tables[kind] ?? this.buildTable(kind)).get(id);
  }

  all(kind) {
    return this.lists[kind]?.slice() ?? Array.from(this.tables[kind].values());
  }

  /** The records whose field has this value. A field's index is built on first use and kept current. */
  where(kind, field, value) {
    let index = this.indexes[kind].get(field);
    if (!index) {
      index = new Map();
      (this.tables[kind] ?? this.lists[kind]).forEach((record) =>
        addToIndex(index, keyOf(kind, record, field), record),
      );
      this.indexes[kind].set(field, index);
    }
    const group = index.get(value);
    return group ? Array.from(group.values()) : [];
  }

  /** Stores a record, or with `undefined` removes it. Returns the one it replaced. */
  set(kind, id, record) {
    const table = this.tables[kind] ?? this.buildTable(kind);
    const previous = table.get(id);
    if (record) table.set(id, record);
    else table.delete(id);
    if (kind === 'locations') this.liveLocations += isLive(record) - isLive(previous);
    if (this.isFollowed(kind)) this.tellFollowers(kind, id, record, previous);
    return previous;
  }

  /**
   * Stores many new records, as from a cache. They stay a plain list until one is wanted by its id, since the map needs
   * no such look-up, and building their table is a fifth of a cold start.
   */
  addAll(kind, list) {
    if (this.tables[kind]?.size || this.isFollowed(kind)) {
      list.forEach((record) => this.set(kind, record.id, record));
      return;
    }
    this.tables[kind] = null;
    (this.lists[kind] ??= []).push(...list);
    if (kind === 'locations') this.liveLocations += list.filter(isLive).length;
  }

  buildTable(kind) {
    const table = new Map();
    this.lists[kind].forEach((record) => table.set(record.id, record));
    this.lists[kind] = null;
    return (this.tables[kind] = table);
  }

  isFollowed(kind) {
    return this.watchers.length > 0 || this.indexes[kind].size > 0;
  }

  tellFollowers(kind, id, record, previous) {
    this.indexes[kind].forEach((index, field) => {
      if (previous) removeFromIndex(index, keyOf(kind, previous, field), id);
      if (record) addToIndex(index, keyOf(kind, record, field), record);
    });
    for (const watcher of this.watchers) watcher(kind, record, previous);
  }

  apply(changes) {
    for (const { kind, record } of changes) {
      const previous = this.set(kind, record.id, record);
      if (!this.originals[kind].has(record.id)) this.originals[kind].set(record.id, previous);
    }
  }

  rollBack() {
    for (const kind of KINDS) {
      this.originals[kind].forEach((record, id) => this.set(kind, id, record));
      this.originals[kind].clear();
    }
  }
}
