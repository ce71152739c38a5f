import mongoose from 'mongoose';

// Collections and indexes are made at start-up, once the database is known not to be from a newer release.
const SCHEMA_OPTIONS = { id: false, versionKey: false, autoCreate: false, autoIndex: false };

/** A model with its own `id` field and the given indexes, each `[keys, options?]`. */
export const defineModel = (collection, fields, indexes = [], options = {}) => {
  const schema = new mongoose.Schema(fields, { collection, ...SCHEMA_OPTIONS, ...options });
  indexes.forEach((index) => schema.index(...index));
  return mongoose.model(collection, schema);
};

export const UNIQUE = { unique: true };

/** The keys of an index on these fields within each workspace. */
export const inWorkspace = (...fields) => Object.fromEntries(['workspaceId', ...fields].map((field) => [field, 1]));
