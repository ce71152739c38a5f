import { hasAmbiguousO, parseDegrees, parsePoint } from '@field-service/rules';
import { systemOfCode, systemOfPrj } from '../coordinate-systems.js';
import { GEOMETRY } from '../files/features.js';
import { quoted, Unreadable } from '../unreadable.js';
import { wordsOfHeader } from './header-words.js';
import { DECIMAL_MARKS, readNumber, signed } from './numbers.js';
import { isProjected } from './position-columns.js';

const WKT_POINT = /POINT\D{0,5}\( ?(\S+) ([^\s)]+)/i;
const BLANK = { fault: 'The position is blank.' };
const NEEDS_CRS =
  'These positions are projected coordinates, such as UTM. Choose their coordinate system: without one, the file needs latitude and longitude in degrees.';
const LETTER_O = {
  choice: 'letterO',
  message: 'The O in these longitudes is ambiguous. Does it mean east or west?',
  options: [
    { value: 'E', title: 'East (Ost, Oost)' },
    { value: 'W', title: 'West (Ouest, Oeste)' },
  ],
};

const isBlank = (text) => !text || text === 'POINT EMPTY';

/** What O means in a column of longitudes. An E or a W beside it settles that, or else the language of its header. */
const meaningOfO = ({ header, values }, answer) => {
  const uses = (letter) => {
    const alone = new RegExp(`(^|[^a-z])${letter}(?![a-z+-])`, 'i');
    const asO = (text) => text.replace(alone, '$1O');
    const isLongitude = (text) => hasAmbiguousO(asO(text)) || parseDegrees(asO(text), 'lng', 'E') !== null;
    return values.some((text) => alone.test(text) && isLongitude(text));
  };
  if (!uses('O')) return undefined;
  if (uses('E') !== uses('W')) return uses('E') ? 'W' : 'E';
  if (answer) return answer;
  if (/\b(lange|langengrad|laengengrad|lengtegraad|koordinaten)\b/.test(wordsOfHeader(header))) return 'E';
  if (/\b(longitud|longitudine|coordenadas|coordonnees)\b/.test(wordsOfHeader(header))) return 'W';
  throw new Unreadable(LETTER_O.message, { questions: [LETTER_O] });
};

const pairReader = (column, letterO) => {
  const readable = (longitudeFirst) => column.sample.filter((text) => parsePoint(text, { longitudeFirst })).length;
  // Longitude is first if the header says so, or values beyond 90° show it.
  const longitudeFirst =
    /(lon|lng).*lat|\bx\W*y\b/i.test(column.header) || readable(true) - readable(false) > column.sample.length / 10;
  return (cells) => {
    const text = cells[column.index];
    if (isBlank(text)) return BLANK;
    return (
      parsePoint(text, { longitudeFirst, letterO }) ?? { fault: `${quoted(text)} is not a latitude and longitude.` }
    );
  };
};

const degreesReader = (columns, letterO) => (cells) => {
  const position = {};
  for (const [axis, label] of Object.entries({ lat: 'Latitude', lng: 'Longitude' })) {
    const text = cells[columns[axis].index] ?? '';
    position[axis] = parseDegrees(signed(text), axis, letterO);
    if (position[axis] === null)
      return { fault: text ? `${quoted(text)} is not a ${label.toLowerCase()} in degrees.` : `${label} is blank.` };
  }
  return position;
};

// On a grid, "412,119" is more likely 412 km from the origin than 412 m.
const metresOf = (text = '') =>
  DECIMAL_MARKS.map((mark) => readNumber(text, mark))
    .filter((number) => number !== null)
    .sort((a, b) => Math.abs(b) - Math.abs(a))[0];

const gridReader =
  ({ lat, lng, coordinates }) =>
  (cells) => {
    const texts = coordinates
      ? WKT_POINT.exec(cells[coordinates.index])?.slice(1)
      : [cells[lng.index], cells[lat.index]];
    if (!texts?.every(Boolean)) return BLANK;
    const unread = texts.find((text) => metresOf(text) === undefined);
    if (unread) return { fault: `${quoted(unread)} is not an easting or a northing.` };
    return { lng: metresOf(texts[0]), lat: metresOf(texts[1]) };
  };

const converting = (read, system) => (cells) => {
  const given = read(cells);
  if (given.fault) return given;
  try {
    const point = system.convert(given.lng, given.lat);
    if (Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180) return point;
  } catch {
    // Far outside its area, a projection may throw rather than give no number.
  }
  return { fault: `This position lies outside ${system.name}.` };
};

const systemOf = (column, gis, { crs, rememberedCrs }) => {
  const isGrid = isProjected(column);
  const stated = column.header === GEOMETRY ? gis : null;
  const chosen = crs && systemOfCode(crs);
  if (chosen && (chosen.isGrid === isGrid || (chosen.isGrid && stated?.prj))) return chosen;
  if (stated?.prj) return systemOfPrj(stated.prj);
  if (stated?.crs) return systemOfCode(stated.crs);
  if (isGrid && rememberedCrs && !chosen) return { ...systemOfCode(rememberedCrs), isRemembered: true };
  if (isGrid) throw new Unreadable(NEEDS_CRS, { needsCrs: true });
  return null;
};

/**
 * `read(cells)`, which gives a row's `{lat, lng}` or `{fault}`, and the coordinate `system` if they are converted.
 * `columns` has the described `coordinates`, or `lat` and `lng`. A system is never guessed.
 */
export const positionReaderOf = (columns, gis, answers) => {
  const across = columns.coordinates ?? columns.lng;
  const system = systemOf(across, gis, answers);
  if (system?.isGrid) return { system, read: converting(gridReader(columns), system) };
  const letterO = meaningOfO(across, answers.letterO);
  const read = columns.coordinates ? pairReader(across, letterO) : degreesReader(columns, letterO);
  return { system, read: system ? converting(read, system) : read };
};
