import { EXPORT_HEADERS } from '../../site-exports/headers.js';
import { GEOMETRY } from '../files/features.js';
import { GUESSERS } from './detail-columns.js';
import { guessPosition } from './position-columns.js';

const SAMPLE_VALUES = 200;
const POSITION = ['lat', 'lng', 'coordinates'];

/** Each of the table's columns, with its filled `values` and a `sample` of them. */
export const describeColumns = ({ headers, rows }) =>
  headers.map((header, index) => {
    const values = rows.map(({ cells }) => cells[index]).filter(Boolean);
    return { header, index, values, sample: values.slice(0, SAMPLE_VALUES) };
  });

const isYesOrNo = ({ sample }) => sample.every((value) => /^(true|false|yes|no)$/i.test(value));

const positionOf = (guess, chosen) => {
  if (chosen.coordinates) return { coordinates: chosen.coordinates };
  if (chosen.lat === undefined && chosen.lng === undefined)
    return chosen.coordinates === '' ? { ...guess, coordinates: null } : guess;
  const other = (field, taken) => [guess[field], guess.lat, guess.lng].find((header) => header !== taken);
  const [lat, lng] = [chosen.lat ?? other('lat', chosen.lng), chosen.lng ?? other('lng', chosen.lat)];
  if (lat && lat === lng && lat === guess.coordinates) return { coordinates: lat };
  return lat || lng || chosen.coordinates === '' ? { lat, lng } : { coordinates: guess.coordinates };
};

const exportedColumnsOf = (headers) =>
  headers.includes(EXPORT_HEADERS.id)
    ? Object.fromEntries(Object.entries(EXPORT_HEADERS).filter(([, header]) => headers.includes(header)))
    : {};

/**
 * `columns`, which holds each field's header or null, and the `doubts` about them. What is `chosen` overrules what is
 * `remembered`, and that the guess. An empty choice leaves the field out.
 */
export const chooseColumns = ({ headers, gis }, all, { chosen, remembered, keep = [] }) => {
  const known = { ...exportedColumnsOf(headers), ...(gis && { coordinates: GEOMETRY }), ...remembered };
  const usable = all.filter((column) => column.values.length && !isYesOrNo(column) && !keep.includes(column.header));
  const { orderAssumed, ...position } = positionOf(
    known.coordinates || (known.lat && known.lng) ? positionOf({}, known) : guessPosition(usable),
    chosen,
  );
  const columns = Object.fromEntries(POSITION.map((field) => [field, position[field] || null]));
  const doubts = orderAssumed
    ? [`"${columns.lat}" was taken as latitude and "${columns.lng}" as longitude. Check the order.`]
    : [];

  const wanted = [...Object.values(chosen), ...keep].filter(Boolean);
  const given = { ...Object.fromEntries(Object.entries(known).filter(([, one]) => !wanted.includes(one))), ...chosen };
  const columnOf = (header) => usable.find((column) => column.header === header);
  for (const [field, guess] of Object.entries(GUESSERS)) {
    const { name, ...others } = { ...given, ...columns };
    // An address may serve as the name too.
    const taken = [...Object.values(others), field !== 'address' && name];
    const free = usable.filter(({ header }) => !taken.includes(header));
    const found = field in given ? {} : guess(free, { name: columnOf(name), address: columnOf(others.address) });
    columns[field] = given[field] || found.column?.header || null;
    if (found.doubt) doubts.push(found.doubt);
  }
  return { columns: { ...columns, ...(known.id && { id: known.id }) }, doubts };
};

/** What keeps sites from being read from these columns, or null. */
export const faultOf = ({ name, lat, lng, coordinates }) => {
  if (!coordinates && !(lat && lng))
    return 'No positions were found. Choose the columns that hold latitude and longitude, or one that holds both.';
  if (lat && lat === lng) return 'Latitude and longitude need different columns. Use Coordinates if one holds both.';
  return name ? null : 'No column of site names was found. Choose the column that holds the name of each site.';
};
