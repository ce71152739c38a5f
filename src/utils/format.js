import { inZone } from '@field-service/rules';

export const formatWhen = (instant, zone) => inZone(instant, zone).toFormat('ccc d LLL yyyy, HH:mm');

export const formatDistance = (metres) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(metres < 100_000 ? 1 : 0)} km`;

// One collator for every comparison: `localeCompare` builds a new one each time, which is very slow on Hermes.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
export const byName = (a, b) => collator.compare(a.name, b.name);
