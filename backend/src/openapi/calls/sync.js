import { LIMITS, OPERATIONS, perKind } from '@field-service/rules';
import {
  anything,
  choice,
  count,
  described,
  inputOf,
  instant,
  listOf,
  mapOf,
  named,
  number,
  object,
  orNull,
  record,
  text,
  yesOrNo,
} from '../shapes.js';

export const tag = 'Batches and the change feed';

const COLUMNS = object({
  count,
  first: described(mapOf(anything), 'What each record starts from.'),
  columns: listOf(
    object({
      field: text,
      values: described(listOf(anything), 'Without `picks`, each record’s value in order.'),
      'picks?': described(listOf(count), 'For each record, the place of its value in `values`.'),
      missing: described(number, 'The pick of the records that lack the field, or -1.'),
    }),
  ),
});

const ITEM = {
  ...object({
    id: described(
      { ...text, maxLength: 200 },
      'A repeat gets the stored result. The same id with another `op` or payload is rejected with `item_id_reused`. Results are kept for 90 days, and an older item that is no create is rejected with `item_too_old`.',
    ),
    op: text,
    payload: described(
      mapOf(anything),
      'The fields of the REST call, with the record’s `id` and the path’s parameters.',
    ),
    createdAt: described(instant, 'When it was done. It dates the edit, visit, start or completion.'),
    'base?': described(
      orNull(mapOf(anything)),
      'The values that an edit replaced, so that a clash can be reported. For a note, visit or status change, the task’s `assigneeId` as the sender saw it.',
    ),
    'seenAt?': described(orNull(instant), 'The `now` of the sender’s last pull. The item is dated no earlier.'),
  }),
  oneOf: [...OPERATIONS]
    .filter(([, { route }]) => route)
    .map(([op, { schema }]) => ({ title: op, properties: { op: { const: op }, payload: inputOf(schema) } })),
};

const RESULT = object({
  id: text,
  status: choice(['applied', 'rejected']),
  'error?': named('Error'),
  'conflicts?': listOf({
    ...object({ field: text, 'kept?': anything, 'lost?': anything }),
    additionalProperties: true,
  }),
});

export default {
  'POST /sync': {
    summary: `Run up to ${LIMITS.batchItems} operations in order`,
    about:
      'Each needs the permission of its REST call. A rejection does not stop later items. Only a bad `sentAt`, an item without an `id` or a limit fails the whole batch.',
    body: object({
      sentAt: described(instant, 'The sender’s clock now. Each `createdAt` is corrected by that clock’s error.'),
      'clockErrorMs?': described(
        number,
        'The server’s time minus the sender’s, as last measured, or 0. It is believed if it leaves 0 to 90 seconds in transit.',
      ),
      'workspaceId?': described(text, 'Refuses the batch if the caller is now in another workspace.'),
      items: { ...listOf(ITEM), maxItems: LIMITS.batchItems },
    }),
    answer: object({ results: listOf(RESULT) }),
  },
  'GET /sync': {
    summary: 'Read what has changed',
    about:
      'A first pull leaves out visits and completed tasks that are over 90 days old, except each site’s latest visit, and the answers of completed tasks. Read those from the lists. Its last page brings the notices of the last two days.',
    query: {
      'cursor?': described(text, 'From the last answer. Leave it out the first time.'),
      'wait?': described(number, 'Holds the request until there is news, for up to 25 seconds.'),
      'columns?': described(yesOrNo, 'Sends long lists of records in `columns`, which is several times smaller.'),
    },
    answer: object({
      changes: described(
        object(perKind((kind) => listOf(record(kind)))),
        'Records to store. A deleted site is one, with `deleted: true`.',
      ),
      'columns?': described(
        mapOf(listOf(COLUMNS)),
        'By kind, batches of records that take the place of its list in `changes`.',
      ),
      removed: described(object(perKind(() => listOf(text))), 'Ids to drop.'),
      cursor: text,
      more: described(yesOrNo, 'Whether another page is ready.'),
      reset: described(yesOrNo, 'The cursor is no longer good. Empty the copy before storing this page.'),
      'total?': described(orNull(count), 'On the first of several pages, roughly how many records will come.'),
      notices: described(listOf(mapOf(anything)), 'Messages that the server has queued for the caller.'),
      format: described(count, 'The version of the records’ form.'),
      workspace: named('Workspace'),
      now: instant,
    }),
  },
};
