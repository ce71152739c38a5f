import { RecordSet, toInstant } from '@field-service/rules';
import { wordsFor } from '../../src/utils/field-words';
import { inboxRowsOf, rowWordsOf } from '../../src/utils/inbox';

const second = (count) => toInstant(Date.parse('2030-01-01T09:00:00Z') + count * 1000);

const titlesOf = (...entries) => {
  const records = new RecordSet();
  records.set('tasks', 'held', { id: 'held', title: 'Inspect' });
  entries.forEach(([at, topic, title, fields], id) => {
    const notices = [{ kind: 'tasks', id: title, values: { title } }];
    records.set('inbox', id, { id, topic, actorId: 'boss', at: second(at), count: 1, notices, ...fields });
  });
  return inboxRowsOf(records, second(1000)).map((row) => rowWordsOf(row, wordsFor(records, 'UTC')).title);
};

test('the batches of one bulk action are one row, and later work has its own', () => {
  const batch = { count: 500 };
  expect(titlesOf([0, 'assigned', 'A', batch], [50, 'assigned', 'B', batch], [200, 'assigned', 'C'])).toEqual([
    'New task: C',
    '1,000 new tasks assigned to you',
  ]);
});

test('a task changed twice counts once, what was read takes in no news, and what is too old is left out', () => {
  expect(titlesOf([0, 'rescheduled', 'A'], [5, 'rescheduled', 'A'])).toEqual(['Rescheduled: A']);
  expect(titlesOf([0, 'moved', 'A', { readAt: second(1) }], [5, 'moved', 'B'])).toEqual(['Moved: B', 'Moved: A']);
  expect(titlesOf([-31 * 24 * 3600, 'assigned', 'A'])).toEqual([]);
});

test('a refused change that held no name is named after its record', () => {
  const refusalOf = (id) => ({ notices: [{ kind: 'tasks', id, values: { error: { code: 'task_reassigned' } } }] });
  expect(titlesOf([0, 'refused', '', refusalOf('held')])).toEqual(['Not saved: Inspect']);
  expect(titlesOf([0, 'refused', '', refusalOf('gone')])).toEqual(['A change was not saved']);
});
