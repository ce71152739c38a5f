import { distanceKm } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { visibleTo } from '../reads/visibility.js';
import { readAddress } from './address.js';
import { keyOf } from './words.js';

const MAX_SITES = 8;
const SITES_SAMPLED = 500;
// A postal town's addresses reach out into the country round it.
const OUTSKIRTS_KM = 5;
const TOWNS_THAT_AGREE = 3;

const findSites = (member, query, options) =>
  RECORDS.locations.collection.find({ ...visibleTo(member, 'locations'), deleted: false, ...query }, options);

/** Positions of some of the member's sites. Ids are random, so the first by id are a fair sample, the same each time. */
export const sampleSites = (member) =>
  findSites(member, {}, { projection: { _id: 0, lat: 1, lng: 1 }, sort: { id: 1 }, limit: SITES_SAMPLED }).toArray();

const isStreet = (key) => /\d/.test(key) && /\p{L}{3}/u.test(key) && key.includes(' ');

/** Whether a site is known to lie where `rest`, the words after the street, says. A bare postcode says nothing. */
const liesIn = (site, rest, town, gazetteer) => {
  if (town) return distanceKm(town, site) < town.reachKm + OUTSKIRTS_KM;
  const { parts, phrases } = readAddress(rest, gazetteer);
  if (!parts.length) return true;
  const named = phrases.filter(({ isClosing }) => isClosing);
  // The gazetteer has no borders, so a site is in an area if the towns nearest to it are.
  const nearest = gazetteer.placesNear(site).slice(0, TOWNS_THAT_AGREE);
  const holdsNearest = ({ areas }) => nearest.every((place) => areas.some((code) => place.areas.includes(code)));
  return named.length > 0 && nearest.length > 0 && named.every(holdsNearest);
};

/** The member's sites with this address. Either side may leave out what follows the street, but may not contradict it. */
export const sitesAt = async (member, address, town, gazetteer) => {
  const wanted = keyOf(address);
  const matches = (site) => {
    const key = keyOf(site.address);
    if (key === wanted || (isStreet(wanted) && key.startsWith(`${wanted} `))) return true;
    return isStreet(key) && wanted.startsWith(`${key} `) && liesIn(site, wanted.slice(key.length), town, gazetteer);
  };
  // Addresses that match have the same first number, which spares reading most of them.
  const [number] = /\d+/.exec(wanted) ?? [];
  const similar = new RegExp(number ? `^\\D*${number}(\\D|$)` : '^\\D+$');
  const options = {
    projection: { _id: 0, name: 1, address: 1, lat: 1, lng: 1 },
    hint: { workspaceId: 1, address: 1 },
    batchSize: 1_000,
  };
  const found = [];
  for await (const site of findSites(member, { address: similar }, options)) {
    if (matches(site) && found.push(site) === MAX_SITES) break;
  }
  return found;
};
