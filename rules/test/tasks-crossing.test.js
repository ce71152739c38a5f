import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTimeOrder } from '../index.js';
import { createWorld, minute } from './support/world.js';

/** Done at a minute on a device that last synced at minute 5, and sent at minute `sent`. */
const offline = (at, sent = 100) => ({
  at: minute(at),
  now: minute(sent),
  seenAt: minute(5),
  base: { assigneeId: 'viewer', status: 'pending' },
});
const online = (at) => ({ now: minute(at) });
const timelineOf = (world) =>
  world
    .history()
    .sort(inTimeOrder)
    .map(({ action }) => action);
const inboxOf = (world, userId) => world.records.where('inbox', 'userId', userId).map(({ topic }) => topic);
const assertTask = (world, expected) => assert.deepEqual(world.task(), { ...world.task(), ...expected });

const workOffline = (world, sent) =>
  [
    world.move('viewer', 'pending', 'active', offline(10, sent)),
    world.act('viewer', 'note.create', { id: 'note', taskId: 'task', text: 'Seal replaced' }, offline(20, sent)),
    world.move('viewer', 'active', 'completed', offline(30, sent)),
  ].map(({ refusal }) => refusal?.code ?? 'ok');

const DONE = { status: 'completed', assigneeId: 'viewer', startedAt: minute(10), completedAt: minute(30) };

for (const handedOverAt of [7, 15, 60]) {
  test(`work done offline counts for its doer after a hand-over at minute ${handedOverAt}`, () => {
    const world = createWorld();
    world.edit('editor', { assigneeId: 'other' }, online(handedOverAt));
    assert.deepEqual(workOffline(world), ['ok', 'ok', 'ok']);
    assertTask(world, DONE);
    assert.equal(timelineOf(world).at(-1), 'completion_counted');
    assert.deepEqual(inboxOf(world, 'other'), ['assigned', 'completion_counted']);
    assert.deepEqual(inboxOf(world, 'editor'), ['completion_counted']);
  });
}

test('work done offline counts after a removal, for 30 days', () => {
  const [world, late] = [createWorld(), createWorld()];
  for (const one of [world, late]) one.act('editor', 'task.delete', { id: 'task' }, online(60));
  assert.deepEqual(workOffline(world), ['ok', 'ok', 'ok']);
  assertTask(world, { ...DONE, deleted: false });
  assert.deepEqual(timelineOf(world), ['started', 'completed', 'removed', 'completion_counted']);
  assert.deepEqual(workOffline(late, 31 * 24 * 60), ['task_removed', 'task_removed', 'task_removed']);
});

test('an offline start alone does not make the new assignee’s task active', () => {
  const world = createWorld();
  world.edit('editor', { assigneeId: 'other' }, online(60));
  world.move('viewer', 'pending', 'active', offline(10));
  assertTask(world, { status: 'pending', assigneeId: 'other', startedAt: null });
});

test('once the new assignee has started, the completion is only shown, once, at its true time', () => {
  const world = createWorld();
  world.edit('editor', { assigneeId: 'other' }, online(60));
  world.move('other', 'pending', 'active', online(70));
  assert.deepEqual(workOffline(world), ['ok', 'ok', 'task_reassigned']);
  world.move('viewer', 'active', 'completed', offline(30, 110));
  assertTask(world, { status: 'active', assigneeId: 'other', startedAt: minute(70) });
  assert.deepEqual(timelineOf(world), ['start_superseded', 'completion_refused', 'assigned', 'started']);
  assert.deepEqual(inboxOf(world, 'editor'), ['completion_refused']);
});

test('an old completion does not close a task that was reopened since', () => {
  const world = createWorld();
  world.move('editor', 'pending', 'active', online(50));
  world.move('editor', 'active', 'completed', online(60));
  world.move('editor', 'completed', 'active', online(70));
  assert.deepEqual(workOffline(world), ['ok', 'ok', 'task_reopened']);
  assertTask(world, { status: 'active', completedAt: null });
});

test('of two starts the earlier stands, and neither is refused', () => {
  for (const [deskStart, startedAt, timeline] of [
    [60, minute(10), ['started', 'completed', 'start_superseded']],
    [7, minute(7), ['started', 'completed']],
  ]) {
    const world = createWorld();
    world.move('editor', 'pending', 'active', online(deskStart));
    assert.deepEqual(workOffline(world), ['ok', 'ok', 'ok']);
    assertTask(world, { ...DONE, startedAt });
    assert.deepEqual(timelineOf(world), timeline);
  }
});

test('a removal is refused if the task was worked on unseen, and any other can be undone', () => {
  const world = createWorld();
  world.act('viewer', 'note.create', { id: 'note', taskId: 'task', text: 'On my way' }, online(20));
  const { refusal } = world.act('editor', 'task.delete', { id: 'task' }, offline(10));
  assert.equal(refusal.message, 'viewer has worked on this task since you last saw it, so it was not removed.');
  world.act('editor', 'task.delete', { id: 'task' }, online(110));
  world.act('admin', 'task.restore', { id: 'task' }, online(120));
  assertTask(world, { deleted: false, assigneeId: 'viewer' });
  assert.deepEqual(timelineOf(world), ['removed', 'restored']);
  assert.equal(world.act('admin', 'task.restore', { id: 'task' }, online(130)).refusal.code, 'task_not_removed');
});

for (const [op, payload] of [
  ['answer.set', { checkId: 'oil', value: 'Low' }],
  ['photo.create', {}],
]) {
  test(`${op} made before the remover’s last sync, and received after it, also stops a removal`, () => {
    const world = createWorld();
    const checks = [{ id: 'oil', label: 'Oil', kind: 'text' }];
    world.act('editor', 'template.create', { id: 'round', title: 'Round', checks }, online(1));
    world.edit('editor', { templateId: 'round' }, online(2));
    assert.ifError(world.act('viewer', op, { id: 'work', taskId: 'task', ...payload }, offline(10, 60)).refusal);
    const removal = { ...offline(40), seenAt: minute(30) };
    assert.equal(world.act('editor', 'task.delete', { id: 'task' }, removal).refusal?.code, 'task_worked_on');
  });
}

test('a completed task keeps its assignee, site and due date, and a crossing edit its other fields', () => {
  const world = createWorld();
  world.act('admin', 'location.create', { id: 'yard', name: 'Yard', lat: 0, lng: 0 });
  workOffline(world, 40);
  for (const fields of [{ assigneeId: 'other' }, { locationId: 'yard' }, { dueAt: minute(900) }]) {
    assert.equal(world.edit('editor', { ...fields, title: 'Mend' }, online(50)).refusal.code, 'task_completed');
    assert.equal(world.edit('editor', fields, offline(20)).refusal.code, 'task_completed');
  }
  const { conflicts } = world.edit('editor', { dueAt: minute(900), title: 'Mend' }, offline(20));
  assert.deepEqual(conflicts, [{ field: 'dueAt', kept: null, lost: minute(900), reason: 'task_completed' }]);
  assertTask(world, { ...DONE, locationId: 'site', dueAt: null, title: 'Mend' });
  assert.deepEqual(inboxOf(world, 'editor'), ['edit_refused']);
});

test('time on a task runs from the first start since its assignee got it', () => {
  const world = createWorld();
  world.move('viewer', 'pending', 'active', online(10));
  world.edit('editor', { assigneeId: 'other' }, online(5000));
  world.move('other', 'pending', 'active', online(5010));
  world.move('other', 'active', 'completed', online(5030));
  assertTask(world, { startedAt: minute(5010), completedAt: minute(5030) });
});

test('work dated before its task is dated with the task, and still cannot skip its start', () => {
  const world = createWorld();
  const in2020 = { at: '2020-01-01T00:00:00.000Z', now: minute(60) };
  assert.equal(world.move('viewer', 'active', 'completed', in2020).refusal.code, 'status_changed');
  for (const status of ['active', 'completed']) world.move('viewer', undefined, status, in2020);
  const { createdAt } = world.task();
  assertTask(world, { status: 'completed', startedAt: createdAt, completedAt: createdAt });
});

test('work and edits apply after a fast server clock has been corrected', () => {
  const world = createWorld();
  world.edit('editor', { title: 'Too soon' }, online(190));
  world.move('viewer', 'pending', 'active', online(191));
  world.edit('admin', { title: 'Later' }, { at: minute(19), now: minute(20), seenAt: minute(18) });
  world.move('viewer', 'active', 'completed', online(21));
  assertTask(world, { title: 'Later', completedAt: minute(21) });
  assert.ok(world.task().startedAt < minute(21));
  assert.equal(timelineOf(world).at(-1), 'completed');
});

test('an editor’s offline work on a colleague’s task is kept after their role is lowered', () => {
  const world = createWorld();
  const editor = world.records.get('members', 'editor');
  world.records.set('members', 'editor', { ...editor, role: 'viewer', formerRoles: { editor: minute(50) } });
  const note = (id, when) => world.act('editor', 'note.create', { id, taskId: 'task', text: 'Gate code 4411' }, when);
  assert.equal(note('before', offline(20)).record.text, 'Gate code 4411');
  // A pull that overlaps the change is dated after it, and yet leaves the task on the device.
  assert.equal(note('crossing', { ...offline(52), seenAt: minute(51) }).refusal, undefined);
  assert.equal(note('after', online(110)).refusal.code, 'not_found');
});
