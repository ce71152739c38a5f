import { pointOfTilePlace, tilePlaceOf, tilesAround, tileSideM } from '@field-service/rules';
import { streetKeyOf } from './street-names.js';

// House numbers are in no tile further out than this.
const ZOOM = 15;
const MOST_TILES = 450;
const TILES_AT_ONCE = 8;
// Once a street is found, the search goes on for this many rings of tiles past its last piece.
const RINGS_PAST_STREET = 2;
const NOT_STREETS = ['rail', 'ferry', 'aerialway', 'aeroway'];

const featuresOf = (layer) => Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
const ringOf = (tileCount) => Math.sqrt(tileCount / Math.PI);

/**
 * Reads the map file's tiles round a town, nearest first, for the streets whose keys are `wanted`. All places are
 * `{x, y}` in metres from the town's middle, which `pointOf` turns back into a position.
 *
 * Returns the `settlements`, and for the tiles that a wanted street crosses, their named `roads` and `houses()`.
 */
export const readTownPlan = async (mapFile, town, wanted) => {
  const zoom = Math.min(ZOOM, mapFile.description.maxZoom);
  const [middle, side, across] = [tilePlaceOf(town, zoom), tileSideM(town.lat, zoom), 2 ** zoom];
  const reach = Math.min((town.reachKm * 1000) / side, ringOf(MOST_TILES));
  const squares = tilesAround(town, zoom, reach).slice(0, MOST_TILES);

  const linesOf = (feature, square) => {
    // The short way round, for a town by the 180° meridian.
    const left = ((square.x - middle.x + 1.5 * across) % across) - across / 2;
    const top = square.y - middle.y;
    const inMetres = ({ x, y }) => ({ x: (left + x / feature.extent) * side, y: (top + y / feature.extent) * side });
    return feature.loadGeometry().map((line) => line.map(inMetres));
  };

  const [settlements, roads, crossed] = [[], [], []];
  const read = async (square) => {
    const layers = await mapFile.layersOf(square);
    for (const feature of featuresOf(layers.places)) {
      const { name, kind_detail: kind } = feature.properties;
      if (name) settlements.push({ name: String(name), kind, ...linesOf(feature, square)[0][0] });
    }
    const named = featuresOf(layers.roads)
      .filter(({ properties }) => properties.name && !NOT_STREETS.includes(properties.kind))
      .map((feature) => ({ feature, name: String(feature.properties.name) }))
      .map((road) => ({ ...road, key: streetKeyOf(road.name) }));
    if (!named.some(({ key }) => wanted.has(key))) return;
    roads.push(...named.map(({ feature, ...road }) => ({ ...road, lines: linesOf(feature, square) })));
    crossed.push({ square, buildings: layers.buildings });
  };

  let lastRing = Infinity;
  for (let start = 0; start < squares.length && ringOf(start) <= lastRing; start += TILES_AT_ONCE) {
    const before = crossed.length;
    await Promise.all(squares.slice(start, start + TILES_AT_ONCE).map(read));
    if (crossed.length > before) lastRing = ringOf(start + TILES_AT_ONCE) + RINGS_PAST_STREET;
  }

  const houses = () =>
    crossed.flatMap(({ square, buildings }) =>
      featuresOf(buildings)
        .filter(({ properties }) => properties.addr_housenumber)
        .map((feature) => ({ number: String(feature.properties.addr_housenumber), ...linesOf(feature, square)[0][0] })),
    );
  const pointOf = ({ x, y }) => {
    const { lat, lng } = pointOfTilePlace({ x: (middle.x + x / side + across) % across, y: middle.y + y / side }, zoom);
    return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
  };
  return { settlements, roads, houses, pointOf };
};
