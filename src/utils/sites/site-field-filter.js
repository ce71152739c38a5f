import { counted } from '@field-service/rules';
import { formatFieldValue } from './field-values';
import { nameKeyOf } from './site-name-key';

const RELATIONS = {
  filled: { holds: (held) => held !== null, words: () => 'Has a value' },
  empty: { holds: (held) => held === null, words: () => 'Empty' },
  is: { holds: (held, value) => held === value, words: (text) => text },
  from: {
    holds: (held, value) => held !== null && held >= value,
    words: (text, kind) => `${text} or ${kind === 'date' ? 'later' : 'more'}`,
  },
  to: {
    holds: (held, value) => held !== null && held <= value,
    words: (text, kind) => `${text} or ${kind === 'date' ? 'earlier' : 'less'}`,
  },
};

/** A test for the sites that meet a condition on one of their own fields, `{id, relation, value?}`. */
export const fieldFilterFor = ({ id, relation, value }) => {
  const { holds } = RELATIONS[relation];
  return (site) => holds(site.location.fields?.[id] ?? null, value);
};

export const describeCondition = (field, { relation, value }) =>
  RELATIONS[relation].words(formatFieldValue(field, value), field.kind);

/** The conditions that can be put on a field, given the values that the sites hold, as a chooser's options. */
export const conditionOptions = (field, sites) => {
  const counts = new Map();
  for (const site of sites) {
    const value = site?.location.fields?.[field.id] ?? null;
    if (value !== null) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  const isText = field.kind === 'text';
  const optionOf = (relation, value, text) => ({
    value: JSON.stringify({ id: field.id, relation, value }),
    title: RELATIONS[relation].words(text, field.kind),
    detail: relation === 'is' ? counted(counts.get(value), 'site') : undefined,
  });
  const ofValues = Array.from(counts.keys(), (value) => ({ value, order: isText ? nameKeyOf(String(value)) : value }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .flatMap(({ value }) => {
      const text = formatFieldValue(field, value);
      return (isText ? ['is'] : ['is', 'from', 'to']).map((relation) => optionOf(relation, value, text));
    });
  return [optionOf('filled'), optionOf('empty'), ...ofValues];
};
