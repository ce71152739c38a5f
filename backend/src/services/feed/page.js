import { KINDS, perKind } from '@field-service/rules';
import { isGone } from '../../database/stored-form.js';
import { recordView } from '../reads/views.js';

/** Reads a record as its stored JSON alone, or whole where it has none. */
export const AS_JSON = { _id: 0, found: { $ifNull: ['$json', '$$ROOT'] } };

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

  /** Keeps only the later copy of a record that was added twice. */
  dropRepeats() {
    for (const kind of KINDS) {
      this.changes[kind] = [...new Map(this.changes[kind].map((text) => [JSON.parse(text).id, text])).values()];
      this.removed[kind] = [...new Set(this.removed[kind])];
    }
  }

  addNotices(notices) {
    notices.forEach(({ payload }) => this.notices.push(payload));
    this.size += notices.length;
  }

  /** The answer's body, with `fields` beside the records. */
  toText(fields) {
    const changes = KINDS.map((kind) => `"${kind}":[${this.changes[kind].join()}]`);
    const rest = JSON.stringify({ removed: this.removed, ...fields });
    return `{"changes":{${changes.join()}},${rest.slice('{'.length)}`;
  }
}
