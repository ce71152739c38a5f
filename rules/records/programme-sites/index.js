import { thoseWho } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { followTask } from './follow-task.js';
import { reviewOperation } from './review.js';

export { holdsTaskAt, isStarted, isTouched } from './rounds.js';

/** Where one site stands in one programme. Devices keep it however old the last completion is. */
export const programmeSites = new Kind({
  name: 'programmeSites',
  noun: 'site of a programme',
  fields: {
    programmeId: { refersTo: 'programmes' },
    locationId: { refersTo: 'locations' },
    nextDueOn: {},
    // The open task, of which there is at most one.
    taskId: { default: null },
    // The last round: its task, when it was done and when it was due. An imported "last done" has neither of the others.
    lastTaskId: { default: null },
    lastDoneOn: { default: null },
    lastDueOn: { default: null },
    anchorOn: { default: null },
    // What the fields above held until the last completion, so that reopening can take it back.
    beforeLast: { default: null },
    // A site that was never done is due this share of an interval after the programme's start, or after `joinedOn`.
    share: { default: 0 },
    joinedOn: { default: null },
    // The programme does not cover the site now.
    deleted: { default: false },
  },
  visibility: thoseWho('programme.see'),
  ageing: NEVER,
  lookups: ['locationId'],
  indexes: [['programmeId', 'deleted', 'taskId', 'nextDueOn']],
  operations: { 'programmeSite.review': reviewOperation },
  watches: { tasks: followTask },
});
