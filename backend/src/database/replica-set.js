import mongoose from 'mongoose';
import { DATABASE_USER, passwordOf, portOf, uriOf } from './data-folder.js';
import { AUTHENTICATION_FAILED } from './error-codes.js';
import { eventually, withAdmin } from './mongod.js';

export const SET_NAME = 'private';
// The least that MongoDB can resize it to. Left alone, it grows to a twentieth of the disk.
export const OPLOG_MB = 990;
const [INVALID_CONFIGURATION, NOT_INITIALISED] = [93, 94];

// Forms the set on the first run, and tells it its new address after the port has changed.
const becomePrimary = async (admin, port) => {
  const set = { _id: SET_NAME, version: 1, members: [{ _id: 0, host: `127.0.0.1:${port}` }] };
  const repair = ({ code }) => {
    if (code === NOT_INITIALISED) return admin.command({ replSetInitiate: set });
    if (code === INVALID_CONFIGURATION) return admin.command({ replSetReconfig: set, force: true });
  };
  const isPrimary = async () => {
    if ((await admin.command({ hello: 1 })).isWritablePrimary) return true;
    // Either repair is refused until the server has read its stored configuration.
    await admin
      .command({ replSetGetStatus: 1 })
      .catch(repair)
      .catch(() => {});
  };
  if (!(await eventually(isPrimary))) throw new Error('No primary');
};

// Until it has a user, MongoDB lets a caller on loopback create one.
const createUser = (dataDir, timeoutMs) => {
  const create = async (admin) => {
    const { setName, isreplicaset: awaitsSet } = await admin.command({ hello: 1 });
    if (setName !== SET_NAME && !awaitsSet) throw new Error('Some other database has this port.');
    await becomePrimary(admin, portOf(dataDir));
    await admin.command({ createUser: DATABASE_USER, pwd: passwordOf(dataDir), roles: ['root'] });
  };
  return withAdmin(`mongodb://127.0.0.1:${portOf(dataDir)}/?directConnection=true`, create, timeoutMs);
};

/** Runs `work` as the folder's user, who is created first if no run has got that far. */
export const asDatabaseUser = async (dataDir, work, timeoutMs) =>
  withAdmin(uriOf(dataDir), work, timeoutMs).catch(async (error) => {
    if (error.code !== AUTHENTICATION_FAILED) throw error;
    await createUser(dataDir, timeoutMs);
    return withAdmin(uriOf(dataDir), work, timeoutMs);
  });

/** Resolves once the folder's mongod takes writes. */
export const prepareReplicaSet = async (dataDir) => {
  const prepare = async (admin) => {
    await becomePrimary(admin, portOf(dataDir));
    return admin.command({ replSetResizeOplog: 1, size: OPLOG_MB });
  };
  // Just after it starts listening, a mongod that finds its port changed closes every connection.
  const unlessCutOff = (error) => {
    if (!(error instanceof mongoose.mongo.MongoNetworkError)) throw error;
  };
  if (!(await eventually(() => asDatabaseUser(dataDir, prepare).catch(unlessCutOff)))) throw new Error('No connection');
};
