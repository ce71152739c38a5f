// Points are [x, y], in degrees or on a grid.

const meanOf = (points) => [0, 1].map((axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length);

const segmentsOf = (line) =>
  line.slice(1).map((to, index) => {
    const from = line[index];
    return { from, to, length: Math.hypot(to[0] - from[0], to[1] - from[1]) };
  });

const halfwayAlong = (lines) => {
  const segments = lines.flatMap(segmentsOf);
  let left = segments.reduce((sum, { length }) => sum + length, 0) / 2;
  for (const { from, to, length } of segments) {
    if (length > left) return [0, 1].map((axis) => from[axis] + ((to[axis] - from[axis]) * left) / length);
    left -= length;
  }
  return lines[0][0];
};

// Measured from the ring's first corner, since a yard's area would be lost beside grid coordinates in the millions.
const measured = (ring) => {
  const [originX, originY] = ring[0];
  let [area, sumX, sumY] = [0, 0, 0];
  for (let index = 2; index < ring.length; index += 1) {
    const [x1, y1] = [ring[index - 1][0] - originX, ring[index - 1][1] - originY];
    const [x2, y2] = [ring[index][0] - originX, ring[index][1] - originY];
    const part = x1 * y2 - x2 * y1;
    area += part;
    sumX += (x1 + x2) * part;
    sumY += (y1 + y2) * part;
  }
  const centre = area ? [originX + sumX / (3 * area), originY + sumY / (3 * area)] : meanOf(ring);
  return { area: Math.abs(area), centre };
};

const centreOfLargest = (rings) => rings.map(measured).sort((a, b) => b.area - a.area)[0].centre;

const acrossAntimeridian = (parts, findCentre) => {
  const isInDegrees = parts.every((part) => part.every(([x]) => Math.abs(x) <= 180));
  const crosses = isInDegrees && parts.some((part) => part.some(([x]) => Math.abs(x - parts[0][0][0]) > 180));
  if (!crosses) return findCentre(parts);
  const [lng, lat] = findCentre(parts.map((part) => part.map(([x, y]) => [x < 0 ? x + 360 : x, y])));
  return [lng > 180 ? lng - 360 : lng, lat];
};

const singlesOf = (geometry) => {
  const { type, coordinates, geometries } = geometry ?? {};
  if (geometries) return geometries.flatMap(singlesOf);
  if (!coordinates?.length) return [];
  if (!type.startsWith('Multi')) return [geometry];
  return coordinates.flatMap((part) => singlesOf({ type: type.slice('Multi'.length), coordinates: part }));
};

/** Where a GeoJSON geometry's pin goes: among its points, else in its largest area, else halfway along its lines. */
export const centreOf = (geometry) => {
  if (geometry?.type === 'Point') return geometry.coordinates;
  const singles = singlesOf(geometry);
  const [points, areas, lines] = ['Point', 'Polygon', 'LineString'].map((wanted) =>
    singles.filter(({ type }) => type === wanted).map(({ coordinates }) => coordinates),
  );
  const outlines = areas.map(([outline]) => outline).filter((outline) => outline.length);
  if (points.length) return acrossAntimeridian([points], ([all]) => meanOf(all));
  if (outlines.length) return acrossAntimeridian(outlines, centreOfLargest);
  return lines.length ? acrossAntimeridian(lines, halfwayAlong) : null;
};
