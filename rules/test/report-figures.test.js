import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeOf, formatFigure, periodBefore, reportFileName } from '../index.js';

test('the period before is as long as the report, or as the part of it that has begun', () => {
  const before = (from, to, today = '2030-01-01') => Object.values(periodBefore({ from, to }, today)).join(' ');
  assert.equal(before('2024-03-04', '2024-03-10'), '2024-02-26 2024-03-03');
  assert.equal(before('2024-03-01', '2024-03-31'), '2024-02-01 2024-02-29');
  assert.equal(before('2024-01-01', '2024-12-31'), '2023-01-01 2023-12-31');
  assert.equal(before('2024-03-01', '2024-03-31', '2024-03-09'), '2024-02-01 2024-02-09');
  assert.equal(before('2024-03-01', '2024-03-31', '2024-03-30'), '2024-02-01 2024-02-29');
});

test('a change is worded from the figures as they are shown', () => {
  const change = (key, now, before) => changeOf(key, { [key]: now, previous: { [key]: before } }).text;
  assert.equal(change('visitCount', 1200, 80), 'Up 1,120 from 80');
  assert.equal(change('onTimeShare', 0.75, 0.8), 'Down 5 points from 80%');
  assert.equal(change('onTimeShare', 0.801, 0.8), 'No change');
  assert.equal(change('onTimeShare', null, 0.8), 'Was 80%');
  assert.equal(change('timeOnSiteMin', 3000, 1500), 'Up from 25 h 0 min');
  assert.equal(formatFigure('onTimeShare', 0.999), '99%');
});

test('a file is named for its filter, with nothing that a file system would refuse', () => {
  const nameOf = (...choices) => reportFileName({ from: '2024-03-04', to: '2024-03-10' }, choices, 'pdf');
  assert.equal(nameOf(), 'report-2024-03-04-to-2024-03-10.pdf');
  assert.equal(nameOf({ id: 'x-1a2b', name: '../北区: "A"' }), 'report-2024-03-04-to-2024-03-10-北区-A-1a2b.pdf');
});
