import { defineModel, UNIQUE } from './define.model.js';

export const PHOTO_BUCKET = 'photofiles';

// GridFS writes these two collections. They are models so that they get their indexes, and are backed up and restored.

export const PhotoFile = defineModel(
  `${PHOTO_BUCKET}.files`,
  { filename: String, length: Number, metadata: { workspaceId: String, type: { type: String } } },
  [[{ filename: 1 }, UNIQUE], [{ filename: 1, uploadDate: 1 }], [{ 'metadata.workspaceId': 1 }]],
);

export const PhotoChunk = defineModel(`${PHOTO_BUCKET}.chunks`, {}, [[{ files_id: 1, n: 1 }, UNIQUE]], {
  strict: false,
});

/**
 * The `bytes` of a workspace's photos, and the `uploadIds` of files that are still arriving. Photos deleted up to the
 * change number `erasedUpTo` have no files left.
 */
export const PhotoUsage = defineModel(
  'photousage',
  { workspaceId: String, bytes: Number, uploadIds: ['ObjectId'], erasedUpTo: Number },
  [[{ workspaceId: 1 }, UNIQUE]],
);
