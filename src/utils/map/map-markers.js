import { counted, distanceM, formatCount } from '@field-service/rules';
import { badgesOf, BY_TASK_STATUS, stateAt } from './colourings';
import { clearOfControls, eastOf, fitBounds, latitudeOf, mercatorY, nearestTo } from './map-bounds';
import { addTo } from '../lists';
import { joined, sitesIn } from '../sites/site-tree';

export const MAX_MARKERS = 150;
const SPACING_PX = 50;
const REACH_PX = 30;
const SAME_SPOT_M = 30;
const NARROW_DEGREES = 10;
const LEAST_ZOOM_STEP = 1.3;

/** What a map of this size shows when fitted to the bounds. `scale` is in points per degree of longitude. */
export const viewportOf = ({ west, east, south, north }, { width, height }) => {
  const [bottom, top] = [mercatorY(south), mercatorY(north)];
  const scale = Math.min(width / Math.max(east - west, 1e-6), height / Math.max(top - bottom, 1e-6));
  const [across, up] = [Math.min(180, width / scale / 2), height / scale / 2];
  const [x, y] = [(west + east) / 2, (bottom + top) / 2];
  return { west: x - across, east: x + across, bottom: y - up, top: y + up, scale };
};

/** The largest parts of the group that lie wholly in view and are at most `largest` degrees across. */
export const partsInView = (group, viewport, largest = Infinity) => {
  const { bottom, top } = viewport;
  const found = [];
  const collect = (part, west, east) => {
    if (part.east < west || part.west >= east || part.top < bottom || part.bottom > top) return;
    const isInside = part.west >= west && part.east < east && part.bottom >= bottom && part.top <= top;
    if (isInside && part.east - part.west <= largest && part.top - part.bottom <= largest) return found.push(part);
    for (let index = 0, { parts } = part; index < parts.length; index += 1) {
      const inner = parts[index];
      // Most parts are single sites, which need no call of their own.
      if (inner.parts !== null) collect(inner, west, east);
      else if (inner.x >= west && inner.x < east && inner.y >= bottom && inner.y <= top) found.push(inner);
    }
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

export const largestFirst = (a, b) => b.group.count - a.group.count;

/** A site's pin, or a cluster, which may have a `name`. The `label` is what a screen reader says. */
export const markerOf = ({ key, group, x, y, name }, colouring = BY_TASK_STATUS) => {
  const badges = badgesOf(group, colouring);
  if (!group.parts && !name) {
    const state = stateAt(group, colouring);
    const label = [group.name, state.word, ...badges.map(({ word }) => word)].join(', ');
    return { key: group.id, label, name: group.name, lat: group.lat, lng: x, group, site: group, state, badges };
  }
  const counts = colouring.mixOf(group);
  const mix = colouring.states.map((state) => ({ state, count: counts[state.id] })).filter(({ count }) => count);
  const parts = mix.map(({ state, count }) => `${formatCount(count)} ${state.word}`);
  badges.forEach(({ id, word }) => parts.push(`${formatCount(group[id])} ${word}`));
  const label = `${name ?? 'Cluster'}, ${counted(group.count, 'site')}: ${parts.join(', ')}`;
  return { key, label, name, lat: latitudeOf(y), lng: x, group, count: group.count, mix, badges };
};

/** The marker, with this many of its sites selected. */
export const withSelected = (marker, selected) => {
  if (!selected) return marker;
  return { ...marker, selected, label: `${marker.label}, ${marker.site ? '' : `${formatCount(selected)} `}selected` };
};

// A plain loop, because every cell is held against every other at each pan, and phones have no JIT.
const firstNear = (cells, { x, y }, spacing) => {
  const squared = spacing * spacing;
  for (let index = 0, { length } = cells; index < length; index += 1) {
    const cell = cells[index];
    const across = cell.x - x;
    if (across < spacing && across * across + (cell.y - y) * (cell.y - y) < squared) return cell;
  }
  return null;
};

/** Each cell that would touch a fuller one joins it, until few enough are left. */
export const spacedOut = (cells, spacing) => {
  const kept = [];
  for (const cell of cells) {
    const near = firstNear(kept, cell, spacing);
    if (near) near.parts.push(cell.group);
    else kept.push({ key: cell.key, x: cell.x, y: cell.y, parts: [cell.group] });
  }
  return kept.length > MAX_MARKERS ? spacedOut(cells, spacing * 1.2) : kept;
};

/** Pins and clusters for the group's sites in view. Cells are fixed to the globe, so panning keeps them. */
export const clusterSites = (group, viewport, colouring) => {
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
  return spacedOut(cells.sort(largestFirst), spacing).map(({ key, x, y, parts }) =>
    markerOf({ key, x, y, group: joined(parts) }, colouring),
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

export const fitGroup = (group, otherPoints = []) => fitBounds([...(group ? cornersOf(group) : []), ...otherPoints]);

const areTogether = (points) => points.every((point) => distanceM(points[0], point) <= SAME_SPOT_M);

/** Whether zooming in could not part the group's sites. */
export const isOneSpot = (group) => areTogether(cornersOf(group));

/** The bounds that a tap on a marker of several sites or stops zooms to. Null if zooming could not part them. */
export const closerOn = (marker, { scale }, size) => {
  const points = marker.stops ?? cornersOf(marker.group);
  if (areTogether(points)) return null;
  const fitted = fitBounds(points);
  if (!marker.region || viewportOf(clearOfControls(fitted, size), size).scale > scale * LEAST_ZOOM_STEP) return fitted;
  // Regions that share a marker may fill the map already.
  const [across, up, y] = [size.width / scale / 6, size.height / scale / 6, mercatorY(marker.lat)];
  return { west: marker.lng - across, east: marker.lng + across, south: latitudeOf(y - up), north: latitudeOf(y + up) };
};

/** The marker under a finger at this point, if any. */
export const markerAt = (markers, { lat, lng }, { scale }) => {
  const apart = (marker) =>
    Math.hypot(nearestTo(marker.lng, lng) - marker.lng, mercatorY(lat) - mercatorY(marker.lat)) * scale;
  return markers.filter((marker) => apart(marker) <= REACH_PX).sort((a, b) => apart(a) - apart(b))[0];
};
