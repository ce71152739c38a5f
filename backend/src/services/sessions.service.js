import { randomUUID } from 'node:crypto';
import { DAY_MS, Refusal } from '@field-service/rules';
import DataLoader from 'dataloader';
import jwt from 'jsonwebtoken';
import { Session, User } from '../models/accounts.model.js';
import { RECORDS } from '../models/records.model.js';

const IDLE_MS = 60 * DAY_MS;

// Requests that arrive together share their look-ups. Nothing is cached, so changes bite at once.
const batched = (load) => new DataLoader(load, { cache: false, batchScheduleFn: setImmediate });

const byId = (model) =>
  batched(async (ids) => {
    const found = await model.collection.find({ id: { $in: ids } }).toArray();
    return ids.map((id) => found.find((record) => record.id === id));
  });

const [sessions, users] = [byId(Session), byId(User)];
const members = batched(async (accounts) => {
  const $or = accounts.map(({ id, workspaceId }) => ({ workspaceId, userId: id, removedAt: null }));
  const found = await RECORDS.members.collection.find({ $or }).toArray();
  return accounts.map(({ id }) => found.find((member) => member.userId === id) ?? null);
});

export const membershipOf = async (user) => (user.workspaceId ? members.load(user) : null);

export const openSession = async (userId, signingKey) => {
  const id = randomUUID();
  await Session.create({ id, userId, expiresAt: Date.now() + IDLE_MS });
  return jwt.sign({}, signingKey, { subject: userId, jwtid: id });
};

/** `{session, user, member}` for a token, as they are now. */
export const resolveToken = async (token, signingKey) => {
  let claims;
  try {
    claims = jwt.verify(token, signingKey, { algorithms: ['HS256'] });
  } catch {
    throw new Refusal('unauthenticated');
  }
  const [session, user] = await Promise.all([sessions.load(claims.jti), users.load(claims.sub)]);
  if (!session || !user || session.expiresAt < Date.now()) throw new Refusal('unauthenticated');
  const expiresAt = Date.now() + IDLE_MS;
  if (expiresAt - session.expiresAt > DAY_MS) await Session.updateOne({ id: session.id }, { expiresAt });
  return { session, user, member: await membershipOf(user) };
};
