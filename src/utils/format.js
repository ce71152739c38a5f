import { formatDistance as formatDistanceIn, inZone } from '@field-service/rules';

/** "9 Jan 2027", for a day, or for an instant in its `zone`. */
export const formatDate = (when, zone = 'UTC') => inZone(when, zone).toFormat('d LLL yyyy');

export const formatDateWithWeekday = (day) => inZone(day, 'UTC').toFormat('ccc d LLL yyyy');

export const formatWhen = (instant, zone) => inZone(instant, zone).toFormat('ccc d LLL yyyy, HH:mm');

let unit;

export const distanceUnit = () => unit;

export const showDistancesIn = (chosen) => {
  unit = chosen;
};

/** Metres in the workspace's unit. */
export const formatDistance = (metres) => formatDistanceIn(metres, distanceUnit());

// One collator for every comparison: `localeCompare` builds a new one each time, which is very slow on Hermes.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
export const byName = (a, b) => collator.compare(a.name, b.name);
