import { canForAll } from '../../access/permissions.js';
import { Kind } from '../../engine/kind.js';
import { DEFECT_FIELDS, isOpenDefect } from './fields.js';
import { followFixTask } from './fix-tasks.js';
import { announceDefect } from './news.js';
import { defectOperations } from './operations.js';

export * from './fields.js';

export const defects = new Kind({
  name: 'defects',
  noun: 'defect',
  fields: DEFECT_FIELDS,
  // An open defect is part of its site.
  visibility: {
    seesAll: (member) => canForAll(member, 'defect.manage'),
    audienceOf: (defect, siteAudience) => (isOpenDefect(defect) ? siteAudience : []),
  },
  ageing: { from: 'closedAt' },
  indexes: [['status', 'id'], ['closedAt'], ['createdAt']],
  operations: defectOperations,
  watches: { tasks: followFixTask, defects: announceDefect },
  reads: { list: true, one: true },
});
