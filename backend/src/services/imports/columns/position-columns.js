import { parseDegrees, parsePoint } from '@field-service/rules';
import { columnsNamed, namesField } from './header-words.js';
import { DECIMAL_MARKS, readNumber, signed } from './numbers.js';

const FINE = /\d[.,]\d.*\d[.,]\d|[°º]|\d[NS]\d|^POINT/i;

const mostly = ({ sample }, test) => sample.filter(test).length > sample.length / 2;
// Either meaning of the hemisphere O will do to tell which columns hold positions.
const letterO = 'E';
const within = (limit) => (text) => Math.abs(parseDegrees(signed(text), null, letterO) ?? Infinity) <= limit;
// "52,53" is one number with a decimal comma, not a point.
const isPoint = (text) =>
  parseDegrees(text) === null && Boolean(parsePoint(text, { letterO }) ?? parsePoint(text, { longitudeFirst: true }));
const decimalsOf = (text) => (/[°º']/.test(text) ? 6 : (/[.,](\d*[1-9])/.exec(text)?.[1].length ?? 0));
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
  namesField('lng', column.header) || !mostly(column, within(90)) || mostly(column, (text) => /[EWO]/.test(text));

const byValues = (columns, leastDecimals) => {
  const precise = columns
    .filter((column) => mostly(column, within(180)) && precisionOf(column) >= leastDecimals)
    .sort((a, b) => precisionOf(b) - precisionOf(a));
  if (precise.length < 2) return null;
  const [first, second] = precise.slice(0, 2).sort((a, b) => a.index - b.index);
  if (mustBeLongitude(first) || mustBeLatitude(second)) return pairOf(second, first);
  return { ...pairOf(first, second), orderAssumed: !mustBeLatitude(first) && !mustBeLongitude(second) };
};

const isOnGrid = (text) => {
  if (/^(SRID=\d+;)?POINT/i.test(text)) return /[( ]-?\d{4}/.test(text);
  const readings = DECIMAL_MARKS.map((mark) => readNumber(text, mark)).filter((number) => number !== null);
  return readings.some((number) => Math.abs(number) >= 1000) && readings.every((number) => Math.abs(number) > 180);
};

/** Whether a column holds metres or feet on a grid, not degrees. */
export const isProjected = (column) => mostly(column, isOnGrid);

const onGrid = (columns) => {
  const points = columns.find((column) => /POINT/i.test(column.sample[0]) && isProjected(column));
  return (
    byName(columns, 'north', 'east', isProjected) ??
    byName(columns, 'lat', 'lng', isProjected) ??
    (points && { coordinates: points.header })
  );
};

/** `{lat, lng, orderAssumed?}` or `{coordinates}`, as headers, or `{}`. Degrees are preferred to a grid. */
export const guessPosition = (columns) =>
  byName(columns, 'lat', 'lng', ({ sample }, test) => sample.some((text) => test(text) && !isPoint(text))) ??
  byName(columns, 'north', 'east', mostly) ??
  combined(columns) ??
  // Beside a grid position, numbers with few decimals are more likely prices or ratings.
  byValues(columns, onGrid(columns) ? 4 : 2.5) ??
  onGrid(columns) ??
  byName(columns, 'lat', 'lng', () => true) ??
  {};
