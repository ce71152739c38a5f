import { randomUUID } from 'node:crypto';
import { between, happens, OPENED_AT, pick } from './chance.mjs';

const FAILING_SHARE = 0.04;

const check = (label, kind, details) => ({ id: randomUUID(), label, kind, required: true, ...details });
const template = (title, durationMin, checks) => ({ id: randomUUID(), title, durationMin, checks });

export const INSPECTION = template('Annual inspection', 60, [
  check('Fence and gate secure', 'pass_fail'),
  check('Warning signs in place', 'pass_fail'),
  check('Oil temperature', 'number', { unit: '°C', min: 20, max: 85 }),
  check('Vegetation', 'choice', { options: ['Clear', 'Some growth', 'Overgrown'] }),
  check('Photo of the compound', 'photo', { required: false }),
]);

export const BATTERY_TEST = template('Test the backup battery', 30, [
  check('Terminals clean and tight', 'pass_fail'),
  check('Float voltage', 'number', { unit: 'V', min: 120, max: 128 }),
]);

export const anySeverity = () => pick(['minor', 'minor', 'minor', 'major', 'major', 'major', 'dangerous']);

/** An answer to a required check, which now and then fails it. */
export const answerTo = ({ id, kind, min, max, options }) => {
  if (kind === 'choice') return { checkId: id, value: pick(options) };
  if (!happens(FAILING_SHARE)) return { checkId: id, value: kind === 'number' ? between(min, max) : 'pass' };
  return { checkId: id, value: kind === 'number' ? max + between(2, 9) : 'fail', severity: anySeverity() };
};

export const addTemplates = ({ dispatcher }) => {
  [INSPECTION, BATTERY_TEST].forEach((fields) => dispatcher.queue('template.create', fields, OPENED_AT));
  return dispatcher.send();
};
