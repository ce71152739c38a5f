import { statfs } from 'node:fs/promises';

const MB = 2 ** 20;
// With less, MongoDB builds no index.
const NEEDED_MB = 500;
const OUT_OF_DISK_SPACE = 14031;

export const DISK_FULL = `The database's disk is full: MongoDB needs at least ${NEEDED_MB} MB free.`;

export const isDiskFull = ({ code }) => ['ENOSPC', 'EDQUOT', OUT_OF_DISK_SPACE].includes(code);

/** A sentence, if the folder's disk has less room than MongoDB needs. */
export const diskWarningFor = async (folder) => {
  const freeMb = await statfs(folder).then(
    ({ bavail, bsize }) => Math.floor((bavail * bsize) / MB),
    () => Infinity,
  );
  return freeMb < NEEDED_MB ? `${DISK_FULL} The disk of ${folder} has ${freeMb} MB.` : null;
};
