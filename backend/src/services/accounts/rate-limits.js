import { MINUTE_MS, Refusal } from '@field-service/rules';
import mongoose from 'mongoose';
import { RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible';
import { RateCounter } from '../../models/accounts.model.js';
import { createSerialQueues } from '../writes/serial-queues.js';
import { digestOf } from './codes.js';

const RATES = {
  accountGuesses: { points: 10, duration: 15 * 60 },
  addressGuesses: { points: 200, duration: 15 * 60 },
  registrations: { points: 200, duration: 60 * 60 },
};
const WRONG_GUESSES = ['sign_in_failed', 'wrong_password', 'code_invalid'];

// The counters live in the database, so every server process shares them.
const limiter = (keyPrefix) =>
  new RateLimiterMongo({
    ...RATES[keyPrefix],
    keyPrefix,
    storeClient: mongoose.connection,
    tableName: RateCounter.collection.name,
    disableIndexesCreation: true,
  });

const tooMany = ({ msBeforeNext }) =>
  new Refusal('rate_limited', { minutes: Math.max(1, Math.ceil(msBeforeNext / MINUTE_MS)) });

export const countRegistration = (address) =>
  limiter('registrations')
    .consume(address)
    .catch((error) => {
      throw error instanceof RateLimiterRes ? tooMany(error) : error;
    });

const judge = async (counters, attempt) => {
  for (const [rate, key] of counters) {
    const used = await limiter(rate).get(key);
    if (used?.consumedPoints >= RATES[rate].points) throw tooMany(used);
  }
  try {
    return await attempt();
  } catch (error) {
    if (WRONG_GUESSES.includes(error.code))
      await Promise.all(counters.map(([rate, key]) => limiter(rate).penalty(key)));
    throw error;
  }
};

const enqueue = createSerialQueues();

/**
 * Runs `attempt`, which checks a password or a code, unless too many were wrong for this `subject` or address.
 * One subject's attempts take turns, so sending them all at once gains no extra guesses.
 */
export const limitGuesses = (address, subject, attempt) => {
  const key = digestOf(`${address} ${subject}`);
  const counters = Object.entries({ accountGuesses: key, addressGuesses: address });
  return enqueue(key, () => judge(counters, attempt));
};
