import {
  bodyOf,
  instantField,
  LIMITS,
  Refusal,
  requiredText,
  toInstant,
  validate,
  visibilityKeyOf,
} from '@field-service/rules';
import { z } from 'zod';
import { identify } from '../middleware/access.middleware.js';
import { readFeed } from '../services/feed/feed.js';
import { runOperations } from '../services/writes/operations.js';
import { watchFromNow } from '../services/feed/announcements.js';

const MAX_WAIT_S = 25;

const batchSchema = bodyOf({
  sentAt: instantField('sentAt'),
  workspaceId: z.string().optional(),
  items: z.array(z.looseObject({ id: requiredText('Item id', 200) }), { error: 'Items must be a list.' }),
});

const itemSchema = bodyOf({
  op: z.string({ error: 'Op must be text.' }),
  payload: z.unknown().optional(),
  createdAt: instantField('createdAt'),
  seenAt: instantField('seenAt').nullish(),
  base: z.record(z.string(), z.unknown()).nullish(),
});

const pullSchema = z.object({
  cursor: z.string({ error: 'Give one cursor.' }).optional(),
  wait: z.coerce.number({ error: 'Wait must be a number of seconds.' }).min(0).default(0),
});

// Shifts each time by the device's clock error, keeps it between `seenAt` and now, and keeps the device's order.
const withServerTimes = (items, sentAt) => {
  const now = Date.now();
  const clockError = now - Date.parse(sentAt);
  let previous = 0;
  return items.map((sent) => {
    try {
      const { createdAt, ...item } = validate(itemSchema, sent);
      const earliest = Math.max(previous, item.seenAt ? Date.parse(item.seenAt) : 0);
      previous = Math.min(now, Math.max(earliest, Date.parse(createdAt) + clockError));
      return { ...item, id: sent.id, at: toInstant(previous) };
    } catch (refusal) {
      return { id: sent.id, refusal };
    }
  });
};

export const push = async (req, res) => {
  if (Array.isArray(req.body?.items) && req.body.items.length > LIMITS.batchItems) throw new Refusal('batch_too_large');
  const { sentAt, workspaceId, items } = validate(batchSchema, req.body);
  if (workspaceId && workspaceId !== req.member.workspaceId) throw new Refusal('other_workspace');
  const outcomes = await runOperations(req.member, withServerTimes(items, sentAt));
  res.json({ results: outcomes.map(({ result }, index) => ({ id: req.body.items[index].id, ...result })) });
};

export const pull = async (req, res) => {
  const { cursor, wait } = validate(pullSchema, req.query);
  const hold = new AbortController();
  const timer = setTimeout(() => hold.abort(), Math.min(wait, MAX_WAIT_S) * 1000);
  res.on('close', () => {
    clearTimeout(timer);
    hold.abort();
  });
  const { workspaceId } = req.member;
  const visibility = visibilityKeyOf(req.member);
  let changed = watchFromNow(workspaceId);
  let feed = await readFeed(req.member, cursor);
  if (wait && !feed.hasNews) {
    while (!feed.hasNews && (await changed(hold.signal))) {
      changed = watchFromNow(workspaceId);
      feed = await readFeed(req.member, feed.cursor, true);
    }
    if (res.closed) return;
    // The session or the role may have changed while the request was held.
    await identify(req);
    if (!req.member) throw new Refusal('no_workspace');
    const seesTheSame = visibilityKeyOf(req.member) === visibility && req.member.workspaceId === workspaceId;
    if (!seesTheSame) feed = await readFeed(req.member, cursor);
  }
  res.type('json').end(feed.text());
};
