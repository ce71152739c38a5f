import { randomUUID } from 'node:crypto';
import { actorOfKey, MINUTE_MS, nowInstant, Refusal } from '@field-service/rules';
import { IN_FORCE, KeySecret, REVOKED } from '../../models/key-secrets.model.js';
import { RECORDS } from '../../models/records.model.js';
import { audit } from '../team/audit.js';
import { commit } from '../writes/commit.js';
import { digestOf, randomCode } from './codes.js';

export const KEY_PREFIX = 'fsk_';
// That is 240 random bits, which nobody can guess, so a quick hash is enough and wrong tries need no limit.
const KEY_LENGTH = 48;
const ENDING_LENGTH = 4;

const keyView = ({ id, name, readOnly, createdBy, createdAt }, { ending, lastUsedAt }) => ({
  id,
  name,
  readOnly,
  ending,
  createdBy,
  createdAt,
  lastUsedAt,
});

const changeKey = async (tx, admin, op, payload) => {
  const { record, refusal } = await tx.runRules(() =>
    tx.perform({ ...tx.actor(admin.userId), isServer: true }, { op, payload }),
  );
  if (refusal) throw refusal;
  await audit(admin, op, { name: record.name, readOnly: record.readOnly }, tx.session);
  return record;
};

/** The new key, with the only copy of its secret as `key`. Its id is never the caller's choice, since it acts under it. */
export const issueKey = (admin, terms) =>
  commit(admin.workspaceId, async (tx) => {
    const record = await changeKey(tx, admin, 'apiKey.create', { ...terms, id: randomUUID() });
    const key = KEY_PREFIX + randomCode(KEY_LENGTH);
    const { id, workspaceId } = record;
    const secret = { id, workspaceId, digest: digestOf(key), ending: key.slice(-ENDING_LENGTH), lastUsedAt: null };
    await KeySecret.collection.insertOne({ ...secret, ...IN_FORCE }, { session: tx.session });
    return { ...keyView(record, secret), key };
  });

export const revokeKey = (admin, id) =>
  commit(admin.workspaceId, async (tx) => {
    const inForce = { workspaceId: admin.workspaceId, id, ...IN_FORCE };
    const { matchedCount } = await KeySecret.collection.updateOne(inForce, { $set: REVOKED }, { session: tx.session });
    if (!matchedCount) throw new Refusal('not_found', { what: 'API key' });
    await changeKey(tx, admin, 'apiKey.revoke', { id });
  });

/** The workspace's keys that have not been revoked. */
export const keysInForce = async (workspaceId) => {
  const found = await KeySecret.collection.find({ workspaceId, ...IN_FORCE }).toArray();
  const secrets = new Map(found.map((secret) => [secret.id, secret]));
  const query = { workspaceId, id: { $in: [...secrets.keys()] } };
  const records = await RECORDS.apiKeys.collection.find(query, { sort: { id: 1 } }).toArray();
  return records.map((record) => keyView(record, secrets.get(record.id)));
};

/** `{actor, readOnly}` for a key that is in force. Its use is noted, to the minute. */
export const admitKey = async (key) => {
  const secret = await KeySecret.collection.findOne({ digest: digestOf(key), ...IN_FORCE });
  const record =
    secret && (await RECORDS.apiKeys.collection.findOne({ workspaceId: secret.workspaceId, id: secret.id }));
  if (!record) throw new Refusal('key_invalid');
  const isNoted = secret.lastUsedAt && Math.abs(Date.now() - Date.parse(secret.lastUsedAt)) < MINUTE_MS;
  if (!isNoted) await KeySecret.collection.updateOne({ id: secret.id }, { $set: { lastUsedAt: nowInstant() } });
  return { actor: actorOfKey(record), readOnly: record.readOnly };
};
