import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';
import { eastOf } from '../../../utils/map-bounds';

// A ring that crosses the 180° meridian carries on past it, or it would be drawn back across the whole world.
const unbroken = (ring) => ring.map(([lng, lat]) => [lat, eastOf(ring[0][0] - 180, lng)]);

const shifted = (rings, degrees) => rings.map((ring) => ring.map(([lat, lng]) => [lat, lng + degrees]));

let polygons;

/** Every land mass as rings of `[lat, lng]`, repeated so that the world runs from 360° west to 360° east. */
export const landPolygons = () => {
  polygons ??= feature(atlas, atlas.objects.countries)
    .features.filter(({ properties }) => properties.name !== 'Antarctica')
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map((rings) => rings.map(unbroken))
    .flatMap((rings) => [rings, shifted(rings, rings[0][0][1] < 0 ? 360 : -360)]);
  return polygons;
};
