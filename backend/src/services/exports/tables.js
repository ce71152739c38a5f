import { HOUR_MS, inZone, MINUTE_MS, toInstant } from '@field-service/rules';

export const HEADERS = ['Date', 'Location', 'Region', 'User', 'Outcome', 'Task', 'Note'];

const OUTCOMES = {
  done: 'Done',
  issue: 'Issue found',
  no_access: 'No access',
  pending: 'Pending',
  active: 'Active',
  completed: 'Completed',
};

/** Drops what XML forbids and fonts cannot draw: control characters, lone surrogates and non-characters. */
export const printable = (text) =>
  text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]|\p{Cs}|\p{Noncharacter_Code_Point}/gu, '');

/** Turns an instant into a Date whose UTC fields read as the zone's clock did. Asking the zone is slow, so it is cached. */
const wallClockOf = (zone) => {
  const offsets = new Map();
  const offsetAt = (time) => {
    if (!offsets.has(time)) offsets.set(time, inZone(toInstant(time), zone).offset * MINUTE_MS);
    return offsets.get(time);
  };
  return (instant) => {
    const time = Date.parse(instant);
    const hour = Math.floor(time / HOUR_MS) * HOUR_MS;
    const isSteady = offsetAt(hour) === offsetAt(hour + HOUR_MS);
    return new Date(time + offsetAt(isSteady ? hour : time));
  };
};

/** Titled tables whose rows follow HEADERS: a local date, then text. */
export const tablesOf = (rowsByTitle, zone) => {
  const wallClock = wallClockOf(zone);
  const cellsOf = ({ at, location, region, user, outcome, task, note }) => [
    wallClock(at),
    ...[location, region, user, OUTCOMES[outcome], task, note].map(printable),
  ];
  return Object.entries(rowsByTitle).map(([title, rows]) => ({ title, rows: rows.map(cellsOf) }));
};
