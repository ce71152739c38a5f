import { RecordSet, toInstant } from '@field-service/rules';
import { inApp } from '../../src/services/alerts/in-app';
import { beginWorkNotices, noticeWork } from '../../src/services/alerts/work-notices';
import { useRecords } from '../../src/stores/records.store';
import { useSession } from '../../src/stores/session.store';
import { planWorkNotice } from '../../src/utils/tasks/work-notice';

jest.mock('../../src/services/alerts/in-app', () => ({ inApp: { post: jest.fn() } }));
jest.mock('../../src/services/alerts/push', () => ({}));
jest.mock('../../src/services/alerts/memory', () => {
  const kept = new Map();
  return { recall: (name) => kept.get(name), keep: (name, value) => kept.set(name, value) };
});

const second = (count) => toInstant(Date.parse('2030-01-01T09:00:00Z') + count * 1000);
let records;

const assign = (id, at, fields) => {
  const task = { id, title: id, status: 'pending', assigneeId: 'me', assignedBy: 'boss', assignedAt: second(at) };
  records.set('tasks', id, { ...task, ...fields });
};
const log = (taskId, action, at, actorId = 'boss') =>
  records.set('history', taskId + at, { id: taskId + at, taskId, action, actorId, receivedAt: second(at) });
const plan = (told = { until: second(0) }) => planWorkNotice(records, 'me', told, 'UTC');

beforeEach(() => {
  records = new RecordSet();
  assign('Old', -100);
});

test.each([
  ['rescheduled', 'Rescheduled: Old'],
  ['moved', 'Moved: Old'],
  ['reopened', 'Reopened: Old'],
])('a task that someone else has %s is news, once', (action, title) => {
  log('Old', action, 5);
  const { notice, told } = plan();
  expect(notice).toMatchObject({ title, data: { taskId: 'Old' } });
  expect(plan(told)).toBeNull();
});

test("my own changes, other edits, closed tasks, others' tasks and changes from before I took a task are no news", () => {
  log('Old', 'rescheduled', 5, 'me');
  log('Old', 'edited', 6);
  log('Taken', 'rescheduled', 4);
  assign('Taken', 5, { assignedBy: 'me' });
  assign('Done', 5, { status: 'completed' });
  assign('Theirs', 5, { assigneeId: 'other' });
  expect(plan()).toBeNull();
});

test('a late part of a batch replaces its notice with the whole count, and later work has its own', () => {
  assign('A', 1);
  const first = plan();
  expect(first.notice.title).toBe('New task: A');
  assign('B', 50);
  const whole = plan(first.told);
  expect(whole.notice).toEqual({ id: first.notice.id, title: '2 new tasks assigned to you' });

  for (const id of ['A', 'B']) log(id, 'rescheduled', 200);
  const next = plan(whole.told).notice;
  expect(next.title).toBe('2 of your tasks have changed');
  expect(next.id).not.toBe(first.notice.id);
  assign('C', 201);
  expect(plan(whole.told).notice.title).toBe('3 new or changed tasks');
});

test('a notice is held while its batch is still arriving, and then alerts once', async () => {
  useSession.setState({ member: { id: 'member', userId: 'me' }, workspace: { timeZone: 'UTC' } });
  useRecords.setState({ records, ready: true, lastSyncAt: second(0) });
  await beginWorkNotices();
  for (const at of [1, 2, 3]) {
    assign(`Part ${at}`, at);
    expect(await noticeWork()).toBe(true);
  }
  expect([await noticeWork(), await noticeWork()]).toEqual([false, false]);
  expect(inApp.post.mock.calls).toMatchObject([[{ title: '3 new tasks assigned to you' }]]);
});
