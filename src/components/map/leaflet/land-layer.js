import L from 'leaflet';
import { feature } from 'topojson-client';
import outlines from 'world-atlas/countries-50m.json';
import { mapColours } from '../../../theme/map';
import { nearestTo } from '../../../utils/map/map-bounds';
import { readBasemap } from './basemap';

const LAND = { color: mapColours.border, weight: 1, fillColor: mapColours.land, fillOpacity: 1, interactive: false };
const DETAIL_ZOOM = 7;
const PADDING = 0.5;

const shapes = new WeakMap();

/** Every land mass, repeated so that the world runs from 360° west to 360° east. */
const shapesOf = (atlas) => {
  if (!shapes.has(atlas)) {
    const found = feature(atlas, atlas.objects.countries)
      .features.filter(({ properties }) => properties.name !== 'Antarctica')
      .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
      .flatMap((rings) => {
        const [[[start]]] = rings;
        // A ring that crosses the 180° meridian carries on past it, or it would be drawn back across the whole world.
        const shifted = (degrees) =>
          rings.map((ring) => ring.map(([lng, lat]) => [lat, nearestTo(start, lng) + degrees]));
        const bounds = L.latLngBounds(shifted(0)[0]);
        return [0, start < 0 ? 360 : -360].map((degrees) => ({
          rings: () => shifted(degrees),
          bounds: [
            [bounds.getSouth(), bounds.getWest() + degrees],
            [bounds.getNorth(), bounds.getEast() + degrees],
          ],
        }));
      });
    shapes.set(atlas, found);
  }
  return shapes.get(atlas);
};

/** Draws the land in view: from the bundled outlines, and close up from the server's finer ones once they arrive. */
export const addLand = (map) => {
  const renderer = L.canvas({ padding: PADDING, pane: 'land' });
  let drawn = new Map();
  let detail = null;
  let isRemoved = false;

  const draw = () => {
    const reach = map.getBounds().pad(PADDING);
    const wanted = shapesOf((map.getZoom() >= DETAIL_ZOOM && detail) || outlines).filter(({ bounds }) =>
      reach.intersects(bounds),
    );
    const polygonOf = (shape) => drawn.get(shape) ?? L.polygon(shape.rings(), { ...LAND, renderer }).addTo(map);
    const next = new Map(wanted.map((shape) => [shape, polygonOf(shape)]));
    drawn.forEach((polygon, shape) => next.has(shape) || polygon.remove());
    drawn = next;
  };

  map.on('unload', () => (isRemoved = true));
  map.on('moveend', async () => {
    draw();
    if (detail || map.getZoom() < DETAIL_ZOOM) return;
    detail = await readBasemap('countries');
    if (detail && !isRemoved) draw();
  });
};
