// Not the package's index, whose schemas would delay each worker's start.
import { OUTCOME_LABELS, STATUS_LABELS } from '@field-service/rules/labels.js';
import { DAY_MS, inZone, MINUTE_MS, toInstant } from '@field-service/rules/time.js';
import { memoised } from '@field-service/rules/memoised.js';
import { printable } from '../printable.js';

const OUTCOMES = { ...OUTCOME_LABELS, ...STATUS_LABELS };

const column = (header, read, type = 'text') => ({ header, read, type });

const VISIT_COLUMNS = [
  column('Date', (row) => row.at, 'time'),
  column('Location', (row) => row.location),
  column('Region', (row) => row.region),
  column('User', (row) => row.user),
  column('Outcome', (row) => OUTCOMES[row.outcome]),
  column('Task', (row) => row.task),
  column('Note', (row) => row.note),
  column('Site code', (row) => row.code),
  column('Verified', (row) => row.warning ?? (row.verified || row.completedAt ? 'Verified' : '')),
  column('Distance (m)', (row) => row.distanceM ?? row.completedDistanceM, 'metres'),
];

const TASK_COLUMNS = [
  ...VISIT_COLUMNS,
  column('Due', (row) => row.dueAt, 'time'),
  column('Started', (row) => row.startedAt, 'time'),
  column('Completed', (row) => row.completedAt, 'time'),
];

const COLUMNS = { Visits: VISIT_COLUMNS, Tasks: TASK_COLUMNS };

/** Turns an instant into a Date whose UTC fields read as the zone's clock did. Asking the zone is slow, so it is cached. */
const wallClockOf = (zone) => {
  const offsetAt = memoised((time) => inZone(toInstant(time), zone).offset * MINUTE_MS);
  return (instant) => {
    const time = Date.parse(instant);
    const midnight = Math.floor(time / DAY_MS) * DAY_MS;
    const isSteady = offsetAt(midnight) === offsetAt(midnight + DAY_MS);
    return new Date(time + offsetAt(isSteady ? midnight : time));
  };
};

/** The table `Visits` or `Tasks` of both files, as `{title, headers, rows}`. A cell is text, a local date, a number or null. */
export const tableOf = (title, rows, zone) => {
  const writers = { text: printable, time: wallClockOf(zone), metres: Math.round };
  const cellOf = (row, { read, type }) => {
    const value = read(row) ?? null;
    return value === null ? null : writers[type](value);
  };
  return {
    title,
    headers: COLUMNS[title].map(({ header }) => header),
    rows: rows.map((row) => COLUMNS[title].map((one) => cellOf(row, one))),
  };
};
