import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

// Hashing runs in workers, on at most half the cores, so that sign-ins do not stall other requests.
const workers = new Piscina({
  filename: new URL('passwords.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: Math.ceil(availableParallelism() / 2),
  idleTimeout: 10_000,
});

export const hashPassword = (password, cost) => workers.run({ password, cost }, { name: 'hash' });

/** Takes as long when there is no stored hash, so that timing does not tell which accounts exist. */
export const passwordMatches = (password, stored, cost) =>
  stored ? workers.run({ password, stored }, { name: 'compare' }) : hashPassword(password, cost).then(() => false);
