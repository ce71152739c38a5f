import { counted, OPERATIONS, sentenceOf } from '@field-service/rules';
import { subjectOf } from '../../utils/outbox-entries';
import { inApp } from '../alerts/in-app';

// What the server's answers to one outbox entry come to. `results` has one for each of its parts.

const MOST_NAMED = 3;

/** The entries to park: one for each kind of refusal, whose parts have their own `error` and `subject`. */
export const refusedEntriesOf = (entry, results, records) => {
  const byCode = new Map();
  entry.parts.forEach((part, place) => {
    const { error } = results[place];
    if (!error || OPERATIONS.get(entry.op)?.isHarmless?.(error)) return;
    if (!byCode.has(error.code))
      byCode.set(error.code, { ...entry, id: `${entry.id}-${error.code}`, parts: [], error });
    // The first part was named when it was made, while all the records that it names were still there.
    const subject =
      (place === 0 && entry.subject) || subjectOf(entry.op, { ...entry.shared, ...part.payload }, records);
    byCode.get(error.code).parts.push({ ...part, error, subject });
  });
  return [...byCode.values()].map((refused) => ({ ...refused, subject: refused.parts[0].subject }));
};

export const refusalWarningOf = ({ parts, error }) => [
  `${parts.length > 1 ? `${counted(parts.length, 'change')} need` : 'A change needs'} attention. ${sentenceOf(error)}`,
  { topic: 'refused', onPress: () => inApp.open({ topic: 'refused' }) },
];

const CONFLICT_SENTENCES = {
  crossed: (names) => `Someone else also changed ${names}. The later change was kept.`,
  task_completed: (names) => `Part of your change to ${names} was not made, as the work had been completed.`,
};

/** The arguments of a warning that names the records, for each kind of conflict. */
export const conflictWarningsOf = ({ op, parts }, results, records) =>
  Object.entries(CONFLICT_SENTENCES).flatMap(([wanted, sentenceFor]) => {
    const met = parts.filter((_, place) =>
      results[place].conflicts?.some(({ reason = 'crossed' }) => reason === wanted),
    );
    if (!met.length) return [];
    const names = met
      .slice(0, MOST_NAMED)
      .map(({ payload }) => subjectOf(op, { id: payload.id }, records) ?? 'a record');
    const others = met.length > MOST_NAMED ? ` and ${met.length - MOST_NAMED} more` : '';
    return [[sentenceFor(names.join(', ') + others), { onPress: () => inApp.open({}) }]];
  });
