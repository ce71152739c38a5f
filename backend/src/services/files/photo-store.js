import { pipeline } from 'node:stream/promises';
import mongoose from 'mongoose';
import { DUPLICATE_KEY } from '../../database/error-codes.js';
import { PHOTO_BUCKET, PhotoChunk, PhotoFile, PhotoUsage } from '../../models/photo-files.model.js';

// A photo from the app fits in one chunk, so an upload that is cut short has written nothing.
const CHUNK_BYTES = 512 * 1024;
const ERASED_AT_ONCE = 500;

export const PHOTO_SIZES = ['full', 'thumb'];

const bucket = () =>
  new mongoose.mongo.GridFSBucket(mongoose.connection.db, { bucketName: PHOTO_BUCKET, chunkSizeBytes: CHUNK_BYTES });

export const fileNameOf = ({ workspaceId, fileId }, size) => `${workspaceId}/${fileId}/${size}`;

export const findFile = (photo, size) => PhotoFile.collection.findOne({ filename: fileNameOf(photo, size) });

/** The stored files of these photos, of both sizes. */
export const findFiles = (photos) => {
  const names = photos.flatMap((photo) => PHOTO_SIZES.map((size) => fileNameOf(photo, size)));
  return PhotoFile.collection.find({ filename: { $in: names } }).toArray();
};

export const readFile = (file) => bucket().openDownloadStream(file._id);

/** Counts an upload's file as stored, or without one erases its chunks. A second call changes nothing. */
export const closeUpload = async (workspaceId, uploadId) => {
  // The database may have stored the file and then failed to say so.
  const file = await PhotoFile.collection.findOne({ _id: uploadId }, { readConcern: { level: 'local' } });
  if (!file) await PhotoChunk.collection.deleteMany({ files_id: uploadId });
  await PhotoUsage.collection.updateOne(
    { workspaceId, uploadIds: uploadId },
    { $pull: { uploadIds: uploadId }, $inc: { bytes: file?.length ?? 0 } },
  );
};

/** Stores the bytes of `chunks`, whole or not at all. Resolves to false if another upload of the file got there first. */
export const writeFile = async (photo, size, type, chunks) => {
  const { workspaceId } = photo;
  const id = new mongoose.Types.ObjectId();
  await PhotoUsage.collection.updateOne({ workspaceId }, { $push: { uploadIds: id } }, { upsert: true });
  try {
    await pipeline(chunks, bucket().openUploadStream(fileNameOf(photo, size), { id, metadata: { workspaceId, type } }));
    return true;
  } catch (error) {
    if (error.code === DUPLICATE_KEY) return false;
    throw error;
  } finally {
    await closeUpload(workspaceId, id);
  }
};

export const eraseFile = async ({ _id, length, metadata: { workspaceId } }) => {
  await PhotoChunk.collection.deleteMany({ files_id: _id });
  const { deletedCount } = await PhotoFile.collection.deleteOne({ _id });
  if (deletedCount) await PhotoUsage.collection.updateOne({ workspaceId }, { $inc: { bytes: -length } });
};

/** Erases every photo file of a workspace. After an interruption it can be run again. */
export const erasePhotoFiles = async (workspaceId) => {
  for (;;) {
    const options = { projection: { _id: 1 }, limit: ERASED_AT_ONCE };
    const files = await PhotoFile.collection.find({ 'metadata.workspaceId': workspaceId }, options).toArray();
    if (!files.length) break;
    const ids = { $in: files.map(({ _id }) => _id) };
    await PhotoChunk.collection.deleteMany({ files_id: ids });
    await PhotoFile.collection.deleteMany({ _id: ids });
  }
  const usage = await PhotoUsage.collection.findOne({ workspaceId });
  await PhotoChunk.collection.deleteMany({ files_id: { $in: usage?.uploadIds ?? [] } });
  await PhotoUsage.collection.deleteOne({ workspaceId });
};
