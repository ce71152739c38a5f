import { distanceKm } from '@field-service/rules';
import { readAddress } from './address.js';
import { keyOf } from './words.js';

const MAX_TOWNS = 8;
const VILLAGE = 5_000;
const LARGE_TOWN = 50_000;
const METROPOLIS = 1_000_000;
const CITY_REACH_KM = 35;
const NEARBY_KM = [150, 40];
// Each weight is worth that many powers of ten in population.
const WEIGHTS = {
  area: 5,
  ownName: 1.5,
  wholePart: 2,
  perWord: 1,
  nearSites: 2.2,
  unexplainedPart: -1.5,
  likelyStreet: -4,
  strayVillage: -9,
};

const isCountry = (code) => !code.includes('.');
const isCountryOrProvince = (code) => code.split('.').length < 3;
const holds = ({ areas }, place) => areas.some((code) => place.areas.includes(code));
const isDistrictOf = ({ places }, place) =>
  places.some(
    (city) => city.id !== place.id && city.population >= LARGE_TOWN && distanceKm(city, place) < CITY_REACH_KM,
  );

/**
 * Whether a place must lie in the area that the phrase names. Postal counties are often not the gazetteer's, and two
 * letters could be the code of a province that it lacks, unless a ZIP code follows them.
 */
const isBinding = ({ isClosing, key, areas, precedesNumber }) => {
  if (key.length > 2 || key === 'uk') return isClosing && areas.some(isCountryOrProvince);
  return isClosing && precedesNumber && areas.includes(`US.${key.toUpperCase()}`);
};

/** Whether the phrase means a country or province, rather than this town of the same name. */
const meansArea = (phrase, place, { isInCountry, isInProvince, nearness }) => {
  const { key, areas, start, followsStreet } = phrase;
  if (start > 0 && /^[a-z]{2}$/.test(key)) return true;
  const hasRival = areas.some((code) => isCountryOrProvince(code) && code.startsWith(place.areas[0]));
  if (!isBinding(phrase) || isInProvince || (isInCountry && !hasRival)) return false;
  const standsForTown = start === 0 || followsStreet;
  if (areas.some(isCountry)) return !(standsForTown && holds(phrase, place));
  const isLarge = place.population >= LARGE_TOWN;
  const isInArea = areas.some((code) => place.areas.includes(code) && (isLarge || isCountryOrProvince(code)));
  return !isInArea && !(standsForTown && (isLarge || nearness));
};

/** A village far from the city named after it is more likely a namesake of one of that city's districts. */
const isStrayVillage = (place, later) =>
  place.population < VILLAGE &&
  place.areas[0] !== 'US' &&
  later
    .flatMap(({ places }) => places)
    .some(
      (city) =>
        city.population > METROPOLIS && city.areas[1] === place.areas[1] && distanceKm(city, place) > CITY_REACH_KM,
    );

/** 2 for a place among the workspace's sites, 1 for one in their part of the world, and otherwise 0. */
const nearnessOf = (place, near) => {
  const distances = near.filter(({ lat }) => Math.abs(lat - place.lat) < 2).map((site) => distanceKm(site, place));
  return NEARBY_KM.filter((reach) => distances.some((distance) => distance < reach)).length;
};

/** How well the place fits as the meaning of the phrase, or null if it cannot be meant. */
const judge = (place, phrase, { phrases, parts }, near) => {
  const later = phrases.filter(({ start }) => start >= phrase.end);
  const qualifiers = later.filter((other) => holds(other, place) || (other.endsPart && isDistrictOf(other, place)));
  if (later.some((other) => isBinding(other) && !qualifiers.includes(other))) return null;
  const isInCountry = qualifiers.some(({ areas }) => areas.includes(place.areas[0]));
  const isInProvince = qualifiers.some(({ areas }) => !areas.includes(place.areas[0]));
  const nearness = nearnessOf(place, near);
  if (meansArea(phrase, place, { isInCountry, isInProvince, nearness })) return null;

  // Nearly any word is some village's name, so one among other words needs more to speak for it.
  const isOwnName = keyOf(place.name) === phrase.key;
  const standsOut = phrase.fillsPart || qualifiers.some(({ start }) => start === phrase.end);
  const isLarge = place.population >= LARGE_TOWN;
  const isPlausible = isOwnName ? isLarge || phrase.sharesPartWithStreet : isLarge && phrase.followsStreet;
  if (!standsOut && !(phrase.endsPart && isPlausible)) return null;

  const unexplained = parts.filter((part) => part > phrase.part && !qualifiers.some((one) => one.part === part));
  const features = {
    area: isInCountry + isInProvince,
    ownName: isOwnName,
    wholePart: standsOut,
    perWord: phrase.end - phrase.start,
    nearSites: nearness,
    unexplainedPart: unexplained.length,
    likelyStreet: phrase.mayNameStreet,
    strayVillage: isStrayVillage(place, later),
  };
  const score = Object.entries(features).reduce(
    (sum, [name, value]) => sum + WEIGHTS[name] * value,
    Math.log10(place.population + 100),
  );
  return { place, score, partsBefore: phrase.partsBefore, isWholeAddress: phrase.start === 0 && !unexplained.length };
};

/** About how far a town's streets reach from its middle: 3 km for a village, 8 km for 100,000 people. */
const reachOf = ({ population }) => Math.min(CITY_REACH_KM, Math.max(3, Math.sqrt(population) / 40));

/** The towns that a postal address may be in, best first. `near` holds points of the workspace's sites. */
export const findTowns = (gazetteer, text, near) => {
  const address = readAddress(text, gazetteer);
  const ranked = address.phrases
    .filter(({ namesStreet }) => !namesStreet)
    .flatMap((phrase) => phrase.places.map((place) => judge(place, phrase, address, near)))
    .filter(Boolean)
    .sort((a, b) => b.score - a.score);
  const towns = new Map();
  for (const { place, partsBefore, isWholeAddress } of ranked) {
    const { id, name, lat, lng, areas } = place;
    const [country, province] = areas.slice(0, 2).map(gazetteer.nameOfArea);
    const label = [...new Set([name, province, country])].filter(Boolean).join(', ');
    const reachKm = reachOf(place);
    if (!towns.has(id)) towns.set(id, { name, label, lat, lng, reachKm, partsBefore, isWholeAddress });
    if (towns.size === MAX_TOWNS) break;
  }
  return [...towns.values()];
};
