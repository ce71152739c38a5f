import { distanceKm, LIMITS, parsePoint, writePoint } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { openGazetteer } from './gazetteer.js';
import { findTowns } from './towns.js';
import { keyOf } from './words.js';

const MAX_RESULTS = 8;
const SITES_SAMPLED = 500;
const TOWN_REACH_KM = 50;

const sites = () => RECORDS.locations.collection;

// Ids are random, so the first by id are a fair sample, and the same one each time.
const sampleOf = (workspaceId) =>
  sites()
    .find({ workspaceId, deleted: false }, { projection: { _id: 0, lat: 1, lng: 1 } })
    .sort({ id: 1 })
    .limit(SITES_SAMPLED)
    .toArray();

const isStreet = (key) => /\d/.test(key) && /\p{L}{3}/u.test(key) && key.includes(' ');

/** Sites with this address. Either side may leave out what follows the street, but the town must not be another. */
const sitesAt = async (workspaceId, address, town) => {
  const wanted = keyOf(address);
  const matches = (site) => {
    const key = keyOf(site.address);
    if (key === wanted || (isStreet(wanted) && key.startsWith(`${wanted} `))) return true;
    return isStreet(key) && wanted.startsWith(`${key} `) && (!town || distanceKm(town, site) < TOWN_REACH_KM);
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
  for await (const site of sites().find({ workspaceId, deleted: false, address: similar }, options))
    if (matches(site) && found.push(site) === MAX_RESULTS) break;
  return found;
};

/** Positions for an address, best first, each `{label, lat, lng, precision}`. */
export const findAddress = async (workspaceId, address) => {
  const point = parsePoint(address);
  if (point) return [{ label: writePoint(point), ...point, precision: 'exact' }];
  if (address.length > LIMITS.address || /^https?:/i.test(address) || !keyOf(address)) return [];

  const [gazetteer, near] = await Promise.all([openGazetteer(), sampleOf(workspaceId)]);
  const towns = findTowns(gazetteer, address, near);
  // A site whose address is only a town's name says nothing about where another site in that town is.
  const known = towns[0]?.isWholeAddress ? [] : await sitesAt(workspaceId, address, towns[0]);
  return [
    ...known.map(({ name, lat, lng, ...site }) => ({
      label: `${site.address} (${name})`,
      lat,
      lng,
      precision: 'address',
    })),
    ...towns.map(({ label, lat, lng }) => ({ label, lat, lng, precision: 'town' })),
  ].slice(0, MAX_RESULTS);
};
