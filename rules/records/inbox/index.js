import { z } from 'zod';
import { thoseWho, visibilityKeyOf } from '../../access/audiences.js';
import { INBOX_UNDER_LIMIT } from '../../access/notices.js';
import { can, canForAll } from '../../access/permissions.js';
import { Kind } from '../../engine/kind.js';
import { Refusal, sentenceOf } from '../../errors.js';
import { bodyOf } from '../../schemas/fields.js';
import { formatCount } from '../../text.js';
import { followConflicts } from './conflicts.js';
import { notify } from './notify.js';
import { declareTopics, TOPICS } from './topics.js';

export * from './notify.js';
export * from './topics.js';

declareTopics({
  refused: {
    icon: 'alert-circle',
    one: ({ name, error }) => ({
      title: name ? `Not saved: ${name}` : 'A change was not saved',
      body: sentenceOf(error),
    }),
    many: (count) => `${formatCount(count)} changes were not saved`,
    reachesActor: true,
  },
});

// Notices quote their records, so someone who now sees less than when they were told keeps only those of their own work.
const mayRead = (member, { topic, toldAs }) => {
  const { needs, isOwnWork } = TOPICS[topic] ?? {};
  if (needs && !canForAll(member, needs)) return false;
  return toldAs === visibilityKeyOf(member) || Boolean(isOwnWork) || canForAll(member, 'task.see');
};

const markRead = ({ id }, decision) => {
  const entry = decision.find('inbox', id);
  if (!can(decision.actor, 'inbox.read', entry)) throw new Refusal('not_found', { what: 'Inbox entry' });
  return entry.readAt ? entry : decision.put('inbox', { ...entry, readAt: decision.now });
};

export const inbox = new Kind({
  name: 'inbox',
  noun: 'Inbox entry',
  fields: {
    userId: { refersTo: 'members' },
    toldAs: { serverOnly: true },
    topic: {},
    actorId: {},
    actorName: {},
    at: {},
    count: { default: 1 },
    // Each is `{kind, id, values}`: the record that it opens, and what its topic words.
    notices: { seenBy: mayRead },
    readAt: { default: null },
  },
  visibility: thoseWho('inbox.read'),
  underLimit: INBOX_UNDER_LIMIT,
  ageing: { from: 'at' },
  keptDays: 30,
  operations: {
    'inbox.read': { needs: 'inbox.read', schema: bodyOf({}), run: markRead, isQuiet: true, isHarmless: () => true },
    'inbox.add': {
      needs: 'inbox.read',
      schema: z.looseObject({}),
      run: ({ userIds, ...notice }, decision) => notify(decision, userIds, notice),
      serverOnly: true,
    },
  },
  watches: { history: followConflicts },
  reads: { list: true },
});
