import { Refusal } from '@field-service/rules';
import { Piscina } from 'piscina';

const TOO_LARGE = { code: 'invalid', message: 'This file is too large to read. Split it and import each part.' };

const LARGE_FILE_BYTES = 2 * 1024 * 1024;

const oneWorker = () =>
  new Piscina({
    filename: new URL('imports.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    // A worker gives its memory back only by ending.
    idleTimeout: 3_000,
    resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 512 },
  });

// Two large files at once would take too much memory, and a small one should not wait behind them. So the spare takes
// small files, but only while the other is busy, since a worker that has just started is several times slower.
const [usual, spare] = [oneWorker(), oneWorker()];
let tasksOfUsual = 0;

const run = async (task, options) => {
  const isLarge = task?.bytes.length > LARGE_FILE_BYTES;
  if (tasksOfUsual && !isLarge) return spare.run(task, options);
  tasksOfUsual += 1;
  try {
    return await usual.run(task, options);
  } finally {
    tasksOfUsual -= 1;
  }
};

/** Runs a function of imports.worker.js off the main thread, with Piscina's `options`. Its `fault` is thrown as a refusal. */
export const inWorker = async (name, task, options) => {
  const result = await run(task, { name, ...options }).catch((error) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { fault: TOO_LARGE };
  });
  const { code, message, extra } = result.fault ?? {};
  if (code) throw Object.assign(new Refusal(code, { message }), { extra });
  return result;
};
