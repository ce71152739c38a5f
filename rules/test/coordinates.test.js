import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { hasAmbiguousO, parseDegrees, parsePoint, writePoint } from '../index.js';

test('an angle is read in each usual notation', () => {
  for (const text of ['-1.5', ' −1,5 ', '1.5 W', 's 1.5°', `1°30'00"W`, '1° 30′ S', '-1:30:00', '1 30 0 W', -1.5])
    assert.equal(parseDegrees(text), -1.5, text);
  assert.equal(parseDegrees(`-0°30'`), -0.5);
  assert.equal(parseDegrees('-0'), 0);
  for (const text of [`+1°30'`, '１．５', '1.5e+00', `1°29'60"`, `1°30,0'N`])
    assert.equal(parseDegrees(text), 1.5, text);
});

test('a hemisphere must agree with the axis asked for, and decides the order of a pair', () => {
  assert.deepEqual([parseDegrees('1.5 W', 'lng'), parseDegrees('1.5 W', 'lat')], [-1.5, null]);
  for (const text of ['-1.25, 52.5', '52.5 N, 1.25 W', 'POINT (-1.25 52.5)'])
    assert.deepEqual(parsePoint(text, { longitudeFirst: true }), { lat: 52.5, lng: -1.25 }, text);
});

test('blanks and nonsense are null, never zero', () => {
  for (const text of [
    '',
    '  ',
    null,
    undefined,
    'N',
    'n/a',
    '-',
    `1°75'`,
    '1.2.3',
    '0x10',
    'approx 5',
    `1.5°30'`,
    'N 1 S',
  ])
    assert.deepEqual([parseDegrees(text), parsePoint(text)], [null, null], text);
  for (const text of [',', '52.5,', '52,5', '91, 0', '0, 181', '1N 2N', 'POINT EMPTY', 'https://maps.app.goo.gl/a'])
    assert.equal(parsePoint(text), null, text);
});

test('a position is read in each usual notation', () => {
  for (const text of [
    '52.5, -1.25',
    '52.5,-1.25',
    '(52.5 -1.25)',
    '[52,5; -1,25]',
    '52,5, -1,25',
    '52,5 -1,25',
    '52,5,-1,25',
    `52°30'00"N 1°15'00"W`,
    `N 52° 30' W 1° 15'`,
    '1.25 W, 52.5 N',
    'POINT (-1.25 52.5)',
    'SRID=4326;POINT Z(-1.25 52.5 80)',
    'https://www.google.com/maps/@52.5,-1.25,15z',
    'https://www.google.com/maps/search/?api=1&query=52.5%2C-1.25',
    'https://www.google.com/maps/place/Mill/@52.4,-1.2,17z/data=!3m1!4b1!8m2!3d52.5!4d-1.25',
  ])
    assert.deepEqual(parsePoint(text), { lat: 52.5, lng: -1.25 }, text);
});

test('any position survives being written and read', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);
  const survives = (lat, lng) => assert.deepEqual(parsePoint(writePoint({ lat, lng })), { lat, lng });
  fc.assert(fc.property(degrees(90), degrees(180), survives), { seed: 1 });
});

test('a link gives the place that it means, not the centre of its view', () => {
  for (const link of [
    '?ll=48.1,11.5&q=48.2,11.6',
    'place/Mill/@48.1,11.5,17z/data=!8m2!3d48.3!4d11.7!3m5!8m2!3d48.2!4d11.6',
    'dir/48.3,11.7/48.2,+11.6/@48.1,11.5,12z/data=!3m1',
    'dir/Depot/48.2,11.6/@48.1,11.5,12z/data=!2m2!1d11.7!2d48.3!1m0',
    'dir/Depot/Mill/@48.1,11.5,12z/data=!2m2!1d11.7!2d48.3!1m5!2m2!1d11.6!2d48.2',
    'dir/?api=1&origin=48.3,11.7&destination=48.2%2C11.6',
  ])
    assert.deepEqual(parsePoint(`https://www.google.com/maps/${link}`), { lat: 48.2, lng: 11.6 }, link);
  assert.equal(parsePoint('https://www.google.com/maps/dir/48.3,11.7/Mill/@48.1,11.5,12z'), null);
});

test('a hemisphere may stand for the degree sign, and O is never guessed', () => {
  assert.deepEqual(parsePoint(`48N12'00" 11W30'`), { lat: 48.2, lng: -11.5 });
  assert.deepEqual([parsePoint('48,2° N, 11,6° O'), hasAmbiguousO('48,2° N, 11,6° O')], [null, true]);
  assert.deepEqual(parsePoint('48,2° N, 11,6° O', { letterO: 'E' }), { lat: 48.2, lng: 11.6 });
});

test('any text gives a position on the earth or none', () => {
  const piece = fc.constantFrom(
    ...'0123456789.,;°\'" -NSEWO(/@%',
    '!3d',
    '!4d',
    '?q=',
    '/dir/',
    'POINT (',
    '9'.repeat(500),
  );
  const pieces = fc.array(piece, { size: 'medium' }).map((some) => some.join(''));
  const isSound = (start, text) => {
    const [point, angle] = [parsePoint(start + text), parseDegrees(text)];
    return (!point || (Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180)) && !Number.isNaN(angle);
  };
  const start = fc.constantFrom('', 'geo:', 'https://maps.google.com/');
  fc.assert(fc.property(start, fc.oneof(pieces, fc.fullUnicodeString()), isSound), { seed: 1, numRuns: 2_000 });
});
