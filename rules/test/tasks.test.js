import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byUrgency, isOverdue } from '../index.js';
import { createWorld, minute } from './support/world.js';

const worldAt = (status) => {
  const world = createWorld();
  if (status !== 'pending') world.move('viewer', 'pending', 'active');
  if (status === 'completed') world.move('viewer', 'active', 'completed');
  return world;
};

// prettier-ignore
const MOVES = [
  // from       to           editor             the assignee
  ['pending',   'pending',   'status_repeated', 'status_repeated'],
  ['pending',   'active',    'ok',              'ok'],
  ['pending',   'completed', 'status_jump',     'status_jump'],
  ['active',    'pending',   'ok',              'ok'],
  ['active',    'active',    'status_repeated', 'status_repeated'],
  ['active',    'completed', 'ok',              'ok'],
  ['completed', 'pending',   'status_jump',     'status_jump'],
  ['completed', 'active',    'ok',              'forbidden'],
  ['completed', 'completed', 'task_completed',  'task_completed'],
];

for (const [from, to, editor, viewer] of MOVES) {
  test(`${from} to ${to}`, () => {
    for (const [who, expected] of Object.entries({
      admin: editor,
      editor,
      viewer,
      other: 'not_found',
      gone: 'forbidden',
    })) {
      const world = worldAt(from);
      assert.equal(world.move(who, from, to).refusal?.code ?? 'ok', expected, who);
      assert.equal(world.task().status, expected === 'ok' ? to : from, who);
    }
  });
}

test('the second of two completions is told who was first', () => {
  const world = worldAt('completed');
  assert.equal(world.move('editor', 'active', 'completed').refusal.message, 'viewer has already completed this task.');
  assert.deepEqual(
    world.history().map(({ action }) => action),
    ['started', 'completed'],
  );
});

test("an editor's stale Start does not reopen finished work", () => {
  const world = worldAt('completed');
  assert.equal(world.move('editor', 'pending', 'active').refusal.code, 'task_completed');
  assert.equal(world.task().status, 'completed');
});

test('completedAt is when the button was tapped, not when it arrived', () => {
  const world = worldAt('active');
  world.move('viewer', 'active', 'completed', { at: minute(10), now: minute(480) });
  assert.equal(world.task().completedAt, '2026-03-02T09:10:00.000Z');
});

test('reopening clears the completion and keeps the first start', () => {
  const world = worldAt('completed');
  const { startedAt } = world.task();
  const { record } = world.move('editor', 'completed', 'active');
  assert.deepEqual([record.startedAt, record.completedAt, record.completedBy], [startedAt, null, null]);
});

test('reassigning an active task returns it to pending', () => {
  assert.equal(worldAt('active').edit('editor', { assigneeId: 'other' }).record.status, 'pending');
});

test('a hand-over does not take a task that was finished meanwhile', () => {
  const base = { assigneeId: 'viewer', status: 'active' };
  assert.equal(worldAt('completed').edit('editor', { assigneeId: 'other' }, { base }).refusal.code, 'task_completed');
});

test('a task cannot name a deleted or unknown site, or a removed or unknown person', () => {
  const world = createWorld();
  world.act('admin', 'location.create', { id: 'old', name: 'Old pump', lat: 0, lng: 0 });
  world.act('admin', 'location.delete', { id: 'old' });
  for (const [fields, code] of [
    [{ locationId: 'old' }, 'location_deleted'],
    [{ locationId: 'elsewhere' }, 'not_found'],
    [{ assigneeId: 'gone' }, 'invalid'],
    [{ assigneeId: 'stranger' }, 'invalid'],
  ]) {
    assert.equal(
      world.act('editor', 'task.create', { id: 'new', title: 'Paint', locationId: 'site', ...fields }).refusal.code,
      code,
    );
    assert.equal(world.edit('editor', fields).refusal.code, code);
  }
});

test('a completed task cannot be removed, nor reopened at a deleted site', () => {
  const world = worldAt('completed');
  assert.equal(world.act('editor', 'task.delete', { id: 'task' }).refusal.code, 'task_completed');
  world.act('admin', 'location.delete', { id: 'site' });
  assert.equal(world.move('editor', 'completed', 'active').refusal.code, 'location_deleted');
});

test('a note has 1 to 2,000 characters', () => {
  const add = (text) => createWorld().act('viewer', 'note.create', { id: 'n', taskId: 'task', text }).refusal?.code;
  assert.deepEqual([' ', 'x'.repeat(2000), 'x'.repeat(2001)].map(add), ['invalid', undefined, 'invalid']);
});

test('overdue means open and due before now', () => {
  const overdue = (status, dueAt) => isOverdue({ status, dueAt }, minute(5));
  assert.equal(overdue('active', minute(4)), true);
  assert.equal(overdue('active', minute(5)), false);
  assert.equal(overdue('completed', minute(4)), false);
  assert.equal(overdue('pending', null), false);
});

test('urgency is urgent first, then earliest due, undated last, and active on a tie', () => {
  const tasks = [
    { id: 'd', status: 'active', dueAt: null },
    { id: 'c', status: 'pending', dueAt: minute(2) },
    { id: 'b', status: 'active', dueAt: minute(2) },
    { id: 'a', status: 'pending', dueAt: minute(1) },
    { id: 'urgent', status: 'pending', dueAt: null, urgent: true },
  ];
  assert.deepEqual(
    tasks.sort(byUrgency).map(({ id }) => id),
    ['urgent', 'a', 'b', 'c', 'd'],
  );
});

test('a task reopened after its assignee was removed is unassigned', () => {
  const world = worldAt('completed');
  world.records.set('members', 'viewer', { ...world.records.get('members', 'viewer'), removedAt: minute(9) });
  const { record } = world.move('editor', 'completed', 'active');
  assert.deepEqual([record.status, record.assigneeId], ['active', null]);
  assert.deepEqual([world.history().at(-2).action, world.history().at(-2).from], ['assigned', 'viewer']);
});

test('an editor who gave their own task away may still complete it', () => {
  const world = createWorld();
  const offline = { at: minute(3) };
  world.edit('admin', { assigneeId: 'editor' });
  world.edit('editor', { assigneeId: 'viewer' }, offline);
  world.move('editor', 'pending', 'active', offline);
  assert.equal(world.move('editor', 'active', 'completed', offline).record.completedBy, 'editor');
});

test('a note written after a hand-over is kept only if the device still showed the task as its author’s', () => {
  const world = createWorld();
  world.edit('editor', { assigneeId: 'editor' });
  const note = (who, id, base) =>
    world.act(who, 'note.create', { id, taskId: 'task', text: 'Fence is down' }, { base });
  assert.equal(note('viewer', 'heard').refusal.code, 'not_found');
  assert.equal(note('other', 'never-theirs', { assigneeId: 'other' }).refusal.code, 'not_found');
  assert.equal(note('viewer', 'unheard', { assigneeId: 'viewer' }).record.text, 'Fence is down');
});

test('a task can name its site by code, and with unlessOpen is made once while it is open', () => {
  const world = createWorld();
  world.act('editor', 'location.update', { id: 'site', code: 'P-1' });
  const create = (id, title, locationCode = 'p-1') =>
    world.act('editor', 'task.create', { id, title, locationCode, unlessOpen: true });
  assert.equal(create('a', 'Oil  level', 'P-2').refusal.code, 'not_found');
  const { locationId, durationMin } = create('a', 'Oil  level').record;
  assert.deepEqual([locationId, durationMin], ['site', 30]);
  assert.equal(create('b', ' OIL level').refusal.message, 'Pump already has an open task “Oil  level”.');
  world.act('editor', 'task.delete', { id: 'a' });
  assert.equal(create('b', 'OIL level').record.id, 'b');
});

test('a template gives a new task what its maker left out', () => {
  const world = createWorld();
  const template = { id: 'oil', title: 'Oil', description: 'Top up', durationMin: 45, checks: [] };
  world.act('editor', 'template.create', template);
  const create = (fields) => world.act('editor', 'task.create', { id: 'new', locationId: 'site', ...fields });
  assert.deepEqual(create({}).refusal.fields, { title: 'Title is required.' });
  const { title, description, durationMin } = create({ templateId: 'oil' }).record;
  assert.deepEqual([title, description, durationMin], ['Oil', 'Top up', 45]);
});

test('a completion records its distance from the site, if it has a position', () => {
  const complete = (position) =>
    worldAt('active').act('viewer', 'task.status', { id: 'task', status: 'completed', ...position });
  assert.equal(Math.round(complete({ lat: 50.001, lng: 8 }).record.completedDistanceM), 111);
  assert.equal(complete({}).record.completedDistanceM, null);
  assert.equal(complete({ lat: 50 }).refusal.code, 'invalid');
});

test('an urgent task is seen when its assignee opens it, and unseen again after a hand-over', () => {
  const world = createWorld();
  const open = (who) => world.act(who, 'task.open', { id: 'task' }).record.openedAt;
  assert.equal(open('viewer'), null);
  world.edit('editor', { urgent: true });
  assert.equal(open('editor'), null);
  const first = open('viewer');
  assert.deepEqual([typeof first, open('viewer')], ['string', first]);
  assert.equal(world.edit('editor', { assigneeId: 'other' }).record.openedAt, null);
});
