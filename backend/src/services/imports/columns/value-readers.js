import { quoted } from '../unreadable.js';
import { DATE_ORDERS, readDate } from './dates.js';
import { DECIMAL_MARKS, readNumber } from './numbers.js';

const NO_VALUE = /^(-+|–|\?|#?n\/?a|nan|null|none|unknown|tb[acd]|#(div\/0|value|ref|num|name)[!?])$/i;
// A number would lose a leading zero, the last digits of a long one, or the spaces of a telephone number.
const IDENTIFIER = /^0\d|^\d{16,}$|^\d{3} \d{3} \d{3}$/;

// Numbers and dates can each be written in two ways. `choice` names the answer by which the user says which.
const NOTATIONS = {
  number: {
    ways: DECIMAL_MARKS,
    read: readNumber,
    choice: 'decimalMark',
    ask: (header, text) => `Which number is ${quoted(text)} under "${header}"?`,
    titleOf: String,
  },
  date: {
    ways: DATE_ORDERS,
    read: readDate,
    choice: 'dateOrder',
    ask: (header, text) => `Day and month could be swapped under "${header}". Which date is ${quoted(text)}?`,
    titleOf: (day) => new Date(day).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' }),
  },
};

const distinctOf = (values) => [...new Set(values)].filter((text) => !NO_VALUE.test(text));

/** The kind of site field that holds every one of these values without loss. */
export const kindOf = (values) => {
  const texts = distinctOf(values);
  const holdsAll = ({ ways, read }) => ways.some((way) => texts.every((text) => read(text, way) !== null));
  if (!texts.length) return 'text';
  if (holdsAll(NOTATIONS.number)) return texts.some((text) => IDENTIFIER.test(text)) ? 'text' : 'number';
  return holdsAll(NOTATIONS.date) ? 'date' : 'text';
};

/**
 * How to read a column as numbers or dates. Gives `read(text)`, which is null for no value and undefined for one that
 * cannot be read; or a `question`, where the values allow both ways of writing and `answers` does not say which.
 */
export const readerOf = ({ header, values }, kind, answers) => {
  const { ways, read, choice, ask, titleOf } = NOTATIONS[kind];
  const texts = distinctOf(values);
  const readings = ways.map((way) => {
    const found = texts.map((text) => [text, read(text, way)]);
    return new Map(found.filter(([, value]) => value !== null));
  });
  const [first, second] = readings;
  const isDisputed = (text) => first.has(text) && second.has(text) && first.get(text) !== second.get(text);
  const disputed = first.size === second.size && texts.find(isDisputed);
  if (disputed && !answers[choice]) {
    const options = ways.map((value) => ({ value, title: titleOf(read(disputed, value)) }));
    return { question: { choice, message: ask(header, disputed), options } };
  }
  const fuller = second.size > first.size ? second : first;
  const reading = disputed ? readings[ways.indexOf(answers[choice])] : fuller;
  return { read: (text) => reading.get(text) ?? (!text || NO_VALUE.test(text) ? null : undefined) };
};
