import Dms from 'geodesy/dms.js';
import { plainDigits } from '../text.js';
import { isMapLink, pointOfLink } from './map-links.js';

// The library makes a number of nearly any text ("1°75'", "approx 5"), so it is given only these shapes.
const FRACTION = String.raw`(\.\d+)?`;
const ANGLE = new RegExp(
  String.raw`^-?\d+([°:\s]+[0-5]?\d([':\s]+([0-5]?\d|60))?)?${FRACTION}[°'"\s]*[NSEW]?$|^-?(\.\d+|\d+${FRACTION}E[+-]\d\d?)$`,
);
const AXES = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' };
const WKT_POINT = /^(?:SRID=\d+;\s*)?POINT\s*Z?M?\s*\(\s*(\S+)\s+([^\s)]+)[^)]*\)$/;
const LONGEST_NOTATION = 120;
const PLAIN_DECIMAL = /^-?\d{1,3}(\.\d{1,20})?$/;
// O is east in German and Dutch, and west in French, Spanish, Italian and Portuguese.
const LETTER_O = /(^|[^A-Z])O(?![A-Z])/g;

const tidy = (text, letterO = 'O') =>
  plainDigits(String(text ?? ''))
    .replace(/\u066b/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(LETTER_O, `$1${letterO}`);

const readAngle = (text) => {
  if (text.length > LONGEST_NOTATION) return null;
  const angle = text
    // The hemisphere may stand for the degree sign, as in 48N12'30". A bare 1E5 is more likely a power of ten.
    .replace(/^(\d{1,3})°?\s?([NSEW])\s?(\d.+)/, '$1°$3$2')
    .replace(/^([NSEW])\s*(.+)/, '$2$1')
    .replace(/^\+/, '')
    .replace(',', '.');
  // Adding zero turns -0 into 0.
  return ANGLE.test(angle) ? { value: Dms.parse(angle) + 0, axis: AXES[angle.at(-1)] } : null;
};

const onEarth = (lat, lng) => (Math.abs(lat ?? NaN) <= 90 && Math.abs(lng ?? NaN) <= 180 ? { lat, lng } : null);

/**
 * One angle, as a decimal (point or comma) or degrees, minutes and seconds. Null if it is not one, or if its
 * hemisphere contradicts `axis` ('lat' or 'lng'). Range is not checked. The hemisphere O is read only as
 * `letterO` says: 'E' or 'W'.
 */
export const parseDegrees = (text, axis, letterO) => {
  // Most cells of a large file are plain decimals, which this reads many times faster.
  if (PLAIN_DECIMAL.test(text)) return Number(text) + 0;
  const angle = readAngle(tidy(text, letterO));
  return !angle || (axis && angle.axis && angle.axis !== axis) ? null : angle.value;
};

/** Every way of cutting the text at the separator that leaves two angles. */
const pairsAt = (text, separator) =>
  Array.from(text.matchAll(separator), ({ index, 0: gap }) =>
    [text.slice(0, index), text.slice(index + gap.length)].map((half) => readAngle(half.trim())),
  ).filter(([first, second]) => first && second);

const readPair = (text) => {
  for (const separator of [/[;/|]|,\s/g, /\s+/g, /,/g]) {
    const pairs = pairsAt(text, separator);
    if (pairs.length === 1) return pairs[0];
  }
  return null;
};

/**
 * A position from a pair of angles, a WKT point or a map link, or null. In a pair, latitude comes first unless
 * hemispheres or `longitudeFirst` say otherwise.
 */
export const parsePoint = (text, { longitudeFirst = false, letterO } = {}) => {
  const written = tidy(text, letterO);
  if (isMapLink(written)) {
    const point = pointOfLink(text.trim());
    return point && onEarth(point.lat, point.lng);
  }
  if (written.length > LONGEST_NOTATION) return null;
  const wkt = WKT_POINT.exec(written);
  if (wkt) return onEarth(parseDegrees(wkt[2]), parseDegrees(wkt[1]));

  const bare = written.replace(/^[([{]\s*|\s*[)\]}]$/g, '');
  // "52,1" is one number with a decimal comma.
  const pair = /^[+-]?\d+,\d+$/.test(bare) ? null : readPair(bare);
  if (!pair) return null;
  const [first, second] = pair;
  if (first.axis && first.axis === second.axis) return null;
  const isSwapped = first.axis || second.axis ? first.axis === 'lng' || second.axis === 'lat' : longitudeFirst;
  return isSwapped ? onEarth(second.value, first.value) : onEarth(first.value, second.value);
};

export const AMBIGUOUS_O = 'O can mean east (Ost) or west (Ouest, Oeste). Write E or W instead.';

/** Whether the text would be a position, but for an O that may mean east or west. */
export const hasAmbiguousO = (text) => !parsePoint(text) && Boolean(parsePoint(text, { letterO: 'E' }));

/** A position to six decimals, about 10 cm, as `parsePoint` reads it. */
export const writePoint = ({ lat, lng }) => `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
