import assert from 'node:assert/strict';
import { test } from 'node:test';
import { can, decide, HOUR_MS, KINDS, MINUTE_MS, RecordSet, toInstant } from '@field-service/rules';
import fc from 'fast-check';
import { statusAtEndOf } from '../../rules/test/support/timeline.js';
import { createWorld, minute } from '../../rules/test/support/world.js';
import { withServerTimes } from '../src/services/sync/device-times.js';

// Five devices work on one task, with the real rules and dating but no database, so that many orders can be tried.

const OWNERS = ['admin', 'editor', 'editor', 'viewer', 'other'];
const NEXT = { pending: 'active', active: 'completed', completed: 'active' };

const WORK = {
  advance: ({ status }) => ['task.status', { id: 'task', from: status, status: NEXT[status] }],
  pause: () => ['task.status', { id: 'task', from: 'active', status: 'pending' }],
  handOver: (task, id, choice) => ['task.update', { id: 'task', assigneeId: OWNERS[choice] ?? null }],
  remove: () => ['task.delete', { id: 'task' }],
  restore: () => ['task.restore', { id: 'task' }],
  note: (task, id) => ['note.create', { id, taskId: 'task', text: id }],
};

const createCrew = () => {
  const world = createWorld();
  const clock = { time: Date.parse(minute(10)), serverError: 0 };
  const serverTime = () => clock.time + clock.serverError;
  let ids = 0;
  const newId = () => `device-${(ids += 1)}`;

  const sync = (device, uploadMs = 0) => {
    const batch = { sentAt: toInstant(clock.time + device.error), clockErrorMs: 0, items: device.outbox.splice(0) };
    clock.time += uploadMs;
    for (const { op, payload, at, seenAt, base } of withServerTimes(batch, serverTime())) {
      const { refusal } = world.act(device.owner, op, payload, { at, seenAt, base, now: toInstant(serverTime()) });
      if (op === 'note.create') assert.equal(refusal, undefined, 'a note was refused');
    }
    Object.assign(device, { records: new RecordSet(), seenAt: toInstant(serverTime()) });
    for (const kind of KINDS) world.records.all(kind).forEach((record) => device.records.set(kind, record.id, record));
  };

  const work = (device, name, choice) => {
    const { records, seenAt } = device;
    const [actor, task] = [records.get('members', device.owner), records.get('tasks', 'task')];
    if (!can(actor, 'task.see', task) || task.deleted !== (name === 'restore')) return;
    const [op, payload] = WORK[name](task, newId(), choice);
    const createdAt = toInstant(clock.time + device.error);
    const at = seenAt > createdAt ? seenAt : createdAt;
    const shown = decide({ op, payload, at, seenAt }, { actor, records, now: at, newId, isPreview: true });
    if (shown.refusal) return;
    records.apply(shown.changes);
    device.outbox.push({ op, payload, createdAt, seenAt, base: { assigneeId: task.assigneeId, status: task.status } });
  };

  const devices = OWNERS.map((owner) => ({ owner, outbox: [], error: 0 }));
  devices.forEach((device) => sync(device));
  const EVENTS = {
    sync: (device) => sync(device),
    slowUpload: (device) => sync(device, 40_000),
    stepDeviceClock: (device, choice) => (device.error = (choice - 2) * HOUR_MS),
    stepServerClock: () => (clock.serverError = clock.serverError ? 0 : 3 * HOUR_MS),
  };
  const play = ([name, place, choice]) => {
    clock.time += MINUTE_MS;
    if (EVENTS[name]) EVENTS[name](devices[place], choice);
    else work(devices[place], name, choice);
  };
  return { world, play };
};

const USUAL = ['advance', 'advance', 'advance', 'sync', 'sync', 'sync', 'slowUpload', ...Object.keys(WORK)];

for (const [clocks, events] of [
  ['right', []],
  ['stepped', ['stepDeviceClock', 'stepServerClock']],
]) {
  test(`with clocks ${clocks}, no note is lost, no task ends before it starts, and its timeline ends in its status`, () => {
    const step = fc.tuple(fc.constantFrom(...USUAL, ...events), fc.nat(4), fc.nat(5));
    const check = (steps) => {
      const { world, play } = createCrew();
      for (const one of [...steps, ...OWNERS.map((_, place) => ['sync', place])]) {
        play(one);
        const { status, createdAt, startedAt, completedAt } = world.task();
        assert.equal(statusAtEndOf(world.history()), status);
        if (status === 'active') assert.ok(createdAt <= startedAt);
        if (status === 'completed') assert.ok(createdAt <= startedAt && startedAt <= completedAt);
      }
    };
    fc.assert(fc.property(fc.array(step, { maxLength: 80, size: 'max' }), check), { seed: 20260302, numRuns: 300 });
  });
}
