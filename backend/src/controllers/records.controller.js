import { randomUUID } from 'node:crypto';
import { OPERATIONS, Refusal } from '@field-service/rules';
import { findVisible, listSchemaOf, readChildren, readList } from '../services/reads/lists.js';
import { readListQuery } from '../services/reads/paging.js';
import { recordView } from '../services/reads/views.js';
import { runOperations } from '../services/writes/operations.js';

/** The REST form of an operation. The path's parameters are fields of its payload. */
export const operate = (op) => async (req, res) => {
  const payload = { id: randomUUID(), ...req.body, ...req.params };
  const [{ refusal, record }] = await runOperations(req.member, [{ op, payload }]);
  // An id that no record could have is as unknown as any other.
  if (Object.keys(req.params).some((field) => refusal?.fields?.[field])) throw new Refusal('not_found');
  if (refusal) throw refusal;
  if (op.endsWith('.delete')) return res.status(204).end();
  res.status(op.endsWith('.create') ? 201 : 200).json(recordView(req.member, OPERATIONS.get(op).kind, record));
};

export const show = (kind) => async (req, res) =>
  res.json(recordView(req.member, kind, await findVisible(req.member, kind, req.params.id)));

const pageView = (member, kind, { items, next }) => ({
  items: items.map((record) => recordView(member, kind, record)),
  next,
});

export const list = (kind) => async (req, res) => {
  const page = await readList(req.member, kind, readListQuery(req.query, listSchemaOf(kind)));
  res.json(pageView(req.member, kind, page));
};

export const listUnder = (kind, link) => async (req, res) => {
  const page = await readChildren(req.member, kind, link, req.params.id, readListQuery(req.query));
  res.json(pageView(req.member, kind, page));
};
