import { Refusal, validate } from '../errors.js';
import { authorise } from '../permissions.js';
import { idField } from '../schemas/fields.js';
import { Decision } from './decision.js';
import { locationOperations } from './locations.js';
import { regionOperations } from './regions.js';
import { routeOperations } from './routes.js';
import { taskOperations } from './tasks.js';
import { visitOperations } from './visits.js';

export { codeClash } from './locations.js';
export { nextRegionColour, REGION_COLOURS } from './regions.js';

/** Each operation's `kind` of record, the permission it `needs`, its payload `schema` and its `run`. */
export const OPERATIONS = new Map(
  Object.entries({
    ...regionOperations,
    ...locationOperations,
    ...taskOperations,
    ...visitOperations,
    ...routeOperations,
  }).map(([op, operation]) => [op, { ...operation, schema: operation.schema.extend({ id: idField('Id') }) }]),
);

/**
 * Decides one operation without changing anything. The phone calls it to show the result at once, and the
 * server as the authority.
 *
 * `item` is `{op, payload, at, base?}`: `at` is when it was done, and `base` holds the values that its author saw.
 * `context` is `{actor, records, now, newId}`, where `actor` is a member and `records` a RecordSet.
 *
 * Returns `{changes: [{kind, record}], conflicts, record}` or `{changes, refusal}`: a refusal may leave history.
 */
export const decide = (item, context) => {
  const decision = new Decision(item, context);
  try {
    const operation = OPERATIONS.get(item.op);
    if (!operation) throw new Refusal('unknown_op');
    authorise(context.actor, operation.needs);
    const record = operation.run(validate(operation.schema, item.payload), decision);
    return { changes: decision.changes, conflicts: decision.conflicts, record };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { changes: decision.evidence, refusal: error };
  }
};
