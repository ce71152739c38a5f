import { fold, LIMITS, parsePoint, writePoint } from '@field-service/rules';
import { openGazetteer } from './gazetteer.js';
import { sampleSites, sitesAt } from './known-addresses.js';
import { findStreet } from './streets.js';
import { findTowns } from './towns.js';
import { keyOf } from './words.js';

const MAX_RESULTS = 8;
const COORDINATE_WORD =
  /^([a-z]|o[nsewo]|lat(itude)?|lon(g|gitude)?|lng|deg|utm|point|north|south|east|west|nord|sud|ost|est|ouest|norte|sur|este|oeste)$/;

/** Whether the text is only numbers, and the letters or words that go with a position. Some of those are towns too. */
const isLikeCoordinates = (text) =>
  /\d/.test(text) && (fold(text).match(/\p{L}+/gu) ?? []).every((word) => COORDINATE_WORD.test(word));

/** Positions for an address, best first, each `{label, lat, lng, precision}`. With a `mapFile`, streets are found. */
export const findAddress = async (member, address, mapFile) => {
  const point = parsePoint(address);
  if (point) return [{ label: writePoint(point), ...point, precision: 'exact' }];
  if (address.length > LIMITS.address || /^https?:/i.test(address)) return [];
  if (!keyOf(address) || isLikeCoordinates(address)) return [];

  const [gazetteer, near] = await Promise.all([openGazetteer(), sampleSites(member)]);
  const towns = findTowns(gazetteer, address, near);
  const [known, street] = await Promise.all([
    // A site whose address is only a town's name says nothing about where another site in that town is.
    towns[0]?.isWholeAddress ? [] : sitesAt(member, address, towns[0], gazetteer),
    mapFile && findStreet(mapFile, towns),
  ]);
  return [
    ...known.map(({ name, lat, lng, ...site }) => ({
      label: `${site.address} (${name})`,
      lat,
      lng,
      precision: 'address',
    })),
    ...(street ? [street] : []),
    ...towns.map(({ label, lat, lng }) => ({ label, lat, lng, precision: 'town' })),
  ].slice(0, MAX_RESULTS);
};
