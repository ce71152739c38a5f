import { counted, distanceM, formatCount, TASK_STATUSES } from '@field-service/rules';
import { eastOf, fitBounds, latitudeOf, mercatorY, nearestTo } from './map-bounds';
import { NO_REGION } from '../sites/site-search';
import { joined, sitesIn } from '../sites/site-tree';

export const MAX_MARKERS = 150;
const SPACING_PX = 50;
const REACH_PX = 30;
const SAME_SPOT_M = 30;
const NARROW_DEGREES = 10;

/** What a map of this size shows when fitted to the bounds. `scale` is in points per degree of longitude. */
export const viewportOf = ({ west, east, south, north }, { width, height }) => {
  const [bottom, top] = [mercatorY(south), mercatorY(north)];
  const scale = Math.min(width / Math.max(east - west, 1e-6), height / Math.max(top - bottom, 1e-6));
  const [across, up] = [Math.min(180, width / scale / 2), height / scale / 2];
  const [x, y] = [(west + east) / 2, (bottom + top) / 2];
  return { west: x - across, east: x + across, bottom: y - up, top: y + up, scale };
};

/** The largest parts of the group that lie wholly in view and are at most `largest` degrees across. */
const partsInView = (group, viewport, largest = Infinity) => {
  const { bottom, top } = viewport;
  const found = [];
  const collect = (part, west, east) => {
    if (part.east < west || part.west >= east || part.top < bottom || part.bottom > top) return;
    const isInside = part.west >= west && part.east < east && part.bottom >= bottom && part.top <= top;
    if (isInside && part.east - part.west <= largest && part.top - part.bottom <= largest) found.push(part);
    else for (let index = 0; index < part.parts.length; index += 1) collect(part.parts[index], west, east);
  };
  const west = eastOf(-180, viewport.west);
  const east = west + viewport.east - viewport.west;
  if (group) collect(group, west, east);
  // What lies past the 180° meridian.
  if (group && east > 180) collect(group, -180, Math.min(west, east - 360));
  return found;
};

export const sitesWithin = (group, { west, east, south, north }) =>
  sitesIn({ parts: partsInView(group, { west, east, bottom: mercatorY(south), top: mercatorY(north) }) });

const addTo = (lists, key, value) => (lists.has(key) ? lists.get(key).push(value) : lists.set(key, [value]));
const largestFirst = (a, b) => b.group.count - a.group.count;

const markerOf = ({ key, group, x, y, region }) => {
  if (!group.parts && !region) {
    const label = `${group.name}, ${group.status}${group.overdue ? ', overdue' : ''}`;
    return { key: group.id, label, name: group.name, lat: group.lat, lng: x, group, site: group };
  }
  const { count, pending, active, overdue } = group;
  const mix = { pending, active, completed: count - pending - active, overdue };
  const parts = [...TASK_STATUSES, 'overdue'].filter((one) => mix[one]).map((one) => `${formatCount(mix[one])} ${one}`);
  const label = `${region?.name ?? 'Cluster'}, ${counted(count, 'site')}: ${parts.join(', ')}`;
  return { key, label, name: region?.name, lat: latitudeOf(y), lng: x, group, count, mix, region };
};

/** Each cell that would touch a fuller one joins it, until few enough are left. */
const spacedOut = (cells, spacing) => {
  const kept = [];
  for (const cell of cells) {
    const { x, y } = cell;
    const near = kept.find(
      (other) => (other.x - x) * (other.x - x) + (other.y - y) * (other.y - y) < spacing * spacing,
    );
    if (near) near.parts.push(cell.group);
    else kept.push({ key: cell.key, x, y, parts: [cell.group] });
  }
  return kept.length > MAX_MARKERS ? spacedOut(cells, spacing * 1.2) : kept;
};

/** Pins and clusters for the group's sites in view. Cells are fixed to the globe, so panning keeps them. */
export const clusterSites = (group, viewport) => {
  const { west, east, bottom, top, scale } = viewport;
  const spacing = Math.max(SPACING_PX / scale, Math.sqrt(((east - west) * (top - bottom)) / MAX_MARKERS));
  // Cells are squares of the site tree, so most are summed up already.
  const across = 2 ** Math.round(Math.log2(360 / spacing));
  const side = 360 / across;
  const byCell = new Map();
  partsInView(group, viewport, side).forEach((part) =>
    addTo(byCell, Math.floor((part.x + 180) / side) * across + Math.floor((part.y + 180) / side), part),
  );
  const cells = Array.from(byCell, ([cell, parts]) => {
    const members = joined(parts);
    return { key: `${across} ${cell}`, group: members, x: eastOf(west, members.x), y: members.y };
  });
  return spacedOut(cells.sort(largestFirst), spacing).map(({ parts, ...at }) =>
    markerOf({ ...at, group: joined(parts) }),
  );
};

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

// The places that a region's cluster tries, nearest first, in spacings from its own: twelve on each of five rings.
const SIDESTEPS = [0.4, 0.7, 1.05, 1.5, 2.1].flatMap((radius) =>
  Array.from({ length: 12 }, (_, hour) => [
    radius * Math.sin((hour * Math.PI) / 6),
    radius * Math.cos((hour * Math.PI) / 6),
  ]),
);

/** Moves each cell that would touch a fuller one to the nearest free place in view, if one is close by. */
const steppedAside = (cells, { west, east, bottom, top }, spacing) => {
  const placed = [];
  const isFree = ({ x, y }) => placed.every((other) => Math.hypot(other.x - x, other.y - y) > spacing);
  const isInView = ({ x, y }) => x >= west && x <= east && y >= bottom && y <= top;
  return cells.map((cell) => {
    if (placed.length === MAX_MARKERS) return cell;
    const place = isFree(cell)
      ? cell
      : SIDESTEPS.map(([across, up]) => ({ ...cell, x: cell.x + across * spacing, y: cell.y + up * spacing })).find(
          (one) => isInView(one) && isFree(one),
        );
    if (place) placed.push(place);
    return place ?? cell;
  });
};

/** One cluster for each region, at or beside the middle of its sites in view. Those with no room share a cluster. */
export const clusterRegions = (group, regions, viewport) => {
  const known = new Map(regions.map((region) => [region.id, region]));
  const spacing = SPACING_PX / viewport.scale;
  const cells = Array.from(splitByRegion(partsInView(group, viewport)), ([key, members]) => ({
    key,
    group: members,
    x: middleOf(members, viewport.west),
    y: members.y,
  })).sort(largestFirst);
  return spacedOut(steppedAside(cells, viewport, spacing), spacing).map(({ parts, ...at }) =>
    markerOf({ ...at, group: joined(parts), region: parts.length > 1 ? undefined : (known.get(at.key) ?? NO_REGION) }),
  );
};

/** A few points that span the group. A wide group gives its parts' corners, which show the short way round the globe. */
const cornersOf = (group) => {
  if (!group.parts) return [group];
  if (group.east - group.west > NARROW_DEGREES) return group.parts.flatMap(cornersOf);
  return [
    { lat: latitudeOf(group.bottom), lng: group.west },
    { lat: latitudeOf(group.top), lng: group.east },
  ];
};

export const fitGroup = (group) => fitBounds(group ? cornersOf(group) : []);

/** Whether zooming in could not part the group's sites. */
export const isOneSpot = (group) =>
  cornersOf(group).every((corner, _, [first]) => distanceM(first, corner) <= SAME_SPOT_M);

/** The marker under a finger at this point, if any. */
export const markerAt = (markers, { lat, lng }, { scale }) => {
  const apart = (marker) =>
    Math.hypot(nearestTo(marker.lng, lng) - marker.lng, mercatorY(lat) - mercatorY(marker.lat)) * scale;
  return markers.filter((marker) => apart(marker) <= REACH_PX).sort((a, b) => apart(a) - apart(b))[0];
};
