// Not the package's index, whose schemas would delay each worker's start.
import { OUTCOME_LABELS, STATUS_LABELS } from '@field-service/rules/labels.js';
import { DAY_MS, inZone, MINUTE_MS, toInstant } from '@field-service/rules/time.js';
import { memoised } from '@field-service/rules/memoised.js';

export const HEADERS = ['Date', 'Location', 'Region', 'User', 'Outcome', 'Task', 'Note'];

const OUTCOMES = { ...OUTCOME_LABELS, ...STATUS_LABELS };

const PLAIN = /^[ -~]*$/;
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}|\p{Noncharacter_Code_Point}/gu;

/** Drops what XML forbids and fonts cannot draw: control characters, lone surrogates and non-characters. */
export const printable = (text) => (PLAIN.test(text) ? text : text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, ''));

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

/** Titled tables whose rows follow HEADERS: a local date, then text. */
export const tablesOf = (rowsByTitle, zone) => {
  const wallClock = wallClockOf(zone);
  const cellsOf = ({ at, location, region, user, outcome, task, note }) => [
    wallClock(at),
    ...[location, region, user, OUTCOMES[outcome], task, note].map(printable),
  ];
  return Object.entries(rowsByTitle).map(([title, rows]) => ({ title, rows: rows.map(cellsOf) }));
};
