import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sitesIn } from '../sites/site-tree';
import { wrapLng } from './map-bounds';

const touches = (a, b) => a.west <= b.east && b.west <= a.east && a.bottom <= b.top && b.bottom <= a.top;

const boxOf = ([fromX, fromY], [toX, toY]) => ({
  west: Math.min(fromX, toX),
  east: Math.max(fromX, toX),
  bottom: Math.min(fromY, toY),
  top: Math.max(fromY, toY),
});

const sitesInRing = (group, ring) => {
  const polygon = { type: 'Polygon', coordinates: [ring] };
  const found = [];
  const collect = (part, edges) => {
    const near = part.parts ? edges.filter((edge) => touches(edge, part)) : [];
    // A part that no edge comes near is wholly inside or outside, so one test settles all its sites.
    if (near.length) part.parts.forEach((inner) => collect(inner, near));
    else if (booleanPointInPolygon([part.x, part.y], polygon)) sitesIn(part, found);
  };
  const edges = ring.slice(1).map((corner, index) => boxOf(ring[index], corner));
  collect(group, edges);
  return found;
};

/** The group's sites inside an `outline` of `{x, y}` points, drawn on a map of this size that shows the viewport. */
export const sitesInOutline = (group, outline, { west, east, bottom, top, scale }, { width, height }) => {
  if (!group || outline.length < 3) return [];
  const [middleX, middleY] = [wrapLng((west + east) / 2), (bottom + top) / 2];
  const ringAt = (shift) =>
    [...outline, outline[0]].map(({ x, y }) => [
      middleX + shift + (x - width / 2) / scale,
      middleY - (y - height / 2) / scale,
    ]);
  // An outline may reach past the 180° meridian, on either side.
  return [...new Set([0, -360, 360].flatMap((shift) => sitesInRing(group, ringAt(shift))))];
};
