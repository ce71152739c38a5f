import { can, KINDS, OPERATIONS } from '@field-service/rules';
import { useLocal, useMe, useZone } from '../../hooks/useLocal';
import { currentReplica } from '../../services/session/session';
import { wordsFor } from '../../utils/field-words';
import { kindOf, payloadsOf, recordsNamedBy, subjectOf } from '../../utils/outbox-entries';
import { describeEntry, factsOf, reasonOf } from '../../utils/outbox-words';
import { DETAIL_SCREENS } from '../inbox/open-alert';
import { correctableIn } from './corrections';

/** No change to what was entered gets past these. */
const BEYOND_CORRECTION = /^(forbidden|task_(removed|reassigned|completed))$/;

/** The local copy, in which the records that these entries would have made can be named too. */
const withRefused = (records, entries) => {
  const made = entries.filter(({ op }) => op.endsWith('.create'));
  const refused = new Map(
    made.flatMap((entry) => payloadsOf(entry).map((one) => [`${kindOf(entry.op)} ${one.id}`, one])),
  );
  return {
    get: (kind, id) => records.get(kind, id) ?? refused.get(`${kind} ${id}`),
    where: (...question) => records.where(...question),
  };
};

// The first release noted no subject for each part.
const withSubjects = (entry, records) => {
  const payloads = payloadsOf(entry);
  const nameOf = (part, place) => part.subject ?? subjectOf(entry.op, payloads[place], records) ?? 'One that has gone';
  return { ...entry, parts: entry.parts.map((part, place) => ({ ...part, subject: nameOf(part, place) })) };
};

const textOf = ({ heading, facts, entry: { parts } }) =>
  [
    heading,
    ...facts.map(({ label, text }) => `${label}: ${text}`),
    ...(parts.length > 1 ? parts.map(({ subject }) => subject) : []),
  ].join('\n');

/** What to show of a group of refused entries, and which ways forward there are. */
export const useRefusedWork = (entries) => {
  const [first] = entries;
  const member = useMe();
  const zone = useZone();
  const key = ['refused', ...entries.map(({ id, parts }) => [id, parts.length]), member?.role, zone];
  return useLocal(key, KINDS, (records) => {
    const words = wordsFor(withRefused(records, entries), zone);
    const shown = entries.map((entry) => ({
      entry: withSubjects(entry, records),
      heading: describeEntry(entry),
      facts: factsOf(entry, words, records),
    }));
    const isAllowed = !member || can(member, OPERATIONS.get(first.op).needs);
    const named = first.parts.length === 1 ? recordsNamedBy(first.op, payloadsOf(first)[0], records) : [];
    return {
      shown,
      text: shown.map(textOf).join('\n\n'),
      reason: reasonOf(first, member, isAllowed),
      mayRetry: Boolean(currentReplica()?.canRetry(first)),
      mayCorrect: isAllowed && !BEYOND_CORRECTION.test(first.error.code) && correctableIn(first).length > 0,
      mayRestore: first.error.code === 'task_removed' && can(member, 'task.edit'),
      record: named.find(({ kind, id }) => DETAIL_SCREENS[kind] && records.get(kind, id)),
    };
  });
};
