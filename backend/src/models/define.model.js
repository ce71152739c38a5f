import mongoose from 'mongoose';

/** A model with its own `id` field and the given indexes, each `[keys, options?]`. */
export const defineModel = (collection, fields, indexes = [], options = {}) => {
  const schema = new mongoose.Schema(fields, { collection, id: false, versionKey: false, ...options });
  indexes.forEach((index) => schema.index(...index));
  return mongoose.model(collection, schema);
};

export const UNIQUE = { unique: true };
