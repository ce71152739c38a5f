import { LRUCache } from 'lru-cache';
import mongoose from 'mongoose';
import { Transaction } from './transaction.js';

// Most operations name a site, and sites seldom change. A key names their last numbered change, and the last locked
// transaction, which may have written to them in place. So it cannot go stale.
const sites = new LRUCache({ maxSize: 10_000_000, sizeCalculation: (site) => JSON.stringify(site).length });

/**
 * Reads records side by side, before the database's transaction begins. `workspace` is as this process left it, at the
 * database's time `writtenAt`.
 */
export class UnlockedTransaction extends Transaction {
  constructor({ workspace, writtenAt, lockedRevision }) {
    super(workspace);
    Object.assign(this, { writtenAt, lockedRevision });
  }

  // A primary that has just taken over may otherwise answer from before that write, which no revision would show.
  findSinceWritten(kind, query) {
    return mongoose.connection.getClient().withSession((session) => {
      session.advanceOperationTime(this.writtenAt);
      return super.find(kind, query, session);
    });
  }

  async findSites(ids) {
    const keyOf = (id) => `${this.lockedRevision} ${this.workspace.latest.locations} ${id}`;
    const held = ids.flatMap((id) => sites.get(keyOf(id)) ?? []);
    const missing = ids.filter((id) => !sites.has(keyOf(id)));
    const found = missing.length ? await this.findSinceWritten('locations', { id: { $in: missing } }) : [];
    found.forEach((site) => sites.set(keyOf(site.id), site));
    return [...held, ...found];
  }

  find(kind, query) {
    return kind === 'locations' && query.id?.$in ? this.findSites(query.id.$in) : this.findSinceWritten(kind, query);
  }
}
