import { AS_PARENT, Kind } from '../../engine/kind.js';
import { guardChecklist } from './completion.js';
import { ANSWER_FIELDS } from './fields.js';
import { answerOperations } from './operations.js';

export { answersOf, missingChecks } from './completion.js';
export * from './values.js';

export const answers = new Kind({
  name: 'answers',
  noun: 'answer',
  fields: ANSWER_FIELDS,
  visibility: AS_PARENT,
  ageing: AS_PARENT,
  // Finished tasks' answers soon outnumber all other records, so a device fetches them when they are looked at.
  keptDays: 0,
  indexes: [['locationId', 'kind', 'answeredAt']],
  operations: answerOperations,
  watches: { tasks: guardChecklist },
  reads: { underParent: { kinds: ['tasks'], oldestFirstBy: 'place' } },
});
