import { LIMITS, MINUTE_MS, parsePoint, writePoint } from '@field-service/rules';
import { Piscina } from 'piscina';
import { RECORDS } from '../../models/records.model.js';
import { keyOf } from './words.js';

const MAX_RESULTS = 8;
const SITES_SAMPLED = 200;

// The gazetteer is large and slow to read, so it lives in a worker that ends when nobody is looking addresses up.
const worker = new Piscina({
  filename: new URL('towns.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30 * MINUTE_MS,
});

const sitesOf = (workspaceId) =>
  RECORDS.locations.collection
    .find({ workspaceId, deleted: false }, { projection: { _id: 0, name: 1, address: 1, lat: 1, lng: 1 } })
    .toArray();

/** Sites with this address, or whose address begins with this house number and street. */
const sitesAt = (address, sites) => {
  const wanted = keyOf(address);
  const isStreet = /\d/.test(wanted) && /\p{L}{3}/u.test(wanted) && wanted.includes(' ');
  const matches = (key) => key === wanted || (isStreet && key.startsWith(`${wanted} `));
  return wanted ? sites.filter((site) => site.address && matches(keyOf(site.address))) : [];
};

/** Positions for an address, best first, each `{label, lat, lng, precision}`. */
export const findAddress = async (workspaceId, address) => {
  const point = parsePoint(address);
  if (point) return [{ label: writePoint(point), ...point, precision: 'exact' }];
  if (address.length > LIMITS.address || /^https?:/i.test(address)) return [];

  const sites = await sitesOf(workspaceId);
  const step = Math.ceil(sites.length / SITES_SAMPLED);
  const towns = await worker.run({ address, near: sites.filter((_, index) => index % step === 0) });
  // A site whose address is only a town's name says nothing about where another site in that town is.
  const known = towns[0]?.isWholeAddress ? [] : sitesAt(address, sites);
  return [
    ...known.map((site) => ({
      label: `${site.address} (${site.name})`,
      lat: site.lat,
      lng: site.lng,
      precision: 'address',
    })),
    ...towns.map(({ label, lat, lng }) => ({ label, lat, lng, precision: 'town' })),
  ].slice(0, MAX_RESULTS);
};
