import mongoose from 'mongoose';
import { User, Workspace } from '../../models/accounts.model.js';

const FILES = /\.files$/;

const eraseFiles = async (workspaceId) => {
  const { db } = mongoose.connection;
  for await (const { name } of db.listCollections({ name: FILES }, { nameOnly: true })) {
    const bucket = new mongoose.mongo.GridFSBucket(db, { bucketName: name.replace(FILES, '') });
    const chunks = db.collection(name.replace(FILES, '.chunks'));
    // Chunks go first, since only their file says whose they are.
    for await (const { _id } of bucket.find({ 'metadata.workspaceId': workspaceId }, { projection: { _id: 1 } })) {
      await chunks.deleteMany({ files_id: _id });
      await db.collection(name).deleteOne({ _id });
    }
  }
};

/** Deletes all that a workspace marked `isErased` holds. It goes last itself, so that a kill leaves the mark. */
export const eraseWorkspace = async (workspaceId) => {
  const owned = Object.values(mongoose.models).filter((model) => model !== User && model.schema.path('workspaceId'));
  for (const { collection } of owned) await collection.deleteMany({ workspaceId });
  await eraseFiles(workspaceId);
  await Workspace.collection.deleteOne({ id: workspaceId });
};

export const finishErasures = async () => {
  for (const id of await Workspace.collection.distinct('id', { isErased: true })) await eraseWorkspace(id);
};
