import Dms from 'geodesy/dms.js';

// The library makes a number of nearly any text ("1°75'", "approx 5"), so it is given only these shapes.
const FRACTION = String.raw`(\.\d+)?`;
const ANGLE = new RegExp(
  String.raw`^-?\d+([°:\s]+[0-5]?\d([':\s]+([0-5]?\d|60))?)?${FRACTION}[°'"\s]*[NSEW]?$|^-?(\.\d+|\d+${FRACTION}E[+-]\d\d?)$`,
);
const AXES = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' };
const WKT_POINT = /^(?:SRID=\d+;\s*)?POINT\s*Z?M?\s*\(\s*(\S+)\s+([^\s)]+)[^)]*\)$/;
// In a Google Maps link, the marked place comes before the point asked for, and that before the centre of the view.
const LINK_POINTS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:[?&](?:q|query|ll|destination|daddr)=(?:loc:)?|\/(?:place|search)\/|^geo:)(-?[\d.]+)(?:,|%2C)(?:\+|%20)*(-?[\d.]+)/i,
  /@(-?[\d.]+),(-?[\d.]+)/,
];
const LONGEST_NOTATION = 120;

const tidy = (text) =>
  String(text ?? '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .trim()
    .toUpperCase();

const readAngle = (text) => {
  if (text.length > LONGEST_NOTATION) return null;
  const angle = text
    .replace(/^([NSEW])\s*(.+)/, '$2$1')
    .replace(/^\+/, '')
    .replace(',', '.');
  // Adding zero turns -0 into 0.
  return ANGLE.test(angle) ? { value: Dms.parse(angle) + 0, axis: AXES[angle.at(-1)] } : null;
};

const onEarth = (lat, lng) => (Math.abs(lat ?? NaN) <= 90 && Math.abs(lng ?? NaN) <= 180 ? { lat, lng } : null);

/**
 * One angle, as a decimal (point or comma) or degrees, minutes and seconds. Null if it is not one, or if its
 * hemisphere contradicts `axis` ('lat' or 'lng'). Range is not checked.
 */
export const parseDegrees = (text, axis) => {
  const angle = readAngle(tidy(text));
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
export const parsePoint = (text, { longitudeFirst = false } = {}) => {
  const written = tidy(text);
  if (/^(HTTPS?:|GEO:|WWW\.|MAPS\.|GOOGLE\.)/.test(written)) {
    const match = LINK_POINTS.map((pattern) => pattern.exec(text.trim())).find(Boolean);
    return match ? onEarth(Number(match[1]), Number(match[2])) : null;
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

/** A position to six decimals, about 10 cm, as `parsePoint` reads it. */
export const writePoint = ({ lat, lng }) => `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
