import { bodyOf, instantField, LIMITS, Refusal, requiredText, validate, visibilityKeyOf } from '@field-service/rules';
import { z } from 'zod';
import { identify, requireMember } from '../middleware/access.middleware.js';
import { onSessionEnd } from '../services/accounts/session-ends.js';
import { withServerTimes } from '../services/sync/device-times.js';
import { readFeed } from '../services/feed/feed.js';
import { tellOfRefusals } from '../services/sync/inbox.js';
import { runOperations } from '../services/writes/operations.js';
import { watchFromNow } from '../services/feed/announcements.js';

const MAX_WAIT_S = 25;

const batchSchema = bodyOf({
  sentAt: instantField('sentAt'),
  clockErrorMs: z.number({ error: 'clockErrorMs must be a number.' }).default(0),
  workspaceId: z.string().optional(),
  items: z.array(z.looseObject({ id: requiredText('Item id', 200) }), { error: 'Items must be a list.' }),
});

const pullSchema = z.object({
  cursor: z.string({ error: 'Give one cursor.' }).optional(),
  wait: z.coerce.number({ error: 'Wait must be a number of seconds.' }).min(0).default(0),
  columns: z.stringbool({ error: 'Columns must be true or false.' }).default(false),
});

export const push = async (req, res) => {
  if (Array.isArray(req.body?.items) && req.body.items.length > LIMITS.batchItems) throw new Refusal('batch_too_large');
  const batch = validate(batchSchema, req.body);
  if (batch.workspaceId && batch.workspaceId !== req.member.workspaceId) throw new Refusal('other_workspace');
  const items = withServerTimes(batch, Date.now());
  const outcomes = await runOperations(req.member, items);
  await tellOfRefusals(req.member, items, outcomes);
  res.json({ results: outcomes.map(({ result }, index) => ({ id: req.body.items[index].id, ...result })) });
};

export const pull = async (req, res) => {
  const { cursor, wait, columns: inColumns } = validate(pullSchema, req.query);
  const hold = new AbortController();
  const timer = setTimeout(() => hold.abort(), Math.min(wait, MAX_WAIT_S) * 1000);
  res.on('close', () => {
    clearTimeout(timer);
    hold.abort();
  });
  const { workspaceId } = req.member;
  const visibility = visibilityKeyOf(req.member);
  let changed = watchFromNow(workspaceId);
  let feed = await readFeed(req.member, cursor, { inColumns });
  if (wait && !feed.hasNews) {
    if (!res.closed)
      res.once(
        'close',
        onSessionEnd(req.session, () => hold.abort()),
      );
    while (!feed.hasNews && (await changed(hold.signal))) {
      changed = watchFromNow(workspaceId);
      feed = await readFeed(req.member, feed.cursor, { inColumns, wasHeld: true });
    }
    if (res.closed) return;
    // The session or the role may have changed while the request was held.
    await identify(req);
    requireMember(req);
    const seesTheSame = visibilityKeyOf(req.member) === visibility && req.member.workspaceId === workspaceId;
    if (!seesTheSame) feed = await readFeed(req.member, cursor, { inColumns });
  }
  res.once('finish', feed.prepareNext);
  res.type('json').end(feed.text());
};
