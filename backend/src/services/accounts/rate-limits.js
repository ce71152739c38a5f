import { MINUTE_MS, Refusal } from '@field-service/rules';
import mongoose from 'mongoose';
import { RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible';
import { RateCounter } from '../../models/accounts.model.js';
import { createSerialQueues } from '../load/serial-queues.js';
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

const count = (rate, key) =>
  limiter(rate)
    .consume(key)
    .catch((error) => {
      throw error instanceof RateLimiterRes ? tooMany(error) : error;
    });

// The library's own `reward` would start the next period below zero.
const takeBack = (rate, key) =>
  RateCounter.collection.updateOne({ key: limiter(rate).getKey(key), points: { $gt: 0 } }, { $inc: { points: -1 } });

export const countRegistration = (address) => count('registrations', address);

// A guess counts before it is checked, so that guesses sent together cannot all slip under a cap.
const judge = async (counters, attempt) => {
  const counted = [];
  let wasWrong = false;
  try {
    for (const counter of counters) {
      counted.push(counter);
      await count(...counter);
    }
    return await attempt();
  } catch (error) {
    wasWrong = WRONG_GUESSES.includes(error.code);
    throw error;
  } finally {
    if (!wasWrong) await Promise.allSettled(counted.map((counter) => takeBack(...counter)));
  }
};

const enqueue = createSerialQueues();

/**
 * Runs `attempt`, which checks a password or a code, unless too many were wrong for this `subject` or address.
 * One subject's attempts take turns, so that right ones sent together are not counted against each other.
 */
export const limitGuesses = (address, subject, attempt) => {
  const key = `${digestOf(subject)} ${address}`;
  const counters = Object.entries({ accountGuesses: key, addressGuesses: address });
  return enqueue(key, () => judge(counters, attempt));
};

/** Forgets the wrong guesses for this `subject`, from every address. */
export const forgetGuesses = (subject) =>
  RateCounter.collection.deleteMany({ key: new RegExp(`^${limiter('accountGuesses').getKey(digestOf(subject))} `) });
