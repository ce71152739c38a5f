import { NO_REGION } from '../sites/site-search';
import { joined } from '../sites/site-tree';
import { eastOf } from './map-bounds';
import { addTo } from '../lists';
import { largestFirst, markerOf, partsInView, spacedOut } from './map-markers';

// Wider than between clusters, to leave room for the names.
const SPACING_PX = 72;
const LONGEST_SHARED_NAME = 14;

const regionGroups = new WeakMap();

/** A map from each region's id to the group of its sites among `parts`. Each part is split up only once. */
const splitByRegion = (parts) => {
  const lists = new Map();
  const addGroup = (group, id) => addTo(lists, id, group);
  for (let index = 0, { length } = parts; index < length; index += 1) {
    const part = parts[index];
    if (!part.parts) addTo(lists, part.regionId, part);
    else (regionGroups.get(part) ?? regionGroups.set(part, splitByRegion(part.parts)).get(part)).forEach(addGroup);
  }
  lists.forEach((members, id) => lists.set(id, joined(members)));
  return lists;
};

/** The group's mean longitude as the map counts from `west`, also when its sites lie either side of 180°. */
const middleOf = (group, west) =>
  Math.abs(eastOf(west, group.east) - eastOf(west, group.west) - (group.east - group.west)) < 1
    ? eastOf(west, group.x)
    : group.parts.reduce((sum, part) => sum + middleOf(part, west) * part.count, 0) / group.count;

/** Of some sites or groups, the one whose middle is nearest to `x` and `y`, as the map counts from `west`. */
const nearestOf = (parts, x, y, west) => {
  let nearest = parts[0];
  let least = Infinity;
  for (let index = 0, { length } = parts; index < length; index += 1) {
    const part = parts[index];
    const across = eastOf(west, part.x) - x;
    const squared = across * across + (part.y - y) * (part.y - y);
    if (squared >= least) continue;
    nearest = part;
    least = squared;
  }
  return nearest;
};

/** The place of a site near the group's middle. The middle itself may be at sea, or in another region. */
const centralPlaceOf = (group, west) => {
  const x = middleOf(group, west);
  let part = group;
  while (part.parts) part = nearestOf(part.parts, x, group.y, west);
  return { x: eastOf(west, part.x), y: part.y };
};

const shortened = (name) => {
  const letters = [...name];
  return letters.length > LONGEST_SHARED_NAME ? `${letters.slice(0, LONGEST_SHARED_NAME - 1).join('')}…` : name;
};

/** One cluster for each region, among its sites in view. Those that would overlap share one, such as "Texas +3". */
export const clusterRegions = (group, regions, viewport, colouring) => {
  const known = new Map(regions.map((region) => [region.id, region]));
  const cells = Array.from(splitByRegion(partsInView(group, viewport)), ([key, members]) => ({
    key,
    group: members,
    ...centralPlaceOf(members, viewport.west),
  })).sort(largestFirst);
  return spacedOut(cells, SPACING_PX / viewport.scale).map(({ parts, ...at }) => {
    const region = known.get(at.key) ?? NO_REGION;
    const others = parts.length - 1;
    const name = others ? `${shortened(region.name)} +${others}` : region.name;
    return { ...markerOf({ ...at, group: joined(parts), name }, colouring), region, isShared: others > 0 };
  });
};
