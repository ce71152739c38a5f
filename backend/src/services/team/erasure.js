import mongoose from 'mongoose';
import { User, Workspace } from '../../models/accounts.model.js';
import { erasePhotoFiles } from '../files/photo-store.js';

/** Deletes all that a workspace marked `isErased` holds. It goes last itself, so that a kill leaves the mark. */
export const eraseWorkspace = async (workspaceId) => {
  const owned = Object.values(mongoose.models).filter((model) => model !== User && model.schema.path('workspaceId'));
  for (const { collection } of owned) await collection.deleteMany({ workspaceId });
  await erasePhotoFiles(workspaceId);
  await Workspace.collection.deleteOne({ id: workspaceId });
};

export const finishErasures = async () => {
  for (const id of await Workspace.collection.distinct('id', { isErased: true })) await eraseWorkspace(id);
};
