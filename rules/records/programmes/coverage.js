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

/** How far along a Hilbert curve over the world the point lies. Points that are close on the curve are neighbours. */
const curveIndexOf = ({ lat, lng }) => {
  let [x, y] = [lng, lat].map((degrees) => Math.min(GRID - 1, Math.floor(((degrees + 180) / 360) * GRID)));
  let index = 0;
  for (let half = GRID / 2; half >= 1; half /= 2) {
    const isEast = x >= half;
    const isNorth = y >= half;
    const quarter = isEast ? 3 - isNorth : Number(isNorth);
    index += quarter * half * half;
    x %= half;
    y %= half;
    if (isNorth) continue;
    const turnedX = isEast ? half - 1 - y : y;
    y = isEast ? half - 1 - x : x;
    x = turnedX;
  }
  return index;
};

/** Spreads sites evenly over an interval, neighbours together: by site id, the share of it that passes before their turn. */
export const spreadSites = (sites) => {
  const ordered = sites.map((site) => ({ id: site.id, index: curveIndexOf(site) }));
  ordered.sort((a, b) => a.index - b.index || (a.id < b.id ? -1 : 1));
  // Rounded up, so that a share which is exactly some days is not cut to the day before.
  return new Map(ordered.map(({ id }, place) => [id, Math.ceil((place / ordered.length) * 1e6 + 0.01) / 1e6]));
};
