import { numberFit, streetsNamedIn } from './street-names.js';
import { readTownPlan } from './town-plan.js';
import { keyOf } from './words.js';

const TOWNS_TRIED = 3;
const MIDDLE = { x: 0, y: 0 };
// A town's middle may lie just off the edge of a file that holds some of its streets.
const EDGE_DEGREES = 0.1;
const FRONTAGE_M = 60;
const NEIGHBOUR = { metres: 150, numbers: 30 };
// For each kind of settlement, the kinds whose streets are not its own. A city's suburbs are part of it.
const RIVALS = { city: ['city'], town: ['city', 'town'], suburb: ['city', 'town', 'village', 'suburb'] };
const USUAL_RIVALS = ['city', 'town', 'village'];
const CITY_REACH_KM = 8;
const BORDER = { ratio: 1.5, slackM: 300 };

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const nearestOf = (places, to) => places.reduce((best, one) => (apart(one, to) < apart(best, to) ? one : best));

const segmentsOf = (roads) =>
  roads.flatMap(({ lines }) => lines).flatMap((line) => line.slice(1).map((end, index) => [line[index], end]));

const footOn = ([from, to], place) => {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const along = ((place.x - from.x) * across + (place.y - from.y) * down) / (across ** 2 + down ** 2 || 1);
  const share = Math.max(0, Math.min(1, along));
  return { x: from.x + across * share, y: from.y + down * share };
};

const distanceTo = (segments, place) =>
  segments.reduce((least, segment) => Math.min(least, apart(footOn(segment, place), place)), Infinity);

/** The file has no town borders, so a place counts as in the town unless it is much nearer to a neighbouring one. */
const townFilterFor = (town, settlements) => {
  const namesakes = settlements.filter(({ name }) => keyOf(name) === keyOf(town.name));
  // The file may spell the town's name otherwise, or stop short of its middle.
  const itself = namesakes.length ? namesakes : settlements.filter((one) => apart(one, MIDDLE) < BORDER.slackM);
  const isCity = town.reachKm > CITY_REACH_KM;
  const kinds = (isCity ? RIVALS.city : itself.length && RIVALS[nearestOf(itself, MIDDLE).kind]) || USUAL_RIVALS;
  const rivals = settlements.filter((one) => !itself.includes(one) && kinds.includes(one.kind));
  return (place) => rivals.every((rival) => apart(place, MIDDLE) <= apart(place, rival) * BORDER.ratio + BORDER.slackM);
};

/**
 * The file's house numbers name no street. A house is the street's if no other is nearly as close. One on a corner
 * is, if its number fits those of the street's houses nearby.
 */
const findHouse = (wanted, street, otherStreets, houses) => {
  const nearness = (house) => {
    const metres = distanceTo(street, house);
    return metres > FRONTAGE_M ? Infinity : metres / distanceTo(otherStreets, house);
  };
  const isPlainlyOn = (house) => nearness(house) < 0.5;
  const isNeighbour = (house, other) =>
    apart(house, other) < NEIGHBOUR.metres &&
    Math.abs(parseInt(other.number, 10) - parseInt(wanted, 10)) <= NEIGHBOUR.numbers &&
    isPlainlyOn(other);
  return houses
    .map((house) => ({ ...house, fit: numberFit(house.number, wanted) }))
    .filter((house) => house.fit && nearness(house) < 2.5 && houses.some((other) => isNeighbour(house, other)))
    .sort((a, b) => b.fit - a.fit || nearness(a) - nearness(b))[0];
};

const findInTown = async (mapFile, town) => {
  const wanted = streetsNamedIn(town.partsBefore);
  if (!wanted.size) return null;
  const { settlements, roads, houses, pointOf } = await readTownPlan(mapFile, town, wanted);
  const isInTown = townFilterFor(town, settlements);

  for (const [key, number] of wanted) {
    const pieces = roads.filter((road) => road.key === key);
    const street = segmentsOf(pieces);
    const places = street.map((segment) => footOn(segment, MIDDLE)).filter(isInTown);
    if (!places.length) continue;
    const label = `${pieces[0].name}, ${town.label}`;
    const others = segmentsOf(roads.filter((road) => road.key !== key));
    const house = number && findHouse(number, street, others, houses().filter(isInTown));
    if (house) return { label: `${house.number} ${label}`, ...pointOf(house), precision: 'address' };
    return { label, ...pointOf(nearestOf(places, MIDDLE)), precision: 'street' };
  }
  return null;
};

/** The street, or house, of an address in the first of its possible `towns` where the map file has it. Else null. */
export const findStreet = async (mapFile, towns) => {
  const { west, east, south, north } = mapFile.description.bounds;
  const isWithin = (value, least, most) => value >= least - EDGE_DEGREES && value <= most + EDGE_DEGREES;
  const covered = towns.filter(({ lat, lng }) => isWithin(lat, south, north) && isWithin(lng, west, east));
  for (const town of covered.slice(0, TOWNS_TRIED)) {
    const found = await findInTown(mapFile, town);
    if (found) return found;
  }
  return null;
};
