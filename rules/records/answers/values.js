import { invalidField } from '../../errors.js';
import { counted } from '../../text.js';

export const VERDICT_LABELS = { pass: 'Pass', fail: 'Fail', na: 'Not applicable' };

const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** The number in text that was typed with a decimal point or comma, or NaN. */
export const readDecimal = (text) => {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL.test(plain) ? Number(plain) : NaN;
};

const refuse = (message) => {
  throw invalidField('value', message);
};

const among = (options, value) =>
  options.includes(value) ? value : refuse(`The answer must be one of: ${options.join(', ')}.`);

const READERS = {
  pass_fail: (value) => among(Object.keys(VERDICT_LABELS), value),
  choice: (value, { options }) => among(options, value),
  number: (value) => {
    const number = typeof value === 'string' ? readDecimal(value) : value;
    return Number.isFinite(number) ? number : refuse('Enter a number, such as 12.5 or 12,5.');
  },
  text: (value) => (typeof value === 'string' && value ? value : refuse('The answer must be some text.')),
  photo: () => refuse('This check is answered by adding a photo to it.'),
};

/** The value to store for what was given as the answer to a check. Throws a Refusal if it is no answer to that. */
export const readAnswer = (check, value) => READERS[check.kind](value, check);

export const failsCheck = ({ kind, min = -Infinity, max = Infinity }, value) =>
  kind === 'number' ? value < min || value > max : kind === 'pass_fail' && value === 'fail';

const withUnit = (text, unit) => (unit ? `${text} ${unit}` : `${text}`);

/** An answer as people read it: "Pass", "12.5 bar", "2 photos". */
export const answerText = ({ kind, value, unit }) => {
  if (kind === 'pass_fail') return VERDICT_LABELS[value];
  return kind === 'photo' ? counted(value, 'photo') : withUnit(value, unit);
};

/** A check's limits as people read them, or null: "10 to 80 °C", "at most 80 °C". */
export const limitsText = ({ min, max, unit }) => {
  if (min === undefined) return max === undefined ? null : withUnit(`at most ${max}`, unit);
  return withUnit(max === undefined ? `at least ${min}` : `${min} to ${max}`, unit);
};
