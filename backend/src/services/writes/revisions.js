import { randomBytes } from 'node:crypto';

// Every transaction gives its workspace a revision that it has never had, and which says what process wrote it.
const PROCESS = randomBytes(8).toString('hex');
let count = 0;

export const OWN_REVISION = new RegExp(`^${PROCESS}-`);

export const newRevision = () => `${PROCESS}-${(count += 1)}`;

export const isOwnRevision = (revision) => OWN_REVISION.test(revision);
