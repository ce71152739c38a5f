import { access, constants, mkdir, statfs } from 'node:fs/promises';

const MB = 2 ** 20;
// With less, MongoDB builds no index.
const NEEDED_MB = 500;
const OUT_OF_DISK_SPACE = 14031;

export const DISK_FULL = `The database's disk is full: MongoDB needs at least ${NEEDED_MB} MB free.`;

export const isDiskFull = ({ code }) => ['ENOSPC', 'EDQUOT', OUT_OF_DISK_SPACE].includes(code);

const freeMbIn = (folder) =>
  statfs(folder).then(
    ({ bavail, bsize }) => Math.floor((bavail * bsize) / MB),
    () => Infinity,
  );

/** A sentence, if the folder's disk has less room than MongoDB needs. */
export const diskWarningFor = async (folder) => {
  const freeMb = await freeMbIn(folder);
  return freeMb < NEEDED_MB ? `${DISK_FULL} The disk of ${folder} has ${freeMb} MB.` : null;
};

/** Makes the folder. Resolves to why it cannot take so many more megabytes, or to null if it can. */
export const whyUnwritable = async (folder, megabytes) => {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (error) {
    return isDiskFull(error) ? 'its disk is full' : 'it cannot be written to';
  }
  return (await freeMbIn(folder)) < megabytes ? `its disk has less than ${megabytes} MB free` : null;
};

/** A restore that filled the disk would stop the database, and so leave nothing running that could remove its copy. */
export const requireRoomToRestore = async (db, bytes) => {
  const { fsTotalSize, fsUsedSize } = await db.stats();
  const [freeMb, neededMb] = [Math.floor((fsTotalSize - fsUsedSize) / MB), Math.ceil(bytes / MB) + NEEDED_MB];
  if (fsTotalSize > 0 && freeMb < neededMb) {
    throw new Error(`Nothing was restored: the database's disk has ${freeMb} MB free, and this needs ${neededMb} MB.`);
  }
};
