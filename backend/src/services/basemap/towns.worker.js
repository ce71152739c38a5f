// Town names are from GeoNames (https://www.geonames.org), under CC BY 4.0.
import { readFileSync } from 'node:fs';
import { pointOfTilePlace } from '@field-service/rules';
import { SOURCES } from '../geocoding/gazetteer.js';

const TOWNS_PER_SQUARE = 60;
// Name, latitude, longitude and population, of places that are not abandoned, destroyed or historical.
const ROW = /^\d+\t([^\t]*)\t(?:[^\t]*\t){2}([^\t]*)\t([^\t]*)\t\w*\t(?!PPL(?:Q|W|C?H)\t)(?:[^\t]*\t){7}(\d+)/gm;

// Most of the table is translations, so it is read as bytes and only the names are decoded.
const towns = Array.from(readFileSync(SOURCES.places, 'latin1').matchAll(ROW), ([, name, lat, lng, population]) => ({
  name: Buffer.from(name, 'latin1').toString(),
  lat: Number(lat),
  lng: Number(lng),
  population: Number(population),
})).sort((a, b) => b.population - a.population);

/** The largest towns in one square of the usual web map tiling, largest first. */
export default ({ zoom, x, y }) => {
  const { lat: north, lng: west } = pointOfTilePlace({ x, y }, zoom);
  const { lat: south, lng: east } = pointOfTilePlace({ x: x + 1, y: y + 1 }, zoom);
  return towns
    .filter(({ lat, lng }) => lng >= west && lng < east && lat > south && lat <= north)
    .slice(0, TOWNS_PER_SQUARE);
};
