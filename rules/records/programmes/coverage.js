import { memoised } from '../../memoised.js';
import { fold } from '../../text.js';

const GRID = 2 ** 20;

const allowedBy = (list) => {
  const allowed = new Set(list);
  return (value) => !allowed.size || allowed.has(value);
};

/** Returns a function that tells whether the programme covers a site. Types match in any letter case. */
export const coverageOf = ({ regionIds = [], types = [], locationIds = [], excludedIds = [], deleted }) => {
  const [hasRegion, hasType, isListed] = [regionIds, types.map(fold), locationIds].map(allowedBy);
  const excluded = new Set(excludedIds);
  const folded = memoised(fold);
  return (site) =>
    !deleted &&
    !site.deleted &&
    !excluded.has(site.id) &&
    isListed(site.id) &&
    hasRegion(site.regionId) &&
    hasType(folded(site.type));
};

/** A programme of one named site is what Repeat makes of a task. */
export const isRepeatingTask = ({ locationIds }) => locationIds?.length === 1;

/** The day on which the site's own "last done" field says that the work was done, or null. */
export const importedDoneOf = ({ lastDoneFieldId }, site) => site.fields?.[lastDoneFieldId] ?? null;

const cellOf = (degrees) => Math.min(GRID - 1, Math.floor(((degrees + 180) / 360) * GRID));

/** How far along a Hilbert curve over the world the point lies. Points that are close on the curve are neighbours. */
const curveIndexOf = ({ lat, lng }) => {
  let x = cellOf(lng);
  let y = cellOf(lat);
  let index = 0;
  // Shifts and masks stand for halving and remainders, which are several times slower.
  for (let half = GRID >> 1; half >= 1; half >>= 1) {
    const isEast = x >= half;
    const isNorth = y >= half;
    const quarter = isEast ? 3 - isNorth : Number(isNorth);
    index += quarter * half * half;
    x &= half - 1;
    y &= half - 1;
    if (isNorth) continue;
    const turnedX = isEast ? half - 1 - y : y;
    y = isEast ? half - 1 - x : x;
    x = turnedX;
  }
  return index;
};

/** Spreads sites evenly over an interval, neighbours together: for each, the share of it that passes before its turn. */
export const sharesOf = (sites) => {
  const indexes = Float64Array.from(sites.map(curveIndexOf));
  const order = sites.map((_, n) => n).sort((a, b) => indexes[a] - indexes[b] || (sites[a].id < sites[b].id ? -1 : 1));
  const shares = new Float64Array(sites.length);
  // Rounded up, so that a share which is exactly some days is not cut to the day before.
  order.forEach((n, place) => (shares[n] = Math.ceil((place / sites.length) * 1e6 + 0.01) / 1e6));
  return shares;
};

/** The same by site id. */
export const spreadSites = (sites) => {
  const shares = sharesOf(sites);
  return new Map(sites.map(({ id }, n) => [id, shares[n]]));
};
