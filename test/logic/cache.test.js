import { columnsOfKind, fromColumns, LIMITS, toColumns } from '@field-service/rules';
import fc from 'fast-check';
import { createCache } from '../../src/services/sync/cache';

const newStorage = (disk = new Map()) => ({
  disk,
  keys: async () => [...disk.keys()],
  read: async (keys) => keys.map((key) => disk.get(key)),
  write: async (pairs) => pairs.forEach((pair) => disk.set(...pair)),
  remove: async (keys) => keys.forEach((key) => disk.delete(key)),
});

const opened = async (storage) => {
  const [cache, records] = [createCache(storage, 'cache|'), []];
  const state = await cache.load((kind, list) => records.push(...list));
  return { cache, records, state };
};

const sites = Array.from({ length: 700 }, (_, n) => ({ id: `site-${n}`, name: `Site ${n}`, notes: '' }));
const withLongNotes = (site) => ({ ...site, notes: site.id.padEnd(LIMITS.longText, '北') });

const savedSites = async () => {
  const storage = newStorage();
  const { cache } = await opened(storage);
  sites.forEach((site) => cache.place('locations', site));
  await cache.save({ cursor: 'first' });
  return { storage, cache };
};

test('records come back from their columns exactly, without the fields that they lacked', () => {
  const value = fc.constantFrom(null, 0, 1.5, '', '0', 'a', false, true, [], { b: [1] });
  const record = fc.record({ a: value, b: value, c: fc.constant(null) }, { requiredKeys: [], noNullPrototype: true });
  fc.assert(
    fc.property(fc.array(record), (records) => {
      const text = JSON.stringify(toColumns(records, ['a', 'b', 'c', 'd']));
      expect(fromColumns(JSON.parse(text))).toStrictEqual(records);
    }),
    { seed: 1 },
  );
});

test('values that never repeat come back too, also when a later record lacks the field', () => {
  const records = sites.map(({ id, name }, n) => (n === 600 ? { id } : { id, name }));
  expect(fromColumns(JSON.parse(JSON.stringify(toColumns(records, ['id', 'name']))))).toStrictEqual(records);
});

test('a record that the first release left in two chunks opens once', async () => {
  const chunkOf = (...records) => JSON.stringify({ kind: 'locations', records });
  const disk = new Map([
    ['cache|index', JSON.stringify({ format: 1, state: {}, keys: ['cache|a', 'cache|b'] })],
    ['cache|a', chunkOf(sites[0], sites[1])],
    ['cache|b', chunkOf({ ...sites[0], name: 'Renamed' })],
  ]);
  expect((await opened(newStorage(disk))).records.map(({ name }) => name)).toEqual(['Site 1', 'Renamed']);
});

test('batches are saved as they came, and a change to one, before or after that, is not lost', async () => {
  const storage = newStorage();
  const { cache } = await opened(storage);
  const batches = [sites.slice(0, 100), sites.slice(100, 400), sites.slice(400)];
  cache.placeNew(
    'locations',
    sites,
    batches.map((batch) => columnsOfKind('locations', batch)),
  );
  const [renamed, added] = [{ ...sites[150], name: 'Renamed' }, { id: 'new' }];
  cache.place('locations', renamed, sites[150]);
  cache.place('locations', added);
  await cache.save({});
  const expected = sites.with(150, renamed).toSpliced(100, 0, added);
  expect((await opened(storage)).records).toEqual(expected);

  cache.place('locations', undefined, sites.at(-1));
  await cache.save({});
  expect((await opened(storage)).records).toEqual(expected.slice(0, -1));
});

test('records that grow stay in rows that Android can read, and can still be changed', async () => {
  const { storage, cache } = await savedSites();
  const grown = sites.map(withLongNotes);
  grown.forEach((site, n) => cache.place('locations', site, sites[n]));
  await cache.save({ cursor: 'second' });
  cache.place('locations', sites[0], grown[0]);
  cache.place('locations', undefined, grown[499]);
  await cache.save({ cursor: 'third' });

  for (const text of storage.disk.values()) expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  expect([...storage.disk.keys()].sort()).toEqual(
    [...JSON.parse(storage.disk.get('cache|index')).keys, 'cache|index'].sort(),
  );
  expect((await opened(storage)).records).toEqual([sites[0], ...grown.slice(1, 499), ...grown.slice(500)]);
});

test('a save that splits a chunk and is cut short before its cursor loses no record', async () => {
  const { storage, cache } = await savedSites();
  sites.forEach((site) => cache.place('locations', withLongNotes(site), site));
  const { write } = storage;
  storage.write = (pairs) => (pairs[0][0] === 'cache|index' ? Promise.reject(new Error('Closed')) : write(pairs));
  await expect(cache.save({ cursor: 'second' })).rejects.toThrow('Closed');
  expect(await opened(storage)).toMatchObject({ records: sites, state: { cursor: 'first' } });
});
