import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Unreadable } from './unreadable.js';

// proj4 is slow to load, and most files do not need it.
const require = createRequire(import.meta.url);

const WGS_84 = 'EPSG:4326';
const MODERN_RADIUS_M = 6_378_137;
const GEOGRAPHIC_CODE = /AUTHORITY\["EPSG","(\d+)"\]\](?:,PROJECTION|$)/;
const OWN_CODE = /AUTHORITY\["EPSG",\s*"(\d+)"\]\s*\]$/;
const GRID_OR_ROTATION = /\+nadgrids=("[^"]*"|[^@\s]+)|\+towgs84=(?!\S+,0,0,0,0 )\S+/;

// The index names grid files that are not bundled, and has some rotations in the wrong unit or sense, which puts Dutch
// and Belgian sites 65 to 170 m out. proj4's own table has these shifts right.
const definitionOf = ({ proj4: definition, wkt }) => {
  const datum = `+proj=longlat +datum=EPSG_${GEOGRAPHIC_CODE.exec(wkt)?.[1]}`;
  const shift = require('proj4').Proj(datum).datum_params;
  return definition.replace(GRID_OR_ROTATION, (given) => {
    if (shift) return `+towgs84=${shift}`;
    return given.startsWith('+towgs84') ? given : '';
  });
};

const converterOf = (definition, followsAxes) => {
  const { forward } = require('proj4')(definition, WGS_84);
  return (x, y) => {
    const [lng, lat] = forward([x, y], followsAxes);
    // Seven decimals are a centimetre, and finer than any conversion is true.
    return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)) };
  };
};

const isWithin = ([north, west, south, east], { lat, lng }) => {
  const [isEastOfWest, isWestOfEast] = [lng > west - 1, lng < east + 1];
  const spans = west < east ? isEastOfWest && isWestOfEast : isEastOfWest || isWestOfEast;
  return spans && lat > south - 1 && lat < north + 1;
};

const isUsable = ({ kind, proj4 }) => proj4 && ['CRS-PROJCRS', 'CRS-GEOGCRS'].includes(kind);

/** The system with a code such as "EPSG:27700": its `crs`, `name` and `isGrid`, `convert(x, y)` and `covers(point)`. */
export const systemOfCode = (crs) => {
  const code = /^(?:EPSG:)?(\d{4,6})$/i.exec(crs.trim())?.[1];
  try {
    const entry = require(`epsg-index/s/${code}.json`);
    return {
      crs: `EPSG:${code}`,
      name: entry.name,
      isGrid: !entry.proj4.includes('+proj=longlat'),
      convert: converterOf(definitionOf(entry), true),
      covers: (point) => !entry.bbox || isWithin(entry.bbox, point),
    };
  } catch {
    const message = `The coordinate system "${crs.slice(0, 40)}" is not known, or cannot be converted. Choose another.`;
    throw new Unreadable(message, { needsCrs: true });
  }
};

/** The system that a Shapefile's .prj describes. It `isRough` if it has an old datum and does not say how to shift it. */
export const systemOfPrj = (prj) => {
  const code = OWN_CODE.exec(prj)?.[1];
  if (code) return systemOfCode(code);
  try {
    const isRough = require('proj4').Proj(prj).a !== MODERN_RADIUS_M && !prj.includes('TOWGS84');
    const name = /"([^"]+)"/.exec(prj)[1].replaceAll('_', ' ');
    return { crs: null, name, isGrid: prj.startsWith('PROJ'), isRough, convert: converterOf(prj), covers: () => true };
  } catch {
    throw new Unreadable('The .prj file could not be read. Choose the coordinate system by name.', { needsCrs: true });
  }
};

/** Every system that can be chosen, as `{crs, name, area}`. */
export const listSystems = () =>
  Object.values(JSON.parse(readFileSync(require.resolve('epsg-index/all.json'))))
    .filter(isUsable)
    .map(({ code, name, area }) => ({ crs: `EPSG:${code}`, name, area: area ?? '' }));
