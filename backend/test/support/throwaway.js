import { existsSync, mkdtempSync, rmSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const RAM_DISK = '/dev/shm';
const hasRoom = () => statfsSync(RAM_DISK).bavail * statfsSync(RAM_DISK).bsize > 2 ** 31;

/** A folder that goes when the process ends, in memory where the system has a large enough RAM disk. */
export const throwawayFolder = () => {
  const folder = mkdtempSync(join(existsSync(RAM_DISK) && hasRoom() ? RAM_DISK : tmpdir(), 'field-service-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
};
