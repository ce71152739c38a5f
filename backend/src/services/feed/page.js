import { KINDS } from '@field-service/rules';
import { isGone, recordView } from '../views.service.js';

const perKind = () => Object.fromEntries(KINDS.map((kind) => [kind, []]));

/** Reads a record as its stored JSON alone, or whole where it has none. */
export const AS_JSON = { _id: 0, found: { $ifNull: ['$json', '$$ROOT'] } };

/** The records of one answer to a member, kept as JSON text. */
export class Page {
  constructor(actor) {
    Object.assign(this, { actor, changes: perKind(), removed: perKind(), notices: [], size: 0 });
  }

  /** Adds a record, or its stored JSON. */
  add(kind, record) {
    this.size += 1;
    if (typeof record === 'string') this.changes[kind].push(record);
    else if (kind === 'notices') this.notices.push(record.payload);
    else if (kind === 'departures')
      KINDS.forEach((gone) => record.ids[gone]?.forEach((id) => this.removed[gone].push(id)));
    else if (isGone(kind, record)) this.removed[kind].push(record.id);
    else this.changes[kind].push(record.json ?? JSON.stringify(recordView(this.actor, kind, record)));
  }

  /** The answer's body, with `fields` beside the records. */
  toText(fields) {
    const changes = KINDS.map((kind) => `"${kind}":[${this.changes[kind].join()}]`);
    return `{"changes":{${changes.join()}},${JSON.stringify({ removed: this.removed, ...fields }).slice(1)}`;
  }
}
