import { NO_REGION } from '../sites/site-search';
import { joined } from '../sites/site-tree';
import { eastOf } from './map-bounds';
import { addTo, largestFirst, markerOf, partsInView, spacedOut } from './map-markers';

// Wider than between clusters, to leave room for the names.
const SPACING_PX = 72;
const LONGEST_SHARED_NAME = 14;

const regionGroups = new WeakMap();

/** A map from each region's id to the group of its sites among `parts`. Each part is split up only once. */
const splitByRegion = (parts) => {
  const lists = new Map();
  parts.forEach((part) => {
    if (!part.parts) return addTo(lists, part.regionId, part);
    if (!regionGroups.has(part)) regionGroups.set(part, splitByRegion(part.parts));
    return regionGroups.get(part).forEach((group, id) => addTo(lists, id, group));
  });
  lists.forEach((members, id) => lists.set(id, joined(members)));
  return lists;
};

/** The group's mean longitude as the map counts from `west`, also when its sites lie either side of 180°. */
const middleOf = (group, west) =>
  Math.abs(eastOf(west, group.east) - eastOf(west, group.west) - (group.east - group.west)) < 1
    ? eastOf(west, group.x)
    : group.parts.reduce((sum, part) => sum + middleOf(part, west) * part.count, 0) / group.count;

/** The place of a site near the group's middle. The middle itself may be at sea, or in another region. */
const centralPlaceOf = (group, west) => {
  const [x, y] = [middleOf(group, west), group.y];
  let part = group;
  while (part.parts) {
    const distances = part.parts.map((one) => Math.hypot(eastOf(west, one.x) - x, one.y - y));
    part = part.parts[distances.indexOf(distances.reduce((a, b) => Math.min(a, b)))];
  }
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
