import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import mongoose from 'mongoose';
import { DISK_FULL, isDiskFull } from './disk-space.js';
import { AUTHENTICATION_FAILED } from './error-codes.js';
import { prepareDatabase, readInstallation } from './installation.js';

// The first wire version that has a bulk write across collections.
const MONGODB_8 = 25;
const MODELS_FOLDER = new URL('../models/', import.meta.url);
const UNAUTHORISED = 13;

/** What this process, and any server process, calls itself to the database. */
export const CLIENT_NAME = `field-service-tracking ${randomUUID()}`;
export const CLIENT_NAMES = /^field-service-tracking /;

const OPTIONS = {
  appName: CLIENT_NAME,
  w: 'majority',
  journal: true,
  readConcernLevel: 'majority',
  serverSelectionTimeoutMS: 10_000,
  // A server that falls silent is given up after the sum of these two.
  heartbeatFrequencyMS: 2000,
  connectTimeoutMS: 8000,
};

// The driver's own messages may quote the address, password included, so none is passed on.
const explainConnection = (error) => {
  if (error.code === AUTHENTICATION_FAILED) return 'The database refused the user name or password in MONGODB_URI.';
  if (/ServerSelection|Network/.test(error.name) || error.syscall) {
    return 'The database at MONGODB_URI could not be reached, or its replica set has no primary.';
  }
  return 'MONGODB_URI must be of the form mongodb://user:password@host/database, with special characters percent-encoded.';
};

// Every file is loaded, so that the indexes, and backups, cover each model wherever it is used.
export const loadModels = async () => {
  for (const file of readdirSync(MODELS_FOLDER).filter((name) => name.endsWith('.model.js'))) {
    await import(new URL(file, MODELS_FOLDER));
  }
};

const explainAccess = (error) => {
  if (isDiskFull(error)) throw new Error(DISK_FULL);
  throw error.code === UNAUTHORISED ? new Error('MONGODB_URI must name a user who may write to its database.') : error;
};

/** Connects to a database of this release or an earlier one, and changes nothing in it. */
export const connectDatabase = async (uri, dbName) => {
  await mongoose.connect(uri, { ...OPTIONS, dbName }).catch((error) => {
    throw new Error(explainConnection(error));
  });
  const { setName, msg, maxWireVersion } = await mongoose.connection.db.admin().command({ hello: 1 });
  if (!setName && msg !== 'isdbgrid') throw new Error('MONGODB_URI must name a replica set: writes use transactions.');
  if (maxWireVersion < MONGODB_8) throw new Error('MONGODB_URI must name MongoDB 8.0 or newer.');
  await loadModels();
  await readInstallation().catch(explainAccess);
};

/** Connects, brings the database up to date, and returns the signing key that every process shares. */
export const openDatabase = async (uri, dbName) => {
  await connectDatabase(uri, dbName);
  return prepareDatabase().catch(explainAccess);
};
