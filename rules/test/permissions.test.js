import assert from 'node:assert/strict';
import { test } from 'node:test';
import { actingAt, can, DECLARATIONS, OPERATIONS } from '../index.js';
import { createWorld } from './support/world.js';

// prettier-ignore
const ANSWERS = {
  //                   admin  editor viewer
  'task.see':         ['all', 'all', 'own'],
  'visit.see':        ['all', 'all', 'own'],
  'contact.see':      ['all', 'all', 'own'],
  'position.see':     ['all', 'all', 'no'],
  'location.edit':    ['all', 'all', 'no'],
  'location.import':  ['all', 'all', 'no'],
  'location.delete':  ['all', 'no',  'no'],
  'task.edit':        ['all', 'all', 'no'],
  'task.reopen':      ['all', 'all', 'no'],
  'task.work':        ['all', 'all', 'own'],
  'visit.log':        ['all', 'all', 'all'],
  'route.save':       ['all', 'all', 'all'],
  'route.delete':     ['all', 'all', 'own'],
  'report.perUser':   ['all', 'all', 'no'],
  'report.export':    ['all', 'all', 'no'],
  'workday.see':      ['all', 'all', 'own'],
  'workday.manage':   ['all', 'all', 'no'],
  'siteField.edit':   ['all', 'all', 'no'],
  'siteField.delete': ['all', 'no',  'no'],
  'template.manage':  ['all', 'all', 'no'],
  'defect.report':    ['all', 'all', 'all'],
  'defect.manage':    ['all', 'all', 'no'],
  'programme.see':    ['all', 'all', 'no'],
  'programme.manage': ['all', 'all', 'no'],
  'inbox.read':       ['own', 'own', 'own'],
  'region.manage':    ['all', 'no',  'no'],
  'team.manage':      ['all', 'no',  'no'],
  'workspace.manage': ['all', 'no',  'no'],
};

const recordOf = (userId) => ({ userId, assigneeId: userId, createdBy: userId });
const answer = (member, action) => {
  if (can(member, action, recordOf('them'))) return 'all';
  return can(member, action, recordOf('me')) ? 'own' : 'no';
};

for (const [action, expected] of Object.entries(ANSWERS)) {
  test(`who may ${action}`, () => {
    assert.deepEqual(
      ['admin', 'editor', 'viewer'].map((role) => answer({ userId: 'me', role }, action)),
      expected,
    );
    for (const outsider of [null, { userId: 'me', role: 'owner' }, { userId: 'me', role: 'admin', removedAt: '2026' }])
      assert.equal(answer(outsider, action), 'no');
  });
}

test('a limit takes only these from an editor, more outside their regions, and nothing from the other roles', () => {
  const narrowed = (role, regionId) => {
    const member = { userId: 'me', role };
    const limited = actingAt({ ...member, regionIds: ['north'] }, { regionId });
    return Object.keys(ANSWERS).filter((action) => answer(limited, action) !== answer(member, action));
  };
  const anywhere = [
    'contact.see',
    'position.see',
    'workday.manage',
    'siteField.edit',
    'template.manage',
    'programme.manage',
  ];
  const outside = ['location.edit', 'task.edit', 'task.reopen', 'defect.manage'];
  assert.deepEqual(narrowed('editor', 'north'), anywhere);
  assert.deepEqual(new Set(narrowed('editor', 'south')), new Set([...anywhere, ...outside]));
  assert.deepEqual([narrowed('admin', 'south'), narrowed('viewer', 'south')], [[], []]);
});

test('each role is refused exactly the operations whose permission it lacks', () => {
  const refused = (who) =>
    [...OPERATIONS.keys()].filter((op) => createWorld().act(who, op, {}).refusal.code === 'forbidden').sort();
  ['admin', 'editor', 'viewer'].forEach((role, column) => {
    const lacking = [...OPERATIONS].filter(([, { needs }]) => ANSWERS[needs][column] === 'no');
    assert.deepEqual(refused(role), lacking.map(([op]) => op).sort());
  });
  const adminOnly = ['location.delete', 'location.restore', 'region.create', 'region.delete', 'region.update'];
  const editing = ['location.create', 'location.update', 'task.create', 'task.delete', 'task.update'];
  const among = (who) => [...adminOnly, ...editing].filter((op) => refused(who).includes(op));
  assert.deepEqual([among('editor'), among('viewer')], [adminOnly, [...adminOnly, ...editing]]);
  assert.equal(refused('gone').length, OPERATIONS.size);
});

test("contact details are hidden from viewers, and a removed member's from everyone", () => {
  const member = { userId: 'them', name: 'Them', email: 'them@example.com' };
  const emailFor = (role, extra) => DECLARATIONS.members.viewOf({ ...member, ...extra }, { userId: 'me', role }).email;
  assert.equal(emailFor('editor'), 'them@example.com');
  assert.equal(emailFor('viewer'), undefined);
  assert.equal(emailFor('admin', { removedAt: '2026' }), undefined);
});
