import {
  authorNameOf,
  counted,
  DECLARATIONS,
  formatCount,
  OUTCOME_LABELS,
  SEVERITY_LABELS,
  siteFieldIdOf,
  STATUS_LABELS,
  VERDICT_LABELS,
  writePoint,
} from '@field-service/rules';
import { formatDateWithWeekday, formatWhen } from './format';

// Any field of any kind, as people read it. A field needs a line here only if its name or its value would not do.

const LABELS = {
  locationId: 'site',
  locationIds: 'sites',
  excludedIds: 'excluded sites',
  userId: 'person',
  dueAt: 'due date',
  reminderOffsetMin: 'reminder',
  durationMin: 'duration',
  plannedOn: 'planned day',
  plannedOrder: 'place in the day',
  checklistId: 'checks',
  radiusM: 'radius',
  lat: 'latitude',
  lng: 'longitude',
  value: 'answer',
  url: 'tile address',
};

const WORDINGS = {
  position: writePoint,
  radiusM: (metres) => `${metres} m`,
  durationMin: (minutes) => counted(minutes, 'minute'),
  reminderOffsetMin: (minutes) => `${counted(minutes, 'minute')} before`,
  plannedOrder: String,
  every: ({ count, unit }) => counted(count, unit),
  status: (status) => STATUS_LABELS[status],
  outcome: (outcome) => OUTCOME_LABELS[outcome],
  severity: (severity) => SEVERITY_LABELS[severity],
  value: (answer) => (Object.hasOwn(VERDICT_LABELS, answer) ? VERDICT_LABELS[answer] : undefined),
};

const MOST_LISTED = 25;

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const holdsInstant = (field) => field.endsWith('At');

export const holdsDay = (field) => field.endsWith('On');

/** The kind of record that a field names, if any. */
export const referredKindOf = (kind, field) => DECLARATIONS[kind].fields[field]?.refersTo;

/** "a", "a and b", "a, b and c". */
const listed = (words) => [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

/** Functions that word ids, fields and values from these records, in this time zone. */
export const wordsFor = (records, zone) => {
  const when = (instant) => formatWhen(instant, zone);
  const person = (userId, task) => authorNameOf(records, userId, task);

  /** Undefined if the device does not hold the record. */
  const name = (kind, id) => {
    const record = kind === 'members' ? records.where(kind, 'userId', id)[0] : records.get(kind, id);
    return record?.name ?? record?.title ?? record?.label;
  };

  const field = (key) => {
    if (siteFieldIdOf(key)) return name('siteFields', siteFieldIdOf(key)) ?? 'site field';
    const spaced = key.replace(/Id(s?)$/, '$1').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
    return LABELS[key] ?? spaced;
  };

  /** Empty if there is no value. */
  const value = (kind, key, given) => {
    if (given === null || given === undefined) return '';
    if (Array.isArray(given)) {
      const more = given.length > MOST_LISTED ? [`${formatCount(given.length - MOST_LISTED)} more`] : [];
      return listed([...given.slice(0, MOST_LISTED).map((one) => value(kind, key, one)), ...more]);
    }
    const referred = referredKindOf(kind, key);
    if (referred) {
      const unknown = `A ${DECLARATIONS[referred].noun} that is not on this device`;
      return name(referred, given) ?? records.get(referred, given)?.text ?? unknown;
    }
    if (typeof given === 'boolean') return given ? 'Yes' : 'No';
    if (holdsInstant(key)) return when(given);
    if (holdsDay(key)) return formatDateWithWeekday(given);
    return WORDINGS[key]?.(given) ?? given.label ?? String(given);
  };

  return { when, day: formatDateWithWeekday, person, name, field, fields: (keys) => listed(keys.map(field)), value };
};
