import { authorise } from '@field-service/rules';
import { storedFormOf } from '../../database/stored-form.js';
import { RECORDS } from '../../models/records.model.js';

/** An import that changes more sites than this keeps its history entries on the server, where screens fetch them. */
export const MOST_ENTRIES_SENT = 100;

/**
 * Changes sites in one transaction by the usual operations. What no device is sent is no operation, and is stored beside
 * them: each site's memory of its imports, and the history of a large import.
 */
class SiteWriter {
  constructor(tx, actor, { action, sendsHistory }) {
    Object.assign(this, { tx, actor, action, sendsHistory, unsentEntries: [], memories: [] });
  }

  /** Runs an operation on a site, which then remembers `memoryOf(site)`. Returns its refusal, if any. */
  perform(op, payload, memoryOf, actor = this.actor) {
    const { tx, action } = this;
    const { changes, record, refusal } = tx.decide(actor, { op, payload });
    if (refusal) return refusal;
    const edit = changes.find((change) => change.kind === 'history' && change.record.locationId === record.id);
    const entry = edit && { ...edit.record, ...(edit.record.action === 'edited' && { action }) };
    const remembering = Object.assign({}, record, { imported: JSON.stringify(memoryOf(record)) });
    tx.apply(changes.filter((change) => change !== edit && change.record !== record));
    tx.apply([{ kind: 'locations', record: remembering }]);
    if (entry && this.sendsHistory) tx.apply([{ kind: 'history', record: entry }]);
    else if (entry) this.unsentEntries.push(entry);
    return null;
  }

  /** Changes only a site's memory. That never leaves the server, so devices are not sent the site again. */
  remember({ workspaceId, id }, memory) {
    this.memories.push({ filter: { workspaceId, id }, update: { $set: { imported: JSON.stringify(memory) } } });
  }

  finish() {
    const { tx } = this;
    for (const memory of this.memories) tx.write(RECORDS.locations, 'updateOne', memory);
    for (const entry of this.unsentEntries) {
      // The feed carries only records numbered from 1.
      const document = { ...storedFormOf('history', entry, (kind, id) => tx.get(kind, id)), seq: 0 };
      tx.write(RECORDS.history, 'insertOne', { document });
    }
  }
}

/**
 * Runs `work(item, writer)` for each of `items`, which name their sites by `id`, and returns the results. Edits enter
 * history as `action`.
 */
export const writeSites = async (tx, { userId }, { items, ...history }, work) => {
  for (const kind of ['members', 'regions', 'siteFields']) tx.want(kind);
  for (const { id } of items) tx.want('locations', 'id', id);
  await tx.loadWanted();
  let writer;
  const results = await tx.runRules(() => {
    const actor = tx.actor(userId);
    authorise(actor, 'location.import');
    writer = new SiteWriter(tx, actor, history);
    return items.map((item) => work(item, writer));
  });
  writer.finish();
  return results;
};
