import { bodyOf, instantField, toInstant, validate } from '@field-service/rules';
import { z } from 'zod';

// The app gives up on an upload after a minute.
const LONGEST_TRANSIT_MS = 90_000;

const itemSchema = bodyOf({
  op: z.string({ error: 'Op must be text.' }),
  payload: z.unknown().optional(),
  createdAt: instantField('createdAt'),
  seenAt: instantField('seenAt').nullish(),
  base: z.record(z.string(), z.unknown()).nullish(),
});

// The gap between sending and arriving is the clock's error plus the time in transit. The error that the device has
// measured is believed, unless it leaves a time in transit that cannot be: then its clock has been set since.
const clockErrorOf = ({ sentAt, clockErrorMs }, now) => {
  const gap = now - Date.parse(sentAt);
  const transit = gap - clockErrorMs;
  return transit >= 0 && transit <= LONGEST_TRANSIT_MS ? clockErrorMs : gap;
};

/** A batch's items, each with its time `at` by the server's clock: between `seenAt` and now, in the device's order. */
export const withServerTimes = (batch, now) => {
  const clockError = clockErrorOf(batch, now);
  let previous = 0;
  return batch.items.map((sent) => {
    try {
      const { createdAt, ...item } = validate(itemSchema, sent);
      // One in the future was read from this server's clock while that was fast.
      const seenAt = item.seenAt && Date.parse(item.seenAt) <= now ? item.seenAt : undefined;
      const earliest = Math.max(previous, seenAt ? Date.parse(seenAt) : 0);
      previous = Math.min(now, Math.max(earliest, Date.parse(createdAt) + clockError));
      return { ...item, seenAt, id: sent.id, at: toInstant(previous) };
    } catch (refusal) {
      return { id: sent.id, refusal };
    }
  });
};
