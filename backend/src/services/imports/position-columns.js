import { parseDegrees, parsePoint } from '@field-service/rules';
import { columnsNamed, namesField } from './header-words.js';

const PROJECTED = /^-?\d{4,8}([.,]\d+)?$|^POINT\D*\d{4}/i;
const FINE = /\d[.,]\d.*\d[.,]\d|[°º]|^POINT/i;
const LONGITUDE_FIRST = /(lon|lng).*lat|\bx\W*y\b/i;

const mostly = ({ sample }, test) => sample.filter(test).length > sample.length / 2;
const within = (limit) => (text) => Math.abs(parseDegrees(text) ?? Infinity) <= limit;
// "52,53" is one number with a decimal comma, not a point.
const isPoint = (text) =>
  parseDegrees(text) === null && Boolean(parsePoint(text) ?? parsePoint(text, { longitudeFirst: true }));
const decimalsOf = (text) => (/[°º]/.test(text) ? 6 : (/[.,](\d*[1-9])/.exec(text)?.[1].length ?? 0));
const precisionOf = ({ sample }) => sample.reduce((sum, text) => sum + decimalsOf(text), 0) / sample.length;

const pairOf = (lat, lng) => (lat && lng && lat !== lng ? { lat: lat.header, lng: lng.header } : null);

const byName = (columns, latField, lngField, fits) =>
  pairOf(
    columnsNamed(latField, columns).find((column) => fits(column, within(180))),
    columnsNamed(lngField, columns).find((column) => fits(column, within(180))),
  );

const combined = (columns) => {
  // Two whole numbers, as in "12/11" or "29, 30", are more likely a date or a list.
  const column = columns.find((candidate) => mostly(candidate, (text) => FINE.test(text) && isPoint(text)));
  return column && { coordinates: column.header };
};

const mustBeLatitude = (column) => namesField('lat', column.header) || mostly(column, (text) => /[NS]/.test(text));
const mustBeLongitude = (column) =>
  namesField('lng', column.header) || !mostly(column, within(90)) || mostly(column, (text) => /[EW]/.test(text));

const byValues = (columns, leastDecimals) => {
  const precise = columns
    .filter((column) => mostly(column, within(180)) && precisionOf(column) >= leastDecimals)
    .sort((a, b) => precisionOf(b) - precisionOf(a));
  if (precise.length < 2) return null;
  const [first, second] = precise.slice(0, 2).sort((a, b) => a.index - b.index);
  if (mustBeLongitude(first) || mustBeLatitude(second)) return pairOf(second, first);
  return { ...pairOf(first, second), orderAssumed: !mustBeLatitude(first) && !mustBeLongitude(second) };
};

/** Whether a column of pairs has longitude first, as its header says or as values beyond 90° show. */
export const hasLongitudeFirst = ({ header, sample }) => {
  const readable = (longitudeFirst) => sample.filter((text) => parsePoint(text, { longitudeFirst })).length;
  return LONGITUDE_FIRST.test(header) || readable(true) - readable(false) > sample.length / 10;
};

export const isProjected = (column) => mostly(column, (text) => PROJECTED.test(text));

/** Whether columns that are named like a position hold metres on a grid. */
export const hasProjected = (columns) =>
  columns.some(
    (column) =>
      isProjected(column) &&
      (/^POINT/i.test(column.sample[0]) || ['lat', 'north'].some((field) => namesField(field, column.header))),
  );

/** `{lat, lng, orderAssumed?}` or `{coordinates}`, as headers, or `{}`. Only columns in degrees are taken. */
export const guessPosition = (columns) =>
  byName(columns, 'lat', 'lng', ({ sample }, test) => sample.some((text) => test(text) && !isPoint(text))) ??
  byName(columns, 'north', 'east', mostly) ??
  combined(columns) ??
  // Beside a grid position, numbers with few decimals are more likely prices or ratings.
  byValues(columns, hasProjected(columns) ? 4 : 2.5) ??
  byName(columns, 'lat', 'lng', (column) => !isProjected(column)) ??
  {};
