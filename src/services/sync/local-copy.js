import { decide, KINDS, nowInstant } from '@field-service/rules';
import { newVersions } from '../../stores/records.store';
import { itemsOf } from './outbox';

/** Keeps the store's records equal to the server's, with the waiting entries laid over them. */
export const createLocalCopy = (store, newId, currentActor) => {
  const { records } = store.getState();
  const touched = new Set();

  const layOver = (entry) =>
    itemsOf(entry).map((item) => {
      const context = { actor: currentActor(), records, now: nowInstant(), newId };
      const outcome = decide({ op: item.op, payload: item.payload, at: item.createdAt }, context);
      records.apply(outcome.changes);
      outcome.changes.forEach(({ kind }) => touched.add(kind));
      return outcome;
    });

  const set = (kind, id, record) => {
    records.set(kind, id, record);
    touched.add(kind);
  };

  /** Takes the waiting work off, lets `change` store what the server said, and lays `waiting` over that. */
  const rebase = (waiting, change) => {
    KINDS.filter((kind) => records.originals[kind].size).forEach((kind) => touched.add(kind));
    records.rollBack();
    change?.();
    waiting.forEach(layOver);
  };

  const publish = (state) => {
    const { versions, waiting } = { ...store.getState(), ...state };
    const payloads = waiting
      .filter(({ sent }) => !sent)
      .flatMap((entry) => itemsOf(entry).map(({ payload }) => payload));
    const pendingIds = new Set(payloads.flatMap(({ id, taskId }) => (taskId ? [id, taskId] : [id])));
    store.setState({ ...state, pendingIds, versions: { ...versions, ...newVersions([...touched]) } });
    touched.clear();
  };

  return { records, layOver, set, rebase, publish };
};
