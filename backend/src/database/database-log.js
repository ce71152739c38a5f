import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { uriOf } from './data-folder.js';
import { withAdmin } from './mongod.js';

const NAME = 'db.log';
const LARGEST_BYTES = 10 * 2 ** 20;

/** A slow operation's line would quote what users wrote, so none is logged. */
export const logOptionsOf = (dataDir) => ({ logpath: join(dataDir, NAME), slowms: 2 ** 31 - 1, slowOpSampleRate: 0 });

/** Starts a new log once this one is large, and keeps only the one before it. */
export const rotateLog = async (dataDir, largestBytes = LARGEST_BYTES) => {
  if ((await stat(join(dataDir, NAME))).size < largestBytes) return;
  const earlier = (await readdir(dataDir)).filter((file) => /^db\.log\.\d{4}-\d\d-\d\dT/.test(file));
  for (const file of earlier) await rm(join(dataDir, file));
  await withAdmin(uriOf(dataDir), (admin) => admin.command({ logRotate: 1 }), 2000);
};
