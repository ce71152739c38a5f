import assert from 'node:assert/strict';
import { restoreBackup } from '../../src/database/backup.js';
import { eventually } from '../../src/database/mongod.js';
import { clientOf } from './client.js';

export const isUp = async (url) => (await clientOf(url).get('/health')).status === 200;

/** Restores a backup, and waits for the server at `url`, which answers 503 until it has seen the restore end. */
export const restoreUnder = async (url, path) => {
  await restoreBackup(path);
  assert.ok(await eventually(() => isUp(url)), 'The server is back after the restore.');
};
