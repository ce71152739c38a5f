import { ALL_MEMBERS } from '../../access/audiences.js';
import { inputSchemaOf, Kind, NEVER } from '../../engine/kind.js';
import { declareRefusals, Refusal } from '../../errors.js';
import { bodyOf, nameField, yesOrNo } from '../../schemas/fields.js';
import { tellDispatchers } from './news.js';

export const MOST_API_KEYS = 50;

declareRefusals({
  key_invalid: [401, 'That API key is wrong or has been revoked.'],
  key_read_only: [403, 'This API key can only read.'],
  key_has_no_account: [403, 'An API key has no account. Sign in as a person to do this.'],
  too_many_keys: [409, `A workspace can have ${MOST_API_KEYS} API keys. Revoke one to add another.`],
});

const API_KEY_FIELDS = {
  name: { input: nameField },
  readOnly: { input: yesOrNo('readOnly'), default: false, serverOnly: true },
  createdBy: { serverOnly: true },
  createdAt: { serverOnly: true },
  deleted: { default: false },
};

export const apiKeySchema = inputSchemaOf(API_KEY_FIELDS);

/** A key as the rules treat it: an editor who is no member, and so is in no team list and can be given no task. */
export const actorOfKey = ({ id, workspaceId, name }) => ({
  id,
  workspaceId,
  userId: id,
  name,
  role: 'editor',
  isKey: true,
});

const createKey = (key, decision) => {
  const live = decision.records.all('apiKeys').filter(({ deleted }) => !deleted);
  if (live.length >= MOST_API_KEYS) throw new Refusal('too_many_keys');
  return decision.create('apiKeys', { ...key, createdBy: decision.actor.userId, createdAt: decision.now });
};

const revokeKey = ({ id }, decision) => decision.put('apiKeys', { ...decision.find('apiKeys', id), deleted: true });

/** The other systems that may call the API. Devices get their names, for history. The secrets are the server's alone. */
export const apiKeys = new Kind({
  name: 'apiKeys',
  noun: 'API key',
  fields: API_KEY_FIELDS,
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  isFew: true,
  keptWhenDeleted: true,
  operations: {
    'apiKey.create': { needs: 'team.manage', schema: apiKeySchema, run: createKey, serverOnly: true },
    'apiKey.revoke': { needs: 'team.manage', schema: bodyOf({}), run: revokeKey, serverOnly: true },
  },
  watches: { tasks: tellDispatchers },
});
