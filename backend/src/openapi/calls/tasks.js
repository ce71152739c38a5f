import { LEFT_OUT_REASONS, proposalSchema } from '@field-service/rules';
import { PAGING } from '../queries.js';
import { choice, inputOf, instant, listOf, number, object, pageOf, record, text } from '../shapes.js';

export const tag = 'Tasks';

const STOP = object({ taskId: text, arriveAt: instant, leaveAt: instant });

export default {
  'GET /removed-tasks': {
    summary: 'List removed tasks, the latest first',
    about: '`updatedAt` is when each was removed.',
    needs: 'task.edit',
    query: PAGING,
    answer: pageOf(record('tasks')),
  },
  'POST /day-plans/proposals': {
    summary: 'Propose a day’s work for some people',
    about: 'It changes nothing. To accept it, send a batch of `task.update`.',
    needs: 'task.edit',
    body: inputOf(proposalSchema),
    answer: object({
      people: listOf(object({ userId: text, stops: listOf(STOP), travelMin: number })),
      left: listOf(object({ taskId: text, reason: choice(Object.keys(LEFT_OUT_REASONS)) })),
    }),
  },
};
