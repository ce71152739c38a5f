import { setTimeout as sleep } from 'node:timers/promises';
import { dayOf, MINUTE_MS, nowInstant, toInstant } from '@field-service/rules';

const MARGIN_MS = 2 * MINUTE_MS;

/** Waits out a midnight that is about to pass in this time zone, so that what follows happens within one day. */
export const keepClearOfMidnight = async (zone) => {
  while (dayOf(nowInstant(), zone) !== dayOf(toInstant(Date.now() + MARGIN_MS), zone)) await sleep(1000);
};
