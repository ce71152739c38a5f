import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { nowInstant } from '@field-service/rules';
import { pngOf } from '../../backend/test/fixtures/images.js';
import { clientOf, newAdmin, newMember } from '../../backend/test/support/client.js';

const PHONES = 8;
const JOBS_PER_BATCH = 3;
const RETRY_MS = 250;
const KINDS = ['tasks', 'notes', 'visits', 'history', 'answers', 'photos', 'defects'];
const TRACES = ['tasks', 'started', 'notes', 'visits', 'answers', 'photos', 'defects'];
const CHECKS = [{ id: 'fence', label: 'Fence intact', kind: 'pass_fail' }];

// Large enough to be stored in two pieces, so that a kill can fall between them.
const fileOf = (id) => pngOf(id, 740);

const item = (op, payload) => ({ id: randomUUID(), op, payload, createdAt: nowInstant() });

// Each record of a job carries the task's id, so that it can be counted afterwards.
const job = (id, locationId, templateId) => [
  item('task.create', { id, locationId, templateId }),
  item('task.status', { id, from: 'pending', status: 'active' }),
  item('note.create', { id: randomUUID(), taskId: id, text: 'On site' }),
  item('visit.create', { id: randomUUID(), taskId: id, locationId, outcome: 'done' }),
  item('answer.set', { id: randomUUID(), taskId: id, checkId: 'fence', value: 'pass' }),
  item('photo.create', { id, taskId: id }),
  item('defect.create', { id, locationId, text: 'Fence cut' }),
];

/** Phones that send outbox batches until each is acknowledged, and one that follows the change feed. */
export class Crew {
  /** Requests go to any of `urls`, as through a load balancer. */
  static async gather(urls) {
    const admin = await newAdmin(urls[0]);
    const site = (await admin.post('/locations', { name: 'Substation', lat: 52, lng: -1 })).body;
    const phones = await Promise.all(Array.from({ length: PHONES }, () => newMember(admin, 'editor')));
    const template = (await admin.post('/templates', { title: 'Inspect', checks: CHECKS })).body;
    return Object.assign(new Crew(), { urls, admin, site, template, phones });
  }

  /** Asks until the answer is a success. A lost connection and 503 are expected, and anything else is tallied as wrong. */
  async insist(token, ask, tally) {
    for (;;) {
      const url = this.urls[Math.floor(Math.random() * this.urls.length)];
      const { status, body } = await ask(clientOf(url, token)).catch(() => ({}));
      if (status < 300) return body;
      tally[status === undefined ? 'dropped' : status === 503 ? 'unavailable' : 'wrong'] += 1;
      await sleep(RETRY_MS * (0.5 + Math.random()));
    }
  }

  async send({ token }, tally) {
    const taskIds = Array.from({ length: JOBS_PER_BATCH }, () => randomUUID());
    const items = taskIds.flatMap((id) => job(id, this.site.id, this.template.id));
    const post = (client) => {
      const startedAt = Date.now();
      return client.post('/sync', { sentAt: nowInstant(), items }).finally(() => {
        tally.slowestMs = Math.max(tally.slowestMs, Date.now() - startedAt);
      });
    };
    const { results } = await this.insist(token, post, tally);
    // An operation that ran a second time would be refused: its id is taken, or its task already active.
    tally.doubled += results.filter(({ status }) => status !== 'applied').length;
    tally.acknowledged += items.length;
    tally.taskIds.push(...taskIds);

    const [photoId] = taskIds;
    await this.insist(token, (client) => client.put(`/photos/${photoId}/file`, fileOf(photoId)), tally);
    tally.photoIds.push(photoId);
  }

  /** How many acknowledged files do not come back byte for byte, or are not marked as uploaded in `records`. */
  async countSpoiledFiles(records, tally) {
    let spoiled = 0;
    for (const id of tally.photoIds) {
      const read = () => this.insist(this.admin.token, (client) => client.get(`/photos/${id}/file`), tally);
      if (!records.get(`photos ${id}`)?.uploadedAt || !(await read()).equals(fileOf(id))) spoiled += 1;
    }
    return spoiled;
  }

  /** Pulls into `copy` for as long as `keepsWaiting()`, and then until there is no more. */
  async pull(copy, tally, keepsWaiting = () => false) {
    for (let isLast = false; !isLast;) {
      const wait = keepsWaiting() ? 1 : 0;
      const get = (client) => client.get(`/sync?wait=${wait}&cursor=${copy.cursor ?? ''}`);
      const { changes, cursor, more } = await this.insist(this.admin.token, get, tally);
      for (const kind of KINDS)
        for (const record of changes[kind]) copy.records.set(`${kind} ${record.id}`, { ...record, kind });
      copy.cursor = cursor;
      isLast = !wait && !more;
    }
    return copy;
  }

  /**
   * Writes for `steadyMs`, calls `strike`, and writes on until every phone has been served again and `steadyMs` more
   * have passed. Then compares what was acknowledged with what the server, and the following phone, hold.
   */
  async workThrough(strike, steadyMs) {
    const counts = { acknowledged: 0, lost: 0, doubled: 0, dropped: 0, unavailable: 0, wrong: 0, slowestMs: 0 };
    const tally = { ...counts, taskIds: [], photoIds: [] };
    const follower = await this.pull({ records: new Map() }, tally);
    let [struckAt, isWriting, isFollowing] = [Infinity, true, true];
    const waiting = new Set(this.phones);
    const writing = this.phones.map(async (phone) => {
      while (isWriting) {
        await this.send(phone, tally);
        // The first batch after the strike may have been answered just before it.
        if (Date.now() > struckAt + RETRY_MS) waiting.delete(phone);
      }
    });
    const following = this.pull(follower, tally, () => isFollowing);

    await sleep(steadyMs);
    struckAt = Date.now();
    await strike(async () => {
      while (waiting.size) await sleep(20);
      tally.outageMs = Date.now() - struckAt;
    });
    await sleep(steadyMs);
    isWriting = false;
    await Promise.all(writing);
    isFollowing = false;
    await following;

    const { records } = await this.pull({ records: new Map() }, tally);
    const held = new Map();
    for (const { kind, id, taskId = id, action } of records.values()) {
      const key = `${taskId} ${kind === 'history' ? action : kind}`;
      held.set(key, (held.get(key) ?? 0) + 1);
    }
    for (const id of tally.taskIds) {
      for (const trace of TRACES) {
        const copies = held.get(`${id} ${trace}`) ?? 0;
        tally.lost += copies === 0;
        tally.doubled += copies > 1;
      }
    }
    tally.spoiled = await this.countSpoiledFiles(records, tally);
    tally.unseen = [...records.keys()].filter((id) => !follower.records.has(id)).length;
    return tally;
  }
}
