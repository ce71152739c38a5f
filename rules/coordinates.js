const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = new RegExp(
  String.raw`^([NSEW])?\s*([+-])?(${NUMBER})(?:[°:\s]+(${NUMBER})(?:[':\s]+(${NUMBER}))?)?[°'"\s]*([NSEW])?$`,
);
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
    .trim()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .toUpperCase();

const toNumber = (digits = '0') => Number(digits.replace(',', '.'));

const readAngle = (text) => {
  const match = text.length <= LONGEST_NOTATION && ANGLE.exec(text);
  if (!match) return null;
  const [, before, sign, degrees, minutes, seconds, after] = match;
  const hasEarlyFraction = (minutes && /\D/.test(degrees)) || (seconds && /\D/.test(minutes));
  if ((before && after) || hasEarlyFraction || toNumber(minutes) >= 60 || toNumber(seconds) > 60) return null;
  const side = before ?? after;
  const size = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  const isNegative = sign === '-' || side === 'S' || side === 'W';
  return { value: isNegative ? 0 - size : size, axis: side && ('NS'.includes(side) ? 'lat' : 'lng') };
};

const onEarth = (lat, lng) => (Math.abs(lat ?? NaN) <= 90 && Math.abs(lng ?? NaN) <= 180 ? { lat, lng } : null);

/** One angle, as a decimal (point or comma) or degrees, minutes and seconds. Null if it is not one. Range is not checked. */
export const parseDegrees = (text) => {
  const written = tidy(text);
  if (/^[+-]?(\.\d+|\d+(\.\d+)?E[+-]\d{1,2})$/.test(written)) return Number(written);
  return readAngle(written)?.value ?? null;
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

/** A position from a pair of angles (latitude first, unless hemispheres say otherwise), a WKT point or a map link. */
export const parsePoint = (text) => {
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
  const isLongitudeFirst = first.axis === 'lng' || second.axis === 'lat';
  return isLongitudeFirst ? onEarth(second.value, first.value) : onEarth(first.value, second.value);
};

/** A position to six decimals, about 10 cm, as `parsePoint` reads it. */
export const writePoint = ({ lat, lng }) => `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
