import mongoose from 'mongoose';
import { NAMESPACE_NOT_FOUND } from './error-codes.js';

const INDEX_NOT_FOUND = 27;

/** Makes the model's collection, or the one given in its place, with the model's indexes. */
export const buildIndexes = ({ schema, collection }, target = collection) => {
  const indexes = schema.indexes().map(([key, options]) => ({ key, ...options }));
  return indexes.length
    ? target.createIndexes(indexes)
    : mongoose.connection.db.createCollection(target.collectionName);
};

/** Drops those of the named indexes that exist. */
export const dropIndexes = async (collection, ...names) => {
  for (const name of names) {
    await collection.dropIndex(name).catch((error) => {
      if (![NAMESPACE_NOT_FOUND, INDEX_NOT_FOUND].includes(error.code)) throw error;
    });
  }
};
