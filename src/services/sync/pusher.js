import { LIMITS, nowInstant, OPERATIONS } from '@field-service/rules';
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
export const createPusher = ({ member, store, http, outbox, copy, closing, onWarning }) => {
  // Answers are kept until their whole entry has one, so a long entry goes on from where a cut left it.
  const results = new Map();
  const unsent = () => store.getState().waiting.filter(({ sent }) => !sent);

  const warnOfConflicts = (op, items) => {
    const names = items
      .filter(({ id }) => results.get(id).conflicts)
      .map(({ payload }) => copy.records.get(OPERATIONS.get(op).kind, payload.id))
      .map((record) => record?.name ?? record?.title ?? 'a record');
    const others = names.length > 1 ? ` and ${names.length - 1} more` : '';
    if (names.length) onWarning(`Someone else also changed ${names[0]}${others}. The later change was kept.`);
  };

  const recordAnswers = async (entry) => {
    const items = itemsOf(entry);
    const errors = items.map(({ id }) => results.get(id).error);
    const error = errors.find(Boolean);
    const refused = { ...entry, id: `${entry.id}-refused`, parts: entry.parts.filter((_, at) => errors[at]), error };
    if (error) await outbox.save(refused);
    warnOfConflicts(entry.op, items);
    if (error) onWarning(`A change needs attention. ${error.message}`);
    items.forEach(({ id }) => results.delete(id));
    const { parked, waiting } = store.getState();
    copy.publish({
      parked: error ? [...parked.filter(({ id }) => id !== refused.id), refused] : parked,
      waiting: waiting.map((other) => (other === entry ? { ...entry, sent: error ? 'refused' : 'applied' } : other)),
    });
  };

  return async () => {
    const entries = unsent();
    const items = entries.flatMap(itemsOf).filter(({ id }) => !results.has(id));
    const isAnswered = (entry) => entry && results.has(`${entry.id}:${entry.parts.length - 1}`);
    for (;;) {
      while (isAnswered(entries[0])) await recordAnswers(entries.shift());
      if (!items.length) return;
      const batch = takeBatch(items);
      const body = { sentAt: nowInstant(), workspaceId: member.workspaceId, items: batch };
      const { data } = await http.post('/sync', body, { signal: closing, timeout: TIMEOUT_MS });
      if (batch.some(({ id }, at) => data.results[at].id !== id)) throw new Error('The answer is to something else.');
      data.results.forEach((result) => results.set(result.id, result));
    }
  };
};
