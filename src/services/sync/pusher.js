import { LIMITS, nowInstant } from '@field-service/rules';
import { groupRefused } from '../../utils/outbox-entries';
import { conflictWarningsOf, refusalWarningOf, refusedEntriesOf } from './answers';
import { itemsOf } from './outbox';

// Small enough to cross a poor link before the request times out.
const BATCH_CHARACTERS = 150_000;
const TIMEOUT_MS = 60_000;

const takeBatch = (items) => {
  let [count, size] = [0, 0];
  while (count < Math.min(items.length, LIMITS.batchItems) && size < BATCH_CHARACTERS) {
    // The server dates no item before the one ahead of it, so older work that is being retried starts a new batch.
    if (items[count].seenAt < items[count - 1]?.seenAt) break;
    size += JSON.stringify(items[count++]).length;
  }
  return items.splice(0, count);
};

/** Returns a function that sends the waiting entries in order, and parks the parts that the server refuses. */
export const createPusher = ({ member, store, http, outbox, copy, closing, onWarning }, clockErrorMs) => {
  // Answers are kept until their whole entry has one, so a long entry goes on from where a cut left it.
  const results = new Map();
  const unsent = () => store.getState().waiting.filter(({ sent }) => !sent);

  const recordAnswers = async (entry) => {
    const items = itemsOf(entry);
    const answers = items.map(({ id }) => results.get(id));
    const refused = refusedEntriesOf(entry, answers, copy.records);
    for (const one of refused) await outbox.save(one);
    items.forEach(({ id }) => results.delete(id));
    const { parked: before, waiting } = store.getState();
    const parked = refused.length
      ? [...before.filter(({ id }) => !refused.some((one) => one.id === id)), ...refused]
      : before;
    const sent = answers.some(({ error }) => error) ? 'refused' : 'applied';
    copy.publish({ parked, waiting: waiting.map((other) => (other === entry ? { ...entry, sent } : other)) });

    // What is held with an earlier refusal has no reason of its own to give.
    const leading = refused.filter((one) => groupRefused(parked).some(([first]) => first === one));
    const warnings = [...conflictWarningsOf(entry, answers, copy.records), ...leading.map(refusalWarningOf)];
    warnings.forEach((warning) => onWarning(...warning));
  };

  return async () => {
    const entries = unsent();
    const items = entries.flatMap(itemsOf).filter(({ id }) => !results.has(id));
    const isAnswered = (entry) => entry && results.has(`${entry.id}:${entry.parts.length - 1}`);
    for (;;) {
      while (isAnswered(entries[0])) await recordAnswers(entries.shift());
      if (!items.length) return;
      const batch = takeBatch(items);
      const body = {
        sentAt: nowInstant(),
        clockErrorMs: clockErrorMs(),
        workspaceId: member.workspaceId,
        items: batch,
      };
      const { data } = await http.post('/sync', body, { signal: closing, timeout: TIMEOUT_MS });
      if (batch.some(({ id }, at) => data.results[at].id !== id)) throw new Error('The answer is to something else.');
      data.results.forEach((result) => results.set(result.id, result));
    }
  };
};
