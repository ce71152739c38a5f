import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { answersOf, checklistOf, isOpenDefect, LIMITS, photosOf, readDecimal } from '../index.js';
import { createWorld, minute } from './support/world.js';

const FENCE = { id: 'fence', label: 'Fence intact', kind: 'pass_fail', required: true };
const OIL = { id: 'oil', label: 'Oil', kind: 'number', unit: '°C', min: 10, max: 80 };
const PLATE = { id: 'plate', label: 'Name plate', kind: 'photo', required: true };

/** The usual world, with a template of these checks. `begin(id)` gives the viewer an active task of it. */
const worldWith = (checks) => {
  const world = createWorld();
  const { act, records } = world;
  let ids = 0;
  const create = (who, op, payload, item) => act(who, op, { id: `new-${(ids += 1)}`, ...payload }, item);
  const move = (id, status, who = 'viewer', item) => act(who, 'task.status', { id, status }, item);
  act('editor', 'template.create', { id: 'template', title: 'Inspection', checks });
  return {
    ...world,
    create,
    move,
    begin: (id, fields = { templateId: 'template' }) => {
      const task = { id, title: 'Job', locationId: 'site', assigneeId: 'viewer', ...fields };
      return act('editor', 'task.create', task).refusal ?? move(id, 'active').refusal;
    },
    answer: (taskId, checkId, value, item) => create('viewer', 'answer.set', { taskId, checkId, value }, item),
    republish: (edition) => act('editor', 'template.update', { id: 'template', checks: edition }),
    checkIdsOf: (id) => checklistOf(records, records.get('tasks', id))?.checks.map((check) => check.id),
    openDefects: () => records.all('defects').filter(isOpenDefect),
  };
};

test('a number is read with a decimal point or comma, and nothing is guessed', () => {
  assert.deepEqual(['12,5', ' -0.5 ', ',5', '−3'].map(readDecimal), [12.5, -0.5, 0.5, -3]);
  for (const text of ['', '1,234.5', '1 2', '0x10', '1e3', '12 bar']) assert.equal(readDecimal(text), NaN);
});

test('a bad check or a bad answer is refused', () => {
  const { republish, begin, answer } = worldWith([FENCE, OIL, PLATE]);
  const tooMany = Array.from({ length: LIMITS.checks + 1 }, (_, id) => ({ ...FENCE, id: `${id}` }));
  for (const checks of [[FENCE, FENCE], [{ ...OIL, min: 90 }], [{ ...FENCE, kind: 'choice' }], [null], tooMany]) {
    assert.equal(republish(checks).refusal.code, 'invalid');
  }
  begin('a');
  for (const [checkId, value] of Object.entries({ fence: 'yes', oil: 'warm', plate: 1 })) {
    assert.equal(answer('a', checkId, value).refusal.code, 'invalid');
  }
  assert.equal(answer('a', 'gate', 'pass').refusal.code, 'not_found');
});

test('a task follows its template until its first answer or its completion', () => {
  const { begin, answer, move, republish, checkIdsOf, act } = worldWith([OIL]);
  ['answered', 'finished', 'untouched'].forEach((id) => begin(id));
  answer('answered', 'oil', 20);
  move('finished', 'completed');
  republish([FENCE]);
  act('editor', 'template.delete', { id: 'template' });
  assert.deepEqual(['answered', 'finished', 'untouched'].map(checkIdsOf), [['oil'], ['oil'], ['fence']]);
  assert.equal(act('editor', 'task.update', { id: 'answered', templateId: null }).refusal.code, 'checklist_begun');
});

test('work done with no signal is held to the checks that its author saw', () => {
  const { begin, answer, move, republish, checkIdsOf, create } = worldWith([OIL]);
  ['by time', 'by name', 'no answers'].forEach((name) => begin(name.replace(' ', '-')));
  const seenAt = minute(9.5);
  republish([FENCE]);
  const late = { at: minute(20), now: minute(30) };
  assert.equal(answer('by-time', 'oil', 20, { ...late, seenAt }).refusal, undefined);
  create('viewer', 'answer.set', { taskId: 'by-name', checkId: 'oil', value: 20, checklistId: 'template' }, late);
  for (const id of ['by-time', 'by-name', 'no-answers']) {
    assert.equal(move(id, 'completed', 'viewer', { ...late, seenAt }).refusal, undefined);
    assert.deepEqual(checkIdsOf(id), ['oil']);
  }
});

test('a completion needs each required answer, a photo counts before its file, and then nothing changes', () => {
  const { begin, answer, move, create, act } = worldWith([FENCE, OIL, PLATE]);
  begin('a');
  assert.equal(move('a', 'completed').refusal.message, 'Still to answer: Fence intact; Name plate.');
  answer('a', 'fence', 'na');
  const addPhoto = () => create('viewer', 'photo.create', { taskId: 'a', checkId: 'plate' }).record;
  act('viewer', 'photo.delete', addPhoto());
  assert.equal(move('a', 'completed').refusal.message, 'Still to answer: Name plate.');
  const photo = addPhoto();
  assert.equal(move('a', 'completed').record.status, 'completed');
  assert.equal(answer('a', 'fence', 'pass').refusal.code, 'task_completed');
  assert.equal(act('editor', 'photo.delete', photo).refusal.code, 'task_completed');
  move('a', 'active', 'editor');
  assert.equal(answer('a', 'fence', 'pass').record.value, 'pass');
});

test('the same check failing again adds to its defect, which a correction withdraws only while nobody has acted', () => {
  const { begin, answer, openDefects, act } = worldWith([OIL]);
  ['a', 'b'].forEach((id) => begin(id));
  answer('a', 'oil', '95,5');
  assert.equal(openDefects()[0].text, 'Oil: 95.5 °C (should be 10 to 80 °C)');
  answer('b', 'oil', 5);
  answer('a', 'oil', 80);
  assert.equal(openDefects().length, 1);
  answer('b', 'oil', null);
  assert.equal(openDefects().length, 0);

  answer('a', 'oil', 99);
  act('editor', 'defect.update', { id: openDefects()[0].id, severity: 'dangerous' });
  answer('a', 'oil', 10);
  assert.equal(openDefects().length, 1);
});

test('a fix task closes its defect, unless the check fails again, and reopening takes that back', () => {
  const { begin, answer, move, openDefects, act } = worldWith([FENCE]);
  begin('a');
  answer('a', 'fence', 'fail');
  const defectId = openDefects()[0].id;
  begin('removed', { defectId });
  assert.equal(begin('second', { defectId }).code, 'defect_has_task');
  act('editor', 'task.delete', { id: 'removed' });

  begin('failed', { defectId, templateId: 'template' });
  answer('failed', 'fence', 'fail');
  move('failed', 'completed');
  assert.equal(openDefects()[0].fixTaskId, null);

  begin('fix', { defectId });
  move('fix', 'completed');
  assert.equal(openDefects().length, 0);
  move('fix', 'active', 'editor');
  assert.equal(openDefects()[0].fixTaskId, 'fix');
});

test('of two people’s answers the later stands, and an earlier failure still reaches the desk', () => {
  const { begin, answer, create, openDefects } = worldWith([FENCE]);
  begin('a');
  create('editor', 'answer.set', { taskId: 'a', checkId: 'fence', value: 'pass' }, { now: minute(20) });
  assert.equal(answer('a', 'fence', 'fail', { at: minute(10), now: minute(30) }).record.value, 'pass');
  assert.equal(openDefects().length, 1);
});

test('an issue opens a defect with the visit’s photos, and no access returns the task to pending', () => {
  const { begin, create, openDefects, records } = worldWith([]);
  begin('a');
  const visit = (outcome, more) =>
    create('viewer', 'visit.create', { locationId: 'site', taskId: 'a', outcome, ...more });
  const { record } = visit('issue', { note: 'Fence cut', severity: 'dangerous' });
  const photo = create('viewer', 'photo.create', { visitId: record.id }).record;
  const [{ id, text, severity }] = openDefects();
  assert.deepEqual([text, severity, photosOf(records, 'defectId', id)[0].fileId], ['Fence cut', 'dangerous', photo.id]);
  visit('no_access');
  assert.equal(records.get('tasks', 'a').status, 'pending');
});

test('after any answers, a check has one answer a task, and one open defect exactly while some answer fails', () => {
  const step = fc.record({
    taskId: fc.constantFrom('a', 'b', 'c'),
    given: fc.oneof(
      fc.tuple(fc.constant('fence'), fc.constantFrom('pass', 'fail', 'na', null)),
      fc.tuple(fc.constant('oil'), fc.constantFrom(5, 10, 80, 95, null)),
    ),
  });
  const holds = (steps) => {
    const { begin, answer, openDefects, records } = worldWith([FENCE, OIL]);
    ['a', 'b', 'c'].forEach((id) => begin(id));
    const last = new Map();
    for (const { taskId, given } of steps) {
      assert.equal(answer(taskId, ...given).refusal, undefined);
      last.set(`${taskId} ${given[0]}`, given);
    }
    const standing = [...last.values()].filter(([, value]) => value !== null);
    const failing = new Set(standing.filter(([, value]) => ['fail', 5, 95].includes(value)).map(([id]) => id));
    assert.equal(['a', 'b', 'c'].flatMap((id) => answersOf(records, id)).length, standing.length);
    assert.deepEqual(
      openDefects()
        .map(({ checkId }) => checkId)
        .sort(),
      [...failing].sort(),
    );
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 30 }), holds), { seed: 19, numRuns: 100 });
});
