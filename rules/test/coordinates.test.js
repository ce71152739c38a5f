import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseDegrees, parsePoint, writePoint } from '../index.js';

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
