import { defineModel, UNIQUE } from './define.model.js';

// Whoever joins knows only the code, so it is unique across workspaces.
// The model is not strict: an invite also holds its terms, which `inviteTermsSchema` declares and has checked.
export const Invite = defineModel(
  'invites',
  {
    code: String,
    workspaceId: String,
    name: String,
    email: String,
    expiresAt: String,
    createdBy: String,
    usedBy: String,
  },
  [[{ code: 1 }, UNIQUE], [{ workspaceId: 1, expiresAt: 1 }]],
  { strict: false },
);
