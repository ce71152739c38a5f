import { randomUUID } from 'node:crypto';
import { DAY_MS, Refusal } from '@field-service/rules';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { Session, User } from '../../models/accounts.model.js';
import { RECORDS } from '../../models/records.model.js';
import { sharedLookup } from '../reads/shared-lookup.js';

const IDLE_MS = 60 * DAY_MS;

export const membershipOf = ({ id, workspaceId }) =>
  workspaceId ? RECORDS.members.collection.findOne({ workspaceId, userId: id, removedAt: null }) : null;

// A look-up with a pipeline of its own is planned again for each session, and costs three times as much.
const WITH_USER_AND_MEMBER = [
  { $lookup: { from: User.collection.name, localField: 'userId', foreignField: 'id', as: 'users' } },
  { $lookup: { from: RECORDS.members.collection.name, localField: 'userId', foreignField: 'userId', as: 'members' } },
];

const findSession = sharedLookup(
  (ids) =>
    Session.collection
      .aggregate([{ $match: { id: { $in: ids } } }, ...WITH_USER_AND_MEMBER], { batchSize: ids.length + 1 })
      .toArray(),
  ({ id }) => id,
);

/** Opens a session for a user who has given the password of `passwordHash`, and returns its token. */
export const openSession = async ({ id: userId, passwordHash }, signingKey) => {
  const id = randomUUID();
  await Session.create({ id, userId, expiresAt: Date.now() + IDLE_MS });
  // A password change that came meanwhile has ended the other sessions, and may have missed this one.
  if (!(await User.exists({ id: userId, passwordHash }))) {
    await Session.deleteOne({ id });
    throw new Refusal('sign_in_failed');
  }
  return jwt.sign({}, signingKey, { subject: userId, jwtid: id });
};

// A signature needs checking only once. Whether its session still stands is asked on every request.
const sessionIds = new LRUCache({
  max: 5000,
  memoMethod: (token, stale, { context: signingKey }) => {
    try {
      return jwt.verify(token, signingKey, { algorithms: ['HS256'] }).jti;
    } catch {
      throw new Refusal('unauthenticated');
    }
  },
});

/** `{session, user, member}` for a token, as they are now. */
export const resolveToken = async (token, signingKey) => {
  const session = await findSession(sessionIds.memo(token, { context: signingKey }));
  const user = session?.users[0];
  if (!user || session.expiresAt < Date.now()) throw new Refusal('unauthenticated');
  const expiresAt = Date.now() + IDLE_MS;
  if (expiresAt - session.expiresAt > DAY_MS) await Session.updateOne({ id: session.id }, { expiresAt });
  const member = session.members.find(({ workspaceId, removedAt }) => workspaceId === user.workspaceId && !removedAt);
  return { session, user, member: member ?? null };
};
