import { wordsOf } from './words.js';

const LONGEST_NAME_WORDS = 6;
const MAX_WORDS = 24;
const setOf = (words) => new Set(words.split(/\s+/));
const STREET_WORDS = setOf(`st rd ave lane ln way drive dr close place square court blvd hwy parkway str weg platz
  cad caddesi cd sokak sk mah mahallesi`);
const STREET_PREFIXES = setOf('rue via viale calle avenida rua ul ulica de du di da');

const isNumber = (word = '') => /\d/.test(word);
const endsStreet = (word) => isNumber(word) || STREET_WORDS.has(word);
// Postcodes and two-letter province codes stand beside a town's name.
const isCode = (word) => isNumber(word) || word.length === 2;

// The town is near the end of an address, so a long one is cut from the front.
const partsOf = (address) => {
  const parts = address.split(/[,;/\n]/).map(wordsOf);
  for (let excess = parts.flat().length - MAX_WORDS, part = 0; excess > 0; part += 1)
    excess -= parts[part].splice(0, excess).length;
  return parts.filter((words) => words.length);
};

const phraseAt = (parts, part, from, to) => {
  const earlier = parts.slice(0, part).flat();
  const [before, after] = [parts[part].slice(0, from), parts[part].slice(to)];
  const isFirstOfSeveral = part === 0 && parts.length > 1;
  return {
    part,
    start: earlier.length + from,
    end: earlier.length + to,
    partsBefore: [...parts.slice(0, part), before],
    endsPart: after.every(isCode),
    fillsPart: before.every(isNumber) && after.every(isCode),
    precedesNumber: isNumber(after[0]),
    namesStreet: STREET_WORDS.has(after[0]) || STREET_PREFIXES.has(before.at(-1)),
    // "Junín 1116, Recoleta" is a street, though "Sydney 2000, Australia" is a town.
    mayNameStreet: isFirstOfSeveral && after.some(isNumber),
    sharesPartWithStreet: before.some(endsStreet),
    followsStreet: from ? endsStreet(before.at(-1)) : part === 1 && earlier.some(endsStreet),
  };
};

/** The areas that close an address, such as "New Mexico" and "USA". The longest name at each spot is taken. */
const closingAreas = (phrases, words) => {
  const closing = [];
  for (let end = words.length; end > 0;) {
    const area = phrases.find((phrase) => phrase.end === end && phrase.areas.length);
    if (!area && !isCode(words[end - 1])) break;
    if (area) closing.push(area);
    end = area ? area.start : end - 1;
  }
  return closing;
};

/**
 * An address as its comma-separated `parts` that hold words, and its `phrases`: each run of words within one part
 * that names `places` or `areas`. A phrase's `start` and `end` count words through the whole address, and its
 * `partsBefore` are the words that lead up to it.
 */
export const readAddress = (address, { placesNamed, areasNamed }) => {
  const parts = partsOf(address);
  const all = [];
  parts.forEach((words, part) => {
    for (let from = 0; from < words.length; from += 1) {
      const last = Math.min(words.length, from + LONGEST_NAME_WORDS);
      for (let to = from + 1; to <= last && !isNumber(words[to - 1]); to += 1) {
        const key = words.slice(from, to).join(' ');
        const [places, areas] = [placesNamed(key), areasNamed(key)];
        if (places.length || areas.length) all.push({ key, places, areas, ...phraseAt(parts, part, from, to) });
      }
    }
  });
  const closing = closingAreas(all, parts.flat());
  // "Mexico" says nothing inside "New Mexico".
  const isFragment = (phrase) =>
    closing.some((area) => area !== phrase && area.start > 0 && area.start <= phrase.start && phrase.end <= area.end);
  return {
    parts: parts.flatMap((words, part) => (words.every(isNumber) ? [] : [part])),
    phrases: all.filter((one) => !isFragment(one)).map((one) => ({ ...one, isClosing: closing.includes(one) })),
  };
};
