import { MINUTE_MS } from '@field-service/rules';
import { Piscina } from 'piscina';
import { contentsOf } from './contents.js';

const workers = new Piscina({
  filename: new URL('document.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: MINUTE_MS,
});

/** One site's tasks, visits and defects in a range of days, as a PDF's bytes. */
export const buildSiteRecord = async (member, locationId, range, signal) =>
  workers.run(await contentsOf(member, locationId, range, signal), { signal });
