import { inZone } from '@field-service/rules';

export const formatWhen = (instant, zone) => inZone(instant, zone).toFormat('ccc d LLL yyyy, HH:mm');

export { formatDistance } from '@field-service/rules';

// One collator for every comparison: `localeCompare` builds a new one each time, which is very slow on Hermes.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
export const byName = (a, b) => collator.compare(a.name, b.name);
