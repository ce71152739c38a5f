import { wordsOf } from './words.js';

// prettier-ignore
const SHORT_FORMS = new Map(Object.entries({
  terrace: 'tce', ter: 'tce', drive: 'dr', lane: 'ln', place: 'pl', court: 'ct', crescent: 'cres', parade: 'pde',
  close: 'cl', square: 'sq', parkway: 'pkwy', av: 'ave', caddesi: 'cd', cad: 'cd', sokak: 'sk', sokagi: 'sk',
  north: 'n', south: 's', east: 'e', west: 'w',
}));

const isHouseNumber = (word = '') => /^\d+[a-z]?$/.test(word);
const joined = (words) => words.map((word) => SHORT_FORMS.get(word) ?? word).join(' ');

export const streetKeyOf = (name) => joined(wordsOf(name));

/**
 * The streets that these parts of an address may name, as a map from each one's key to the house number beside it.
 * A name runs from one number or comma to the next, so "Old Mill Lane" is never taken for "Mill Lane".
 */
export const streetsNamedIn = (parts) => {
  const streets = new Map();
  parts.forEach((words, part) => {
    const loneNumber = [parts[part - 1], parts[part + 1]].find(
      (other) => other?.length === 1 && isHouseNumber(other[0]),
    );
    for (let from = 0; from < words.length; from += 1) {
      if (from > 0 && !isHouseNumber(words[from - 1])) continue;
      for (let to = from + 1; to <= words.length; to += 1) {
        const name = words.slice(from, to);
        if ((to < words.length && !isHouseNumber(words[to])) || name.every(isHouseNumber)) continue;
        streets.set(joined(name), words[from - 1] ?? words[to] ?? loneNumber?.[0]);
      }
    }
  });
  return streets;
};

/** 2 if a map's house number, such as "15;17" or "177-183", names the wanted one, 1 if it spans it, and otherwise 0. */
export const numberFit = (written, wanted) => {
  const entries = written.toLowerCase().replace(/\s/g, '').split(/[;,]/);
  const ranges = entries.map((entry) => entry.split(/[-–]/));
  if (ranges.flat().includes(wanted)) return 2;
  const number = parseInt(wanted, 10);
  const spans = (range) => {
    const [first, last = first] = range.map((end) => parseInt(end, 10));
    return number >= first && number <= last && (number - first) % 2 === 0;
  };
  return ranges.some(spans) ? 1 : 0;
};
