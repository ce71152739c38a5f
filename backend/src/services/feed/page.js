import { inColumnBatches, KINDS, perKind } from '@field-service/rules';
import { columnsInJson, recordsInJson } from '../../database/record-json.js';
import { isGone } from '../../database/stored-form.js';
import { recordView } from '../reads/views.js';

/** Reads a record as its stored JSON alone, or whole where it has none. */
export const AS_JSON = { _id: 0, found: { $ifNull: ['$json', '$$ROOT'] } };

const FEWEST_IN_COLUMNS = 100;
const columnTexts = new WeakMap();

const columnTextOf = (kind, list) => {
  if (!columnTexts.has(list)) {
    const batches = inColumnBatches(list).map((batch) => JSON.stringify(columnsInJson(kind, batch)));
    columnTexts.set(list, `[${batches.join()}]`);
  }
  return columnTexts.get(list);
};

/** The records of one answer to a member, kept as JSON text. */
export class Page {
  constructor(actor) {
    Object.assign(this, { actor, changes: perKind(() => []), removed: perKind(() => []), notices: [], size: 0 });
  }

  /** Adds a stored record, or its JSON. */
  add(kind, record) {
    const isText = typeof record === 'string';
    if (!isText && isGone(kind, record)) return this.addRemoval(kind, record.id);
    this.changes[kind].push(isText ? record : (record.json ?? JSON.stringify(recordView(this.actor, kind, record))));
    this.size += 1;
  }

  addRemoval(kind, id) {
    this.removed[kind].push(id);
    this.size += 1;
  }

  recordsOf(kind) {
    return recordsInJson(kind, this.changes[kind]);
  }

  /** Keeps only the later copy of a record that was added twice. */
  dropRepeats() {
    for (const kind of KINDS) {
      const byId = new Map(this.recordsOf(kind).map(({ id }, place) => [id, this.changes[kind][place]]));
      this.changes[kind] = [...byId.values()];
      this.removed[kind] = [...new Set(this.removed[kind])];
    }
  }

  addNotices(notices) {
    notices.forEach(({ payload }) => this.notices.push(payload));
    this.size += notices.length;
  }

  /** The long lists as columns, each as `[kind, text]`. They are made once, so add no record afterwards. */
  toColumns() {
    const long = KINDS.filter((kind) => this.changes[kind].length >= FEWEST_IN_COLUMNS);
    return long.map((kind) => [kind, columnTextOf(kind, this.changes[kind])]);
  }

  /** The answer's body, with `fields` beside the records. With `inColumns`, the long lists go in its `columns`. */
  toText(fields, inColumns) {
    const columns = new Map(inColumns ? this.toColumns() : []);
    const changes = perKind((kind) => (columns.has(kind) || !this.changes[kind].length ? [] : this.recordsOf(kind)));
    const rest = JSON.stringify({ changes, removed: this.removed, ...fields });
    if (!columns.size) return rest;
    const columnsText = Array.from(columns, ([kind, text]) => `"${kind}":${text}`).join();
    return `{"columns":{${columnsText}},${rest.slice('{'.length)}`;
  }
}
