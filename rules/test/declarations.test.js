import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Decision } from '../engine/decision.js';
import { AS_PARENT, Kind, NEVER, RecordSet, Refusal, sentenceOf } from '../index.js';

const KIND = { name: 'remarks', noun: 'remark', fields: { text: {} }, ageing: NEVER };

test('a kind must say who sees it, and name the parent that it follows', () => {
  assert.throws(() => new Kind(KIND), /must declare its visibility/);
  assert.throws(() => new Kind({ ...KIND, visibility: AS_PARENT }), /needs isParent/);
});

test('a rule fails loudly where the server could not read, or would not send, what the phone does', () => {
  const decision = new Decision({}, { actor: {}, records: new RecordSet() });
  assert.throws(() => decision.records.all('tasks'), /not declared with isFew/);
  assert.throws(() => decision.records.where('tasks', 'description', 'Inspect'), /not among that kind's lookups/);
  assert.throws(() => decision.create('notes', { id: 'note', mood: 'good' }), /mood is not a declared field/);
  assert.deepEqual(decision.records.all('members'), []);
});

test('a refusal travels as a code and its values, and one from a newer server keeps its message', () => {
  const { message, ...sent } = new Refusal('location_deleted', { name: 'Pump' }).toJSON();
  assert.deepEqual(sent, { code: 'location_deleted', values: { name: 'Pump' } });
  assert.equal(sentenceOf(sent), message);
  assert.equal(sentenceOf({ code: 'not_yet_known', message: 'As sent.' }), 'As sent.');
});

test('records that are added in bulk are listed, counted and found like any others', () => {
  const sites = [{ id: 'a', regionId: 'north' }, { id: 'b', regionId: 'north', deleted: true }, { id: 'c' }];
  const loaded = () => {
    const records = new RecordSet();
    records.addAll('locations', sites.slice(0, 2));
    records.addAll('locations', sites.slice(2));
    return records;
  };
  assert.deepEqual([loaded().all('locations'), loaded().liveLocations], [sites, 2]);
  assert.equal(loaded().get('locations', 'c'), sites[2]);

  const records = loaded();
  assert.deepEqual(records.where('locations', 'regionId', 'north'), sites.slice(0, 2));
  assert.equal(records.set('locations', 'a'), sites[0]);
  records.addAll('locations', [{ id: 'd', regionId: 'north' }]);
  const idsOf = (list) => list.map(({ id }) => id);
  assert.deepEqual(idsOf(records.where('locations', 'regionId', 'north')), ['b', 'd']);
  assert.deepEqual([idsOf(records.all('locations')), records.liveLocations], [['b', 'c', 'd'], 2]);
});
