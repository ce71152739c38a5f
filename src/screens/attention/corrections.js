import { readDecimal } from '@field-service/rules';
import { holdsDay, holdsInstant, referredKindOf } from '../../utils/field-words';
import { kindOf } from '../../utils/outbox-entries';
import { enteredIn } from '../../utils/outbox-words';

const CHOSEN_FROM_LIST = ['members', 'regions', 'templates', 'siteFields'];

/** Choices among fixed values, which are never why work is refused. */
const NOT_CORRECTABLE = ['outcome', 'severity', 'kind', 'colour', 'checkId', 'plannedOrder', 'reminderOffsetMin'];

/** The sort of input that corrects this value, if any does. */
const inputOf = (kind, name, value) => {
  // A position that the device measured is evidence.
  if (NOT_CORRECTABLE.includes(name) || (['lat', 'lng'].includes(name) && kind !== 'locations')) return undefined;
  const referred = referredKindOf(kind, name);
  if (name.endsWith('Ids')) return undefined;
  if (referred === 'locations') return 'site';
  if (referred) return CHOSEN_FROM_LIST.includes(referred) ? 'record' : undefined;
  if (holdsInstant(name)) return 'instant';
  if (holdsDay(name)) return 'day';
  return { string: 'text', number: 'number', boolean: 'switch' }[typeof (value ?? '')];
};

/** The fields of a refused entry that can be corrected, as `{name, input, value}`, with numbers as they are typed. */
export const correctableIn = (entry) =>
  Object.entries(enteredIn(entry))
    .map(([name, value]) => ({ name, value, input: inputOf(kindOf(entry.op), name, value) }))
    .filter(({ input }) => input)
    .map((field) => (field.input === 'number' ? { ...field, value: String(field.value) } : field));

/** The payload values for those of the `fields` that the form's `values` change. */
export const changesIn = (fields, values) => {
  const read = ({ name, input }) => {
    if (input === 'number') return readDecimal(values[name]);
    return input === 'day' ? values[name] || null : values[name];
  };
  const changed = fields.filter(({ name, value }) => values[name] !== value);
  return Object.fromEntries(changed.map((field) => [field.name, read(field)]));
};
