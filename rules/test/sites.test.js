import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldForSearch, LIMITS } from '../index.js';
import { createWorld, minute } from './support/world.js';

const worldWithFields = () => {
  const world = createWorld();
  for (const [id, kind] of Object.entries({ hazard: 'text', kV: 'number', built: 'date' }))
    world.act('editor', 'siteField.create', { id, label: id, kind });
  return {
    ...world,
    fill: (who, fields, item) => world.act(who, 'location.update', { id: 'site', fields }, item),
    fields: () => world.records.get('locations', 'site').fields,
  };
};

test('a site field holds only its kind of value, and null clears it', () => {
  const { act, fill, fields } = worldWithFields();
  for (const wrong of [{ kV: '11' }, { built: '2026-02-31' }, { hazard: 1 }, { hazard: {} }, { other: 'x' }])
    assert.equal(fill('editor', wrong).refusal.code, 'invalid');
  fill('editor', { kV: 0, built: '2026-02-28', hazard: 'Dog' });
  fill('editor', { built: null, hazard: ' ' });
  assert.deepEqual(fields(), { kV: 0 });
  assert.equal(act('editor', 'siteField.update', { id: 'kV', kind: 'date' }).refusal.code, 'site_field_used');
  act('admin', 'siteField.delete', { id: 'built' });
  fill('editor', { built: '2026-01-01', kV: 11 });
  assert.deepEqual(fields(), { kV: 11 });
});

test('edits of a site’s fields merge key by key, and the later of two wins', () => {
  const { fill, fields } = worldWithFields();
  fill('admin', { hazard: 'Asbestos' }, { now: minute(20) });
  const offline = { now: minute(30), at: minute(10), base: { fields: { hazard: null, kV: null } } };
  const { conflicts } = fill('editor', { hazard: 'Dog', kV: 11 }, offline);
  assert.deepEqual(fields(), { hazard: 'Asbestos', kV: 11 });
  assert.deepEqual(
    conflicts.map(({ field, kept, lost }) => [field, kept, lost]),
    [['fields.hazard', 'Asbestos', 'Dog']],
  );
});

test('a site’s history has each edit with what it replaced, its deletion and its restoring', () => {
  const { act, records } = worldWithFields();
  act('admin', 'location.create', { id: 'mill', name: 'Mill', lat: 1, lng: 2, notes: 'Gate' });
  act('editor', 'location.update', { id: 'mill', name: 'Mill', lat: 3, notes: '', fields: { kV: 11 } });
  for (const op of ['location.delete', 'location.restore']) act('admin', op, { id: 'mill' });
  const entries = records.where('history', 'locationId', 'mill');
  assert.deepEqual(
    entries.map(({ action }) => action),
    ['edited', 'deleted', 'restored'],
  );
  assert.deepEqual(entries[0].from, { position: { lat: 1, lng: 2 }, notes: 'Gate', 'fields.kV': null });
});

test('labels and region names are unique, though namesakes from the first release can still be edited', () => {
  const { act, records } = worldWithFields();
  const codeOf = (...operation) => act('admin', ...operation).refusal?.code;
  assert.equal(codeOf('siteField.create', { id: 'again', label: 'HAZARD' }), 'site_field_taken');
  for (let count = 3; count < LIMITS.siteFields; count += 1)
    codeOf('siteField.create', { id: `f${count}`, label: `F${count}` });
  assert.equal(codeOf('siteField.create', { id: 'last', label: 'Last' }), 'too_many_site_fields');
  for (const name of ['North', 'NORTH']) records.set('regions', name, { id: name, name });
  assert.equal(codeOf('region.create', { id: 'third', name: 'north' }), 'region_taken');
  assert.equal(codeOf('region.update', { id: 'NORTH', name: 'NORTH', colour: '#ffffff' }), undefined);
  assert.equal(codeOf('region.update', { id: 'NORTH', name: 'North' }), 'region_taken');
});

test('a search finds a name however its marks and digits are typed', () => {
  const searches = {
    "O'Hare": ['O’Hare', 'ohare', 'O´Hare'],
    'Kiosk 14-B': ['14b', '14–B'],
    أبراج: ['ابراج'],
    '٧': ['7'],
    7: ['۷'],
  };
  for (const [name, typed] of Object.entries(searches))
    for (const search of typed) assert.ok(foldForSearch(name).includes(foldForSearch(search)), search);
  assert.ok(!foldForSearch('6.6 kV').includes('66'));
});
