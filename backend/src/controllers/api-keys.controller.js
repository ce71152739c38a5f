import { apiKeySchema, validate } from '@field-service/rules';
import { issueKey, keysInForce, revokeKey } from '../services/accounts/api-keys.js';
import { pageOf, readListQuery } from '../services/reads/paging.js';

export const create = async (req, res) =>
  res.status(201).json(await issueKey(req.member, validate(apiKeySchema, req.body)));

export const list = async (req, res) => {
  const { limit, after } = readListQuery(req.query);
  const rest = (await keysInForce(req.member.workspaceId)).filter(({ id }) => id > after);
  res.json(pageOf(rest, limit));
};

export const revoke = async (req, res) => {
  await revokeKey(req.member, req.params.id);
  res.status(204).end();
};
