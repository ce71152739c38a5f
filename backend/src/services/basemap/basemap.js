import { createRequire } from 'node:module';
import { MINUTE_MS } from '@field-service/rules';
import { Piscina } from 'piscina';

// The table of towns is slow to read, so it lives in a worker that ends when nobody is looking at a map.
const worker = new Piscina({
  filename: new URL('towns.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30 * MINUTE_MS,
});

export const townsIn = (square) => worker.run(square);

/** Coastlines and borders from Natural Earth, finer than those in the app's bundle. */
export const COUNTRIES_FILE = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
