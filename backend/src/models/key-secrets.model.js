import { defineModel, inWorkspace, UNIQUE } from './define.model.js';

/** What proves an API key, under the id of its record. Of the key itself only the last few characters are kept. */
export const KeySecret = defineModel(
  'keysecrets',
  { id: String, workspaceId: String, digest: String, ending: String, lastUsedAt: String, isRevoked: Boolean },
  [[{ id: 1 }, UNIQUE], [{ digest: 1 }, UNIQUE], [inWorkspace()]],
);

export const IN_FORCE = { isRevoked: false };
export const REVOKED = { isRevoked: true };
