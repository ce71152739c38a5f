import { counted, distanceM, formatCount, TASK_STATUSES } from '@field-service/rules';
import { eastOf, mercatorY } from './map-bounds';
import { groupByRegion } from './site-search';

export const MAX_MARKERS = 150;
const CELL_PX = 48;
const TOUCHING_PX = 46;
const REACH_PX = 30;
const SAME_SPOT_M = 30;

/** What a map of this size shows when fitted to the bounds. `scale` is in points per degree of longitude. */
export const viewportOf = ({ west, east, south, north }, { width, height }) => {
  const [bottom, top] = [mercatorY(south), mercatorY(north)];
  const scale = Math.min(width / Math.max(east - west, 1e-6), height / Math.max(top - bottom, 1e-6));
  const [across, up] = [Math.min(180, width / scale / 2), height / scale / 2];
  const [x, y] = [(west + east) / 2, (bottom + top) / 2];
  return { west: x - across, east: x + across, bottom: y - up, top: y + up, scale };
};

const markerOf = ({ sites, lat, lng }, region) => {
  if (sites.length === 1 && !region) {
    const [site] = sites;
    const label = `${site.name}, ${site.status}${site.overdue ? ', overdue' : ''}`;
    return { key: `${site.id} ${label}`, label, lat, lng, site, sites };
  }
  const mix = { pending: 0, active: 0, completed: 0 };
  sites.forEach((site) => (mix[site.status] += 1));
  const parts = TASK_STATUSES.filter((status) => mix[status]).map((status) => `${formatCount(mix[status])} ${status}`);
  const label = `${region?.name ?? 'Cluster'}, ${counted(sites.length, 'site')}: ${parts.join(', ')}`;
  const { name, colour } = region ?? {};
  return { key: `${sites[0].id} ${label} ${colour}`, label, lat, lng, sites, mix, name, colour };
};

const gather = (group, sites, lat, lng) => {
  const share = sites.length / (group.sites.length + sites.length);
  group.lat += (lat - group.lat) * share;
  group.lng += (lng - group.lng) * share;
  for (const site of sites) group.sites.push(site);
};

const pointsApart = (a, b, scale) => Math.hypot(a.lng - b.lng, mercatorY(a.lat) - mercatorY(b.lat)) * scale;

// Neighbouring cells can have their centres side by side, where one marker would hide the other.
const withoutOverlaps = (cells, scale) => {
  const kept = [];
  for (const cell of cells.sort((a, b) => b.sites.length - a.sites.length)) {
    const near = kept.find(
      (other) => Math.abs(other.lng - cell.lng) * scale < TOUCHING_PX && pointsApart(other, cell, scale) < TOUCHING_PX,
    );
    if (near) for (const site of cell.sites) near.sites.push(site);
    else kept.push(cell);
  }
  return kept;
};

/** Pins and clusters for the sites in view, in one pass. Cells are fixed to the globe, so panning keeps them. */
export const clusterSites = (sites, { west, east, bottom, top, scale }) => {
  let side = 2 ** (Math.ceil(Math.log2(CELL_PX / scale) * 2) / 2);
  while (((east - west) / side + 2) * ((top - bottom) / side + 2) > MAX_MARKERS) side *= Math.SQRT2;
  const [firstColumn, firstRow] = [Math.floor(west / side), Math.floor(bottom / side)];
  const cells = new Map();
  for (const site of sites) {
    const lng = eastOf(west, site.lng);
    if (lng > east) continue;
    const y = mercatorY(site.lat);
    if (y < bottom || y > top) continue;
    const index = (Math.floor(lng / side) - firstColumn) * MAX_MARKERS + Math.floor(y / side) - firstRow;
    if (cells.has(index)) gather(cells.get(index), [site], site.lat, lng);
    else cells.set(index, { sites: [site], lat: site.lat, lng });
  }
  return withoutOverlaps([...cells.values()], scale).map((cell) => markerOf(cell));
};

/** One cluster for each region, at the middle of its sites. */
export const clusterRegions = (sites, regions, { west, east }) =>
  groupByRegion(sites, regions)
    .slice(0, MAX_MARKERS)
    .map(({ region, sites: members }) => {
      const mean = (read) => members.reduce((total, site) => total + read(site), 0) / members.length;
      const lng = mean((site) => eastOf(members[0].lng - 180, site.lng));
      const centre = { lat: mean((site) => site.lat), lng: eastOf((west + east) / 2 - 180, lng) };
      return { ...markerOf({ sites: members, ...centre }, region), regionId: region.id };
    });

/** Whether zooming in could not part these sites. */
export const shareOneSpot = (sites) => sites.every((site) => distanceM(sites[0], site) <= SAME_SPOT_M);

/** The marker under a finger at this point, if any. */
export const markerAt = (markers, { lat, lng }, { west, scale }) => {
  const apart = (marker) => pointsApart(marker, { lat, lng: eastOf(west, lng) }, scale);
  return markers.filter((marker) => apart(marker) <= REACH_PX).sort((a, b) => apart(a) - apart(b))[0];
};
