import { defineModel, UNIQUE } from './define.model.js';

export const Installation = defineModel('installation', {
  _id: String,
  format: Number,
  upgrades: [String],
  lease: Object,
  signingKey: String,
});

export const User = defineModel(
  'users',
  {
    id: String,
    name: String,
    email: String,
    phone: String,
    passwordHash: String,
    workspaceId: String,
    resetIssued: Object,
  },
  [
    [{ id: 1 }, UNIQUE],
    [{ email: 1 }, UNIQUE],
  ],
);

export const Session = defineModel('sessions', { id: String, userId: String, expiresAt: Date }, [
  [{ id: 1 }, UNIQUE],
  [{ userId: 1 }],
  [{ expiresAt: 1 }, { expireAfterSeconds: 0 }],
]);

/**
 * `counter` numbers every change in the workspace. `seq` is its own last change, and `latest` that of each collection.
 * Every transaction replaces `revision`, and a restore `epoch`. The feed is whole from `oldestPosition` on.
 */
export const Workspace = defineModel(
  'workspaces',
  {
    id: String,
    name: String,
    timeZone: String,
    speedKmh: Number,
    distanceUnit: String,
    ownerId: String,
    createdAt: String,
    epoch: String,
    counter: Number,
    seq: Number,
    latest: Object,
    liveLocations: Number,
    revision: String,
    oldestPosition: Number,
    isErased: Boolean,
  },
  [
    [{ id: 1 }, UNIQUE],
    [{ isErased: 1 }, { sparse: true }],
  ],
);

// Whoever joins knows only the code, so it is unique across workspaces.
// It is not strict, since it also holds the terms that `inviteTermsSchema` declares.
export const Invite = defineModel(
  'invites',
  {
    code: String,
    workspaceId: String,
    role: String,
    name: String,
    email: String,
    expiresAt: String,
    createdBy: String,
    usedBy: String,
  },
  [[{ code: 1 }, UNIQUE], [{ workspaceId: 1, expiresAt: 1 }]],
  { strict: false },
);

/** Says that the open tasks of `userId`, who has left, have yet to go to `successorId`. */
export const HandOver = defineModel(
  'handovers',
  { id: String, workspaceId: String, userId: String, successorId: String, actorId: String },
  [[{ id: 1 }, UNIQUE]],
);

export const ResetCode = defineModel(
  'resetcodes',
  { userId: String, issuedBy: String, digest: String, tries: Number, expiresAt: Date },
  [
    [{ userId: 1 }, UNIQUE],
    [{ expiresAt: 1 }, { expireAfterSeconds: 0 }],
  ],
);

export const AuditEntry = defineModel(
  'audit',
  { id: String, workspaceId: String, at: String, actorId: String, action: String, details: Object },
  [[{ workspaceId: 1, id: -1 }]],
  { minimize: false },
);

/** The counters of rate-limiter-flexible, declared here so that their indexes exist before the first request. */
export const RateCounter = defineModel('ratecounters', { key: String, points: Number, expire: Date }, [
  [{ key: 1 }, UNIQUE],
  [{ expire: 1 }, { expireAfterSeconds: 0 }],
]);
