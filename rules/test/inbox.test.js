import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decide, DEFAULT_WORKDAY, EXAMPLE_TILE_URL, inbox } from '../index.js';
import { createWorld, minute } from './support/world.js';

const entriesOf = (world, userId) => world.records.where('inbox', 'userId', userId);
const topicsOf = (world, userId) => entriesOf(world, userId).map(({ topic }) => topic);

/** Runs an editor's operations as the server runs one transaction. */
const together = ({ records }, op, payloads) => {
  let ids = 0;
  const context = { actor: records.get('members', 'editor'), records, now: minute(50), newId: () => `n${(ids += 1)}` };
  for (const payload of payloads) records.apply(decide({ op, payload, at: minute(50) }, context).changes);
};

test('an assignee hears of what others do to their work, and not of what they do themselves', () => {
  const world = createWorld();
  world.move('viewer', 'pending', 'active');
  for (const fields of [{ dueAt: minute(900) }, { title: 'Mend' }, { urgent: true }, { assigneeId: 'other' }]) {
    world.edit('editor', fields);
  }
  world.act('editor', 'task.delete', { id: 'task' });
  assert.deepEqual(topicsOf(world, 'viewer'), ['assigned', 'rescheduled', 'urgent', 'taken']);
  assert.deepEqual(topicsOf(world, 'other'), ['urgent', 'removed']);
  assert.deepEqual(topicsOf(world, 'editor'), []);
});

test('bulk work makes one entry for each person', () => {
  const world = createWorld();
  const task = (_, n) => ({ id: `t${n}`, title: 'Mow', locationId: 'site', assigneeId: n % 2 ? 'other' : 'admin' });
  together(world, 'task.create', Array.from({ length: 500 }, task));
  for (const userId of ['other', 'admin']) {
    const entries = entriesOf(world, userId).map(({ count, notices }) => [count, notices.length]);
    assert.deepEqual(entries, [[250, 10]]);
  }
});

test('a planned day is one entry, whether or not its tasks were the person’s already', () => {
  const world = createWorld();
  world.act('editor', 'task.create', { id: 'fault', title: 'Fault', locationId: 'site', urgent: true });
  const planned = (id, plannedOrder) => ({ id, assigneeId: 'viewer', plannedOn: '2026-03-03', plannedOrder });
  together(world, 'task.update', ['fault', 'task'].map(planned));
  assert.deepEqual(topicsOf(world, 'viewer'), ['assigned', 'planned']);
});

test('both people in a conflict are told, and one who is no longer an editor cannot read it', () => {
  const world = createWorld();
  const edit = (who, notes) => world.act(who, 'location.update', { id: 'site', notes }, { base: { notes: '' } });
  edit('editor', 'Asbestos in the switch room');
  edit('admin', 'Dog');
  assert.deepEqual([topicsOf(world, 'editor'), topicsOf(world, 'admin')], [['conflict'], ['conflict']]);
  const [entry] = entriesOf(world, 'editor');
  const values = { name: 'Pump', fields: ['notes'], keptBy: 'admin', lostBy: 'editor' };
  assert.deepEqual(inbox.viewOf(entry, { role: 'editor' }).notices, [{ kind: 'locations', id: 'site', values }]);
  assert.equal(inbox.viewOf(entry, { role: 'viewer' }).notices, undefined);
});

test('of two crossed edits of a working day the later stands part by part, whichever arrives first, and both are told', () => {
  const world = createWorld();
  const edit = (who, change, at) =>
    world.act(
      who,
      'member.workday',
      { id: 'viewer', ...DEFAULT_WORKDAY, ...change },
      { at, now: minute(30), base: { workday: DEFAULT_WORKDAY } },
    );
  edit('admin', { to: '18:00' }, minute(20));
  const { conflicts, changes, record } = edit('editor', { to: '15:00', baseLat: 52, baseLng: -1 }, minute(10));
  assert.deepEqual(record.workday, { ...DEFAULT_WORKDAY, to: '18:00', baseLat: 52, baseLng: -1 });
  assert.deepEqual(conflicts, [{ field: 'workdayEnd', kept: '18:00', lost: '15:00' }]);
  assert.deepEqual([topicsOf(world, 'editor'), topicsOf(world, 'admin')], [['conflict'], ['conflict']]);
  assert.ok(changes.every(({ kind }) => kind !== 'history'));
});

test('of two crossed edits of a map layer the later stands, and the other is told', () => {
  const world = createWorld();
  world.act('admin', 'mapLayer.create', { id: 'layer', name: 'Aerial', url: EXAMPLE_TILE_URL });
  const rename = (name, at) =>
    world.act('admin', 'mapLayer.update', { id: 'layer', name }, { at, now: minute(30), base: { name: 'Aerial' } });
  rename('Later', minute(20));
  assert.equal(rename('Earlier', minute(10)).record.name, 'Later');
  assert.deepEqual(topicsOf(world, 'admin'), ['conflict']);
});

test('only its owner marks an entry as read, and no caller can add one', () => {
  const world = createWorld();
  const [{ id }] = entriesOf(world, 'viewer');
  assert.equal(world.act('admin', 'inbox.read', { id }).refusal.code, 'not_found');
  assert.ok(world.act('viewer', 'inbox.read', { id }).record.readAt);
  assert.equal(world.act('admin', 'inbox.add', { id: 'x', userIds: ['viewer'] }).refusal.code, 'unknown_op');
});
