import { defineModel, UNIQUE } from './define.model.js';

/** How far a running import has come, so that any server process can say. */
export const ImportProgress = defineModel(
  'importprogress',
  { workspaceId: String, id: String, saved: Number, total: Number, expiresAt: Date },
  [
    [{ workspaceId: 1, id: 1 }, UNIQUE],
    [{ expiresAt: 1 }, { expireAfterSeconds: 0 }],
  ],
  // A figure may be lost in a crash, so the import does not wait for the disk.
  { writeConcern: { w: 1, j: false } },
);
