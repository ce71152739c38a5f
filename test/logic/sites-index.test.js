import { byUrgency, isOpen, isOverdue } from '@field-service/rules';
import fc from 'fast-check';
import { NONE } from '../../src/utils/filters';
import { inDistanceOrder, oneSection, regionSections, rowsOf } from '../../src/utils/sites/site-order';
import { NO_FILTERS, predicateOf } from '../../src/utils/sites/site-search';
import { createMatcher, plainGroupOf } from '../../src/utils/sites/site-matcher';
import { groupOf, sitesIn } from '../../src/utils/sites/site-tree';
import { grid, indexOf, matchesOf, NOW } from '../support/sites';

const instant = (day) => `2027-01-${day}T00:00:00.000Z`;
const listed = (index, filters) =>
  rowsOf(oneSection(index.read(NOW).byName()), index.read(NOW), predicateOf({ ...NO_FILTERS, ...filters })).rows;
const namesOf = (sites) => sites.map(({ name }) => name);

test('after any changes the index agrees with the records', () => {
  const id = fc.nat(149);
  const location = fc.record({
    name: fc.constantFrom('a', 'b', 'c', 'd'),
    type: fc.constantFrom('', 'Mast', 'Depot'),
    lat: fc.integer({ min: 50, max: 53 }),
    lng: fc.constantFrom(-180, 0, 1, 180),
    deleted: fc.constantFrom(false, false, true),
  });
  const task = fc.record({
    locationId: fc.nat(9),
    status: fc.constantFrom('pending', 'active', 'completed'),
    dueAt: fc.constantFrom(null, instant(10), instant(12), instant(14)),
    urgent: fc.constantFrom(false, false, true),
  });
  const change = fc.oneof(
    fc.tuple(fc.constant('locations'), id, fc.option(location, { nil: undefined })),
    fc.tuple(fc.constant('tasks'), fc.nat(20), fc.option(task, { nil: undefined })),
  );
  fc.assert(
    fc.property(fc.array(fc.array(change, { maxLength: 30 }), { maxLength: 8 }), (batches) => {
      const { records, read } = indexOf(grid(140, 12, 0.1).map((site) => ({ ...site, name: 'b', type: '' })));
      const match = createMatcher(null);
      const isChosen = (site) => site.name !== 'a' && site.status !== 'active';
      const matchChosen = createMatcher(isChosen);
      batches.forEach((batch, day) => {
        batch.forEach(([kind, key, fields]) => records.set(kind, key, fields && { id: key, ...fields }));
        const now = instant(10 + day);
        const live = records.all('locations').filter(({ deleted }) => !deleted);
        const expected = live.map((one) => {
          const tasks = records.where('tasks', 'locationId', one.id).filter(isOpen).sort(byUrgency);
          return [one, tasks[0]?.status ?? 'completed', tasks.length, tasks.some((open) => isOverdue(open, now))];
        });
        const sites = read(now);
        const { types, byName } = sites;
        const found = sitesIn(match(sites)).map((one) => [one.location, one.status, one.tasks.length, one.overdue > 0]);
        const byId = ([a], [b]) => a.id - b.id;
        expect(found.sort(byId)).toEqual(expected.sort(byId));
        const chosen = sitesIn(match(sites)).filter(isChosen);
        const { x, y, ...totals } = { ...groupOf(chosen), parts: expect.any(Array) };
        for (const group of [matchChosen(sites), createMatcher(isChosen)(sites)]) {
          expect(sitesIn(group)).toEqual(chosen);
          expect(group).toEqual({ ...totals, x: expect.closeTo(x), y: expect.closeTo(y) });
        }
        expect(new Set(sitesIn(plainGroupOf(sites, isChosen)))).toEqual(new Set(chosen));
        expect(new Set(rowsOf(oneSection(byName()), sites, isChosen).rows)).toEqual(new Set(chosen));
        expect(byName().map(({ site }) => site.name)).toEqual(namesOf(live).sort());
        expect(new Set(types)).toEqual(new Set(live.map(({ type }) => type).filter(Boolean)));
      });
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a filter that leaves out few sites sums up the rest as one that leaves out many does', () => {
  const tasks = Array.from({ length: 600 }, (_, n) => ({
    locationId: n,
    status: n % 3 ? 'pending' : 'active',
    urgent: n % 5 === 0,
    dueAt: n % 2 ? instant('01') : null,
  }));
  const sites = indexOf(grid(900, 30, 0.01), tasks).read(NOW);
  for (const isChosen of [({ id }) => id % 31 !== 7, ({ id }) => id >= 30, ({ id }) => id % 2 === 0]) {
    const chosen = sitesIn(createMatcher(null)(sites)).filter(isChosen);
    const { x, y, ...totals } = { ...groupOf(chosen), parts: expect.any(Array) };
    const group = createMatcher(isChosen)(sites);
    expect(sitesIn(group)).toEqual(chosen);
    expect(group).toEqual({ ...totals, x: expect.closeTo(x, 9), y: expect.closeTo(y, 9) });
  }
});

test("one task's change redoes its own site and tests only that site's neighbours", () => {
  const { records, read } = indexOf(grid(10_000, 100, 0.01), [{ locationId: 77 }]);
  let tested = 0;
  const match = createMatcher(() => (tested += 1));
  const before = read(NOW);
  const [sites, order] = [new Set(sitesIn(match(before))), before.byName()];
  expect(read(NOW)).toBe(before);

  tested = 0;
  records.set('tasks', 0, { ...records.get('tasks', 0), status: 'active' });
  const group = match(read(NOW));
  expect(sitesIn(group).filter((site) => !sites.has(site))).toMatchObject([{ id: 77, status: 'active' }]);
  expect(group).toMatchObject({ count: 10_000, active: 1, pending: 0 });
  expect(tested).toBeLessThanOrEqual(128);
  expect(read(NOW).byName()).toBe(order);
});

test('search reads name, code, address and type, ignoring case and accents', () => {
  const index = indexOf([
    { name: 'Şişli', type: 'Trafo merkezi' },
    { name: 'Depot', code: 'D-7', address: 'Şişli Cd. 4' },
  ]);
  const found = (search) => namesOf(listed(index, { search }));
  expect(found('SISLI')).toEqual(['Depot', 'Şişli']);
  expect(found(' sisli  d-7 ')).toEqual(['Depot']);
  expect(found('trafo')).toEqual(['Şişli']);
  expect(found('null')).toEqual([]);
});

test('filters combine, and the map and the list agree', () => {
  const index = indexOf(
    [
      { regionId: 'n', type: 'Mast' },
      { regionId: 'n', type: 'Mast' },
      { regionId: 'n', type: 'Depot' },
      { type: 'Mast' },
    ],
    [
      { locationId: 0, assigneeId: 'u1', dueAt: instant('01') },
      { locationId: 1, assigneeId: 'u1', status: 'active' },
      { locationId: 1, assigneeId: null },
      { locationId: 2, assigneeId: 'u2', status: 'completed' },
    ],
  );
  for (const [filters, ids] of [
    [{ regionId: 'n', type: 'Mast' }, [0, 1]],
    [{ regionId: NONE }, [3]],
    [{ assigneeId: 'u1', status: 'active' }, [1]],
    [{ assigneeId: 'u1', overdue: true, search: 'site' }, [0]],
    [{ assigneeId: NONE }, [1]],
    [{ assigneeId: 'u2' }, []],
    [{ status: 'completed' }, [2, 3]],
  ]) {
    expect(listed(index, filters).map(({ id }) => id)).toEqual(ids);
    expect(sitesIn(matchesOf(index, filters)).map(({ id }) => id)).toEqual(ids);
  }
});

test('status, overdue, urgent and assignee must all be met by one open task', () => {
  const index = indexOf(
    [{}, {}, {}],
    [
      { locationId: 0, assigneeId: 'other', status: 'active', dueAt: instant('01'), urgent: true },
      { locationId: 0, assigneeId: 'ann', dueAt: instant('08') },
      { locationId: 1, assigneeId: 'other', dueAt: instant('01') },
      { locationId: 1, assigneeId: 'ann', status: 'active' },
    ],
  );
  const found = (filters) => listed(index, filters).map(({ id }) => id);
  expect(found({ assigneeId: 'ann', status: 'active' })).toEqual([1]);
  expect(found({ status: 'active' })).toEqual([0, 1]);
  expect(found({ status: 'pending', overdue: true })).toEqual([1]);
  expect(found({ urgent: true })).toEqual([0]);
  expect(found({ assigneeId: 'ann', urgent: true })).toEqual([]);
  expect(found({ assigneeId: 'ann', status: 'completed' })).toEqual([]);
  expect(found({ assigneeId: 'ann', overdue: true })).toEqual([]);
  index.read(instant('09'));
  expect(found({ assigneeId: 'ann', overdue: true })).toEqual([0]);
});

test('a site is marked for as long as it has an open defect', () => {
  const index = indexOf([{}, {}]);
  const set = (id, status) => index.records.set('defects', id, status && { id, locationId: 1, status });
  const state = () => [matchesOf(index).defective, listed(index, { defective: true }).map(({ id }) => id)];
  set('a', 'open');
  set('b', 'open');
  expect(state()).toEqual([1, [1]]);
  set('a', 'closed');
  expect(state()).toEqual([1, [1]]);
  set('b', undefined);
  expect(state()).toEqual([0, []]);
});

test('the list is by name under regions with their open tasks, or by distance', () => {
  const index = indexOf(
    [
      { name: 'Mast 10', regionId: 'n', lat: 1 },
      { name: 'mast 9', regionId: 'n', lat: 3 },
      { name: 'Église', regionId: 'n', lat: 2 },
      { name: 'Annex', lat: 4 },
    ],
    [{ locationId: 0 }, { locationId: 1 }, { locationId: 1, status: 'completed' }],
  );
  const regions = [
    { id: 'e', name: 'Empty' },
    { id: 'n', name: 'North' },
  ];
  const { rows, headings } = rowsOf(regionSections(index.read(NOW).byName(), regions), index.read(NOW), null);
  expect(namesOf(rows)).toEqual(['North', 'Église', 'mast 9', 'Mast 10', 'No region', 'Annex']);
  expect(headings.map((place) => [rows[place].count, rows[place].openTasks])).toEqual([
    [3, 2],
    [1, 0],
  ]);
  const nearest = inDistanceOrder(index.read(NOW).byName(), { lat: 0, lng: 0 });
  expect(nearest.map(({ site }) => site.name)).toEqual(['Mast 10', 'Église', 'mast 9', 'Annex']);
});
