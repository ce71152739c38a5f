import { RecordSet } from '@field-service/rules';
import { countStates, percentUpToDate, sitesOf, statesBySite } from '../../src/utils/programmes/compliance';
import { lookAhead } from '../../src/utils/programmes/look-ahead';
import { previewOf } from '../../src/utils/programmes/preview';
import { describeFit, describeMoves } from '../../src/utils/programmes/words';

const MONDAY = '2030-07-01';
const ROUND = {
  id: 'round',
  every: { count: 6, unit: 'month' },
  leadDays: 14,
  startOn: '2030-01-01',
  durationMin: 480,
};

const world = () => {
  const records = new RecordSet();
  const put = (kind, record) => records.set(kind, record.id, record);
  const stand = (id, lastDoneOn, nextDueOn, status) => {
    put('locations', { id, type: 'Primary', lat: 52, lng: -1 });
    put('programmeSites', {
      id,
      programmeId: 'round',
      locationId: id,
      lastTaskId: 'last',
      lastDoneOn,
      nextDueOn,
      taskId: status && id,
    });
    if (status) put('tasks', { id, status, durationMin: 480, dueAt: `${nextDueOn}T23:59:59.000Z` });
  };
  put('programmes', ROUND);
  put('members', { id: 'tech', userId: 'tech', role: 'viewer' });
  put('members', { id: 'desk', userId: 'desk', role: 'admin' });
  stand('late', '2029-12-20', '2030-06-20', 'active');
  stand('soon', '2030-01-10', '2030-07-10', 'pending');
  stand('fine', '2030-03-01', '2030-09-01');
  return { records, put };
};

test('a site takes its worst state, and a share is rounded down', () => {
  const { records, put } = world();
  put('programmes', { ...ROUND, id: 'other' });
  put('programmeSites', { id: 'second', programmeId: 'other', locationId: 'fine', nextDueOn: '2030-12-01' });
  expect(Object.fromEntries(statesBySite(records, MONDAY))).toEqual({
    late: 'overdue',
    soon: 'due_soon',
    fine: 'never',
  });
  expect(statesBySite(records, MONDAY, 'round').get('fine')).toBe('in_date');
  expect(percentUpToDate(countStates(sitesOf(records, ROUND, MONDAY)).all)).toBe(66);
});

test('a preview says what an edit will move, and leaves started work alone', () => {
  const { records } = world();
  const movesFor = (edit) => describeMoves(previewOf(records, { ...ROUND, ...edit }, MONDAY));
  expect(movesFor({})).toEqual([]);
  expect(movesFor({ excludedIds: ['fine'] })).toEqual(['1 site will leave.']);
  expect(movesFor({ every: { count: 3, unit: 'month' } })).toEqual([
    '2 sites will fall due earlier.',
    '1 open task will get a new due date.',
    '1 started task will not move.',
  ]);
});

test('a preview says which tasks a longer interval or a shorter lead time will withdraw', () => {
  const { records, put } = world();
  const movesFor = (edit) => describeMoves(previewOf(records, { ...ROUND, ...edit }, MONDAY));
  const yearly = { every: { count: 1, unit: 'year' } };
  const withdrawal = '1 untouched task will be withdrawn until nearer the time.';
  expect(movesFor({ leadDays: 7 })).toEqual([withdrawal]);
  expect(movesFor(yearly)).toEqual(['2 sites will fall due later.', withdrawal, '1 started task will not move.']);
  put('notes', { id: 'ladder', taskId: 'soon' });
  expect(movesFor({ leadDays: 7 })).toEqual([]);
  expect(movesFor(yearly)[1]).toBe('1 open task will get a new due date.');
});

test('a new programme is previewed as even weeks', () => {
  const records = new RecordSet();
  for (let n = 0; n < 56; n += 1)
    records.set('locations', `s${n}`, { id: `s${n}`, type: '', lat: 50 + n / 10, lng: 0 });
  const { count, weeks } = previewOf(
    records,
    { every: { count: 4, unit: 'week' }, leadDays: 7, startOn: MONDAY },
    MONDAY,
  );
  expect([count, ...new Set(weeks.map(({ amount }) => amount))]).toEqual([56, 14]);
});

test('the look-ahead counts each round once, against the hours of the crew that is there', () => {
  const { records, put } = world();
  const weeks = () => lookAhead(records, MONDAY, 'UTC').weeks;
  const away = (from, to) => put('absences', { id: 'leave', userId: 'tech', from, to });
  expect(weeks().map(({ amount }) => amount)).toEqual([8, 8, 0, 0, 0, 0, 0, 0, 8, 0, 0, 0]);
  expect(weeks()[0].limit).toBe(42.5);
  expect(describeFit(weeks()).text).toBe("The work fits the crew's hours in every week.");
  away('2030-07-08', '2030-07-14');
  expect(describeFit(weeks()).text).toBe('The week from 8 Jul 2030 is 8 hours over, so start its work early.');
  away('2030-07-02', '2030-07-14');
  expect(describeFit(weeks()).text).toBe('The work does not fit: by 14 Jul 2030 the crew is 8 hours short.');
});

test("the look-ahead counts a contractor's hours only until their last day", () => {
  const { records, put } = world();
  put('members', { id: 'hired', userId: 'hired', role: 'viewer', accessUntil: '2030-07-09T23:59:59.000Z' });
  const limits = lookAhead(records, MONDAY, 'UTC').weeks.map(({ limit }) => limit);
  expect(limits.slice(0, 3)).toEqual([85, 59.5, 42.5]);
});

test('on fixed dates, a late round does not move those that follow it in the chart', () => {
  const records = new RecordSet();
  records.set('locations', 'site', { id: 'site', type: '', lat: 50, lng: 0 });
  const busyWeeks = (from) => {
    const programme = { every: { count: 4, unit: 'week' }, leadDays: 7, startOn: '2030-06-17', from };
    return previewOf(records, programme, MONDAY).weeks.flatMap(({ amount }, week) => (amount && week < 9 ? week : []));
  };
  expect(['completion', 'calendar'].map(busyWeeks)).toEqual([
    [0, 4, 8],
    [0, 2, 6],
  ]);
});
