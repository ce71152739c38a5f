import { distanceKm } from '@field-service/rules';
import { loadGazetteer } from './gazetteer.js';
import { keyOf, wordsOf } from './words.js';

const { places, areas, names } = loadGazetteer();

const LONGEST_NAME_WORDS = 6;
const MAX_TOWNS = 8;
const LARGE_TOWN = 50_000;
const CITY_REACH_KM = 35;
const NEARBY_KM = 150;
// Each weight is worth that many powers of ten in population.
const WEIGHTS = {
  area: 5,
  ownName: 1.5,
  wholePart: 2,
  perWord: 1,
  nearSites: 3,
  unexplainedPart: -1.5,
  strayVillage: -9,
};
const STREET_WORDS = new Set(
  'st rd ave lane ln way drive close place square court boulevard blvd strasse str weg platz cad caddesi cd sokak sk mah mahallesi'.split(
    ' ',
  ),
);
const STREET_PREFIXES = new Set('rue via viale calle avenida rua ul ulica de du di da'.split(' '));

const isNumber = (word) => /\d/.test(word);
const isCountry = (code) => !code.includes('.');
const areasOf = ({ country, province, county }) => [
  country,
  `${country}.${province}`,
  `${country}.${province}.${county}`,
];

/** Every run of words within one comma-separated part. `start` and `end` count words through the whole address. */
const phrasesOf = (parts) => {
  const phrases = [];
  let offset = 0;
  parts.forEach((words, part) => {
    for (let from = 0; from < words.length; from += 1) {
      for (let to = from + 1; to <= Math.min(words.length, from + LONGEST_NAME_WORDS); to += 1) {
        const key = words.slice(from, to).join(' ');
        const [before, after] = [words.slice(0, from), words.slice(to)];
        if (!isNumber(key)) phrases.push({ key, part, start: offset + from, end: offset + to, before, after });
      }
    }
    offset += words.length;
  });
  return phrases;
};

const namesStreet = ({ before, after }) => STREET_WORDS.has(after[0]) || STREET_PREFIXES.has(before.at(-1));
// Postcodes and two-letter province codes stand beside a town's name.
const isCode = (word) => isNumber(word) || word.length === 2;
const fillsPart = ({ before, after }) => before.every(isNumber) && after.every(isCode);

/** Whether the address ends in a country that the place is not in. Two letters could as well be a province. */
const isElsewhere = (place, later, lastPart) =>
  later.some((phrase) => {
    const codes = phrase.part === lastPart && phrase.key.length > 2 && fillsPart(phrase) && areas.get(phrase.key);
    return codes && codes.some(isCountry) && !codes.some((code) => areasOf(place).includes(code));
  });

/** A village far from the city named after it is more likely a namesake of one of that city's districts. */
const isStrayVillage = (place, later) =>
  place.population < LARGE_TOWN / 10 &&
  place.country !== 'US' &&
  later.some(({ key }) =>
    places
      .get(key)
      ?.some(
        (city) =>
          city.population > LARGE_TOWN * 20 &&
          areasOf(city)[1] === areasOf(place)[1] &&
          distanceKm(city, place) > CITY_REACH_KM,
      ),
  );

/** How well the place fits as the meaning of the phrase, or null if it cannot be meant. */
const judge = (place, phrase, { phrases, parts, near }) => {
  const later = phrases.filter(({ start }) => start >= phrase.end);
  if (isElsewhere(place, later, parts.length - 1)) return null;
  const own = areasOf(place);
  const qualifiers = later.filter(({ key }) => areas.get(key)?.some((code) => own.includes(code)));
  const isOwnName = keyOf(place.name) === phrase.key;
  const isAlone = fillsPart(phrase);
  const endsPart = phrase.after.every(isCode);
  const followsStreet = phrase.before.some((word) => isNumber(word) || STREET_WORDS.has(word));
  const isQualified = qualifiers.some(({ start }) => start === phrase.end);
  const isLarge = place.population >= LARGE_TOWN;
  // Nearly any word is some village's name, so one among other words needs more to speak for it.
  if (!isAlone && !isQualified && !(endsPart && (isLarge ? isOwnName || followsStreet : isOwnName && followsStreet)))
    return null;

  const levels = own.filter((code) => qualifiers.some(({ key }) => areas.get(key).includes(code)));
  const unexplained = parts.filter(
    (words, part) => part > phrase.part && !words.every(isNumber) && !qualifiers.some((one) => one.part === part),
  );
  const features = {
    area: levels.some(isCountry) + levels.some((code) => !isCountry(code)),
    ownName: isOwnName,
    wholePart: isAlone || isQualified,
    perWord: phrase.end - phrase.start,
    nearSites: near.some((site) => distanceKm(site, place) < NEARBY_KM),
    unexplainedPart: unexplained.length,
    strayVillage: isStrayVillage(place, later),
  };
  const score = Object.entries(features).reduce(
    (sum, [name, value]) => sum + WEIGHTS[name] * value,
    Math.log10(place.population + 100),
  );
  return { place, score, isWholeAddress: phrase.start === 0 && !unexplained.length };
};

const labelOf = (place) => {
  const [country, province] = areasOf(place).map((code) => names.get(code));
  return [...new Set([place.name, province, country])].filter(Boolean).join(', ');
};

/** The towns that a postal address may be in, best first. `near` holds points of the workspace's sites. */
export default ({ address, near }) => {
  const parts = address
    .split(/[,;/\n]/)
    .map(wordsOf)
    .filter((words) => words.length);
  const phrases = phrasesOf(parts);
  const isTownName = (phrase) => {
    const isClosingCountry = phrase.start > 0 && areas.get(phrase.key)?.some(isCountry);
    const isCityState = () => places.get(phrase.key)?.some((place) => place.population > LARGE_TOWN * 10);
    const isClosingCode =
      phrase.start > 0 && isCode(phrase.key) && /^[a-z]+$/.test(phrase.key) && phrase.part === parts.length - 1;
    return !namesStreet(phrase) && !isClosingCode && (!isClosingCountry || isCityState());
  };
  const ranked = phrases
    .filter(isTownName)
    .flatMap((phrase) => (places.get(phrase.key) ?? []).map((place) => judge(place, phrase, { phrases, parts, near })))
    .filter(Boolean)
    .sort((a, b) => b.score - a.score);
  return ranked
    .filter(({ place }, index) => ranked.findIndex((other) => other.place === place) === index)
    .slice(0, MAX_TOWNS)
    .map(({ place, isWholeAddress }) => ({ label: labelOf(place), lat: place.lat, lng: place.lng, isWholeAddress }));
};
