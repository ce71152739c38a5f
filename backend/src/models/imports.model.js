import { defineModel, inWorkspace, UNIQUE } from './define.model.js';

const EXPIRES = [{ expiresAt: 1 }, { expireAfterSeconds: 0 }];

/** How far a running import has come, so that any server process can say. */
export const ImportProgress = defineModel(
  'importprogress',
  { workspaceId: String, id: String, saved: Number, total: Number, expiresAt: Date },
  [[inWorkspace('id'), UNIQUE], EXPIRES],
  // A figure may be lost in a crash, so the import does not wait for the disk.
  { writeConcern: { w: 1, j: false } },
);

const COUNT = { type: Number, default: 0 };
const TEXT_OR_NULL = { type: String, default: null };

/** One import: who made it, what it did, and the `choices` to remember for its `list`, as JSON text. */
export const Import = defineModel(
  'imports',
  {
    workspaceId: String,
    id: String,
    userId: String,
    at: String,
    fileName: TEXT_OR_NULL,
    list: String,
    choices: TEXT_OR_NULL,
    regionIds: [String],
    siteFieldIds: [String],
    created: COUNT,
    updated: COUNT,
    undoneAt: TEXT_OR_NULL,
    undone: COUNT,
    kept: COUNT,
    expiresAt: Date,
  },
  [[inWorkspace('id'), UNIQUE], [inWorkspace('at')], EXPIRES],
);

/** What it takes to undo an import at some of its `sites`, as JSON text. */
export const ImportStep = defineModel(
  'importsteps',
  { workspaceId: String, importId: String, sites: String, expiresAt: Date },
  [[inWorkspace('importId')], EXPIRES],
);

/** A part of the file that a member is previewing. `size` is that of the whole file. */
export const UploadPart = defineModel(
  'importuploads',
  {
    workspaceId: String,
    userId: String,
    uploadId: String,
    size: Number,
    start: Number,
    bytes: Buffer,
    expiresAt: Date,
  },
  [[inWorkspace('userId', 'start')], EXPIRES],
);
