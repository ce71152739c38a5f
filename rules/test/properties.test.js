import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decide, isOpen, KINDS, OPERATIONS, TASK_STATUSES } from '../index.js';
import { createWorld, minute } from './support/world.js';

const check = (...property) => fc.assert(fc.property(...property), { seed: 20260302, numRuns: 300 });
const snapshot = (records) => JSON.stringify(KINDS.map((kind) => records.all(kind)));

const person = fc.constantFrom('admin', 'editor', 'viewer', 'other', 'gone');
const status = fc.constantFrom(...TASK_STATUSES);
const on = (id, op, fields) => fc.tuple(person, fc.constant(op), fc.record({ id: fc.constant(id), ...fields }));
const steps = fc.array(
  fc.oneof(
    { weight: 12, arbitrary: on('task', 'task.status', { status }) },
    { weight: 4, arbitrary: on('task', 'task.status', { status, from: status }) },
    { weight: 4, arbitrary: on('task', 'task.update', { assigneeId: fc.option(person) }) },
    { weight: 2, arbitrary: on('site', 'location.delete') },
    { weight: 1, arbitrary: on('site', 'location.restore') },
    { weight: 1, arbitrary: on('task', 'task.delete') },
  ),
  { maxLength: 60, size: 'max' },
);

test('no sequence of operations breaks a task, its site or its history', () => {
  check(steps, (all) => {
    const world = createWorld();
    for (const step of all) {
      const [before, history] = [world.task(), world.history()];
      const { refusal } = world.act(...step);
      const task = world.task();
      if (refusal) assert.equal(task, before);
      assert.equal(task.status === 'completed', task.completedAt !== null);
      assert.ok(!(before.status === 'pending' && task.status === 'completed'));
      assert.ok(!(isOpen(task) && world.records.get('locations', 'site').deleted));
      assert.notEqual(task.assigneeId, 'gone');
      if (['viewer', 'other'].includes(step[0]) && !refusal) assert.equal(before.assigneeId, step[0]);
      assert.deepEqual(world.history().slice(0, history.length), history);
    }
  });
});

test('deciding changes nothing, and rolling back undoes what was laid over', () => {
  check(steps, (all) => {
    const { records } = createWorld();
    const original = snapshot(records);
    all.forEach(([who, op, payload], index) => {
      const before = snapshot(records);
      const now = minute(10 + index);
      const { changes } = decide(
        { op, payload, at: now },
        { actor: records.get('members', who), records, now, newId: () => `h${index}` },
      );
      assert.equal(snapshot(records), before);
      records.apply(changes);
    });
    records.rollBack();
    assert.equal(snapshot(records), original);
  });
});

test('any payload gets a record or a refusal, never a crash', () => {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom('task', 'site', 'active'));
  const field = fc.constantFrom('id', 'title', 'name', 'status', 'dueAt', 'lat', 'locationId', 'taskId', 'stopIds');
  check(fc.constantFrom(...OPERATIONS.keys()), fc.oneof(value, fc.dictionary(field, value)), (op, payload) => {
    const { record, refusal } = createWorld().act('admin', op, payload);
    assert.ok(record ?? refusal.message);
  });
});

// Edits made offline from the same starting point, at different minutes, in any order of arrival.
const offlineEdits = (fields) =>
  fc.uniqueArray(fc.tuple(fc.integer({ min: 10, max: 99 }), fc.constantFrom('admin', 'editor'), fields), {
    selector: ([at]) => at,
    minLength: 1,
  });

test('the latest edit of each field stands, and every value that lost is in the history', () => {
  check(offlineEdits(fc.subarray(['title', 'description'], { minLength: 1 })), (edits) => {
    const world = createWorld();
    const base = world.task();
    for (const [at, who, fields] of edits) {
      const patch = Object.fromEntries(fields.map((field) => [field, `${field} ${at}`]));
      world.edit(who, patch, { at: minute(at), now: minute(100), base });
    }
    for (const field of ['title', 'description']) {
      const values = edits
        .filter(([, , fields]) => fields.includes(field))
        .map(([at]) => `${field} ${at}`)
        .sort();
      assert.equal(world.task()[field], values.pop() ?? base[field]);
      const lost = world
        .history()
        .filter((entry) => entry.field === field)
        .map((entry) => entry.lost);
      assert.deepEqual(lost.sort(), values);
    }
  });
});

test('latitude and longitude always come from the same edit', () => {
  check(
    offlineEdits(fc.record({ lat: fc.integer({ min: -40, max: 40 }), lng: fc.integer({ min: -180, max: 180 }) })),
    (edits) => {
      const world = createWorld();
      for (const [at, who, point] of edits)
        world.act(
          who,
          'location.update',
          { id: 'site', ...point },
          { at: minute(at), now: minute(100), base: { lat: 50, lng: 8 } },
        );
      const [, , latest] = edits.reduce((a, b) => (a[0] > b[0] ? a : b));
      const { lat, lng } = world.records.get('locations', 'site');
      assert.deepEqual([lat, lng], [latest.lat, latest.lng]);
    },
  );
});
