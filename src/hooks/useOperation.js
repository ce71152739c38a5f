import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { currentReplica } from '../services/session/session';
import { warn } from '../services/platform/toast';

/**
 * Writes through the outbox. `run(op, payload, base?)` resolves to the record and `runMany(op, [{payload, base?}],
 * shared?)` to the records. A create gets its id here. A refusal is shown and resolves to null, as does a second
 * tap while the first is being stored.
 */
export const useOperation = () => {
  const busy = useRef(false);
  const { mutateAsync, isPending } = useMutation({ mutationFn: (action) => currentReplica().submit(...action) });

  const runMany = async (op, parts, shared) => {
    if (busy.current) return null;
    busy.current = true;
    try {
      const identified = parts.map(({ payload, base }) => ({
        payload: { ...payload, id: payload.id ?? randomUUID() },
        base,
      }));
      return await mutateAsync([op, identified, shared]);
    } catch (error) {
      warn(error.message);
      return null;
    } finally {
      busy.current = false;
    }
  };

  const run = async (op, payload, base) => (await runMany(op, [{ payload, base }]))?.[0] ?? null;
  return { run, runMany, isPending };
};

/** The arguments after `op` for an update: only the values that differ from the record, and what they were. */
export const editOf = (record, values) => {
  const differs = (field) => values[field] !== undefined && (values[field] ?? '') !== (record[field] ?? '');
  const fields = Object.keys(values).filter((field) =>
    ['lat', 'lng'].includes(field) ? differs('lat') || differs('lng') : differs(field),
  );
  const pick = (source) => Object.fromEntries(fields.map((field) => [field, source[field]]));
  return [{ ...pick(values), id: record.id }, pick(record)];
};
