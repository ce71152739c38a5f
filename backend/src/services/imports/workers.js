import { Refusal } from '@field-service/rules';
import { Piscina } from 'piscina';

const TOO_LARGE = { code: 'invalid', message: 'This file is too large to read. Split it and import each part.' };

const workers = new Piscina({
  filename: new URL('imports.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  // A worker gives its memory back only by ending.
  idleTimeout: 3_000,
  resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 512 },
});

/** Runs a function of imports.worker.js off the main thread, until `signal` aborts. Its `fault` is thrown as a refusal. */
export const inWorker = async (name, task, signal) => {
  const result = await workers.run(task, { name, signal }).catch((error) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { fault: TOO_LARGE };
  });
  const { code, message, extra } = result.fault ?? {};
  if (code) throw Object.assign(new Refusal(code, { message }), { extra });
  return result;
};
