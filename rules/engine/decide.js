import { authorise, isLimited } from '../access/permissions.js';
import { Refusal, validate } from '../errors.js';
import { idField } from '../schemas/fields.js';
import { Decision } from './decision.js';
import { DECLARATIONS, KINDS, perKind } from './kinds.js';
import { LimitedDecision } from './limited-decision.js';

const usualRouteOf = (op, path) => {
  const verb = op.split('.')[1];
  const routes = { create: `POST ${path}`, update: `PATCH ${path}/:id`, delete: `DELETE ${path}/:id` };
  return routes[verb] ?? `POST ${path}/:id/${verb}`;
};

const operationsOf = ({ name, path, operations }) =>
  Object.entries(operations).map(([op, operation]) => {
    const schema = operation.schema.extend({ id: idField('Id') });
    return [op, { kind: name, route: operation.serverOnly ? null : usualRouteOf(op, path), ...operation, schema }];
  });

/**
 * Each operation's `kind` of record, the permission it `needs`, its payload `schema` and its `run(payload, decision)`.
 * `route` is its REST form, whose parameters are payload fields, or null. `audit(record)` gives its audit log details.
 * One that is `serverOnly` exists only for the server's own jobs, whose actor has `isServer`.
 * One that `isQuiet` is sent unasked, and a refusal that `isHarmless(refusal)` needs nobody's attention.
 */
export const OPERATIONS = new Map(KINDS.flatMap((kind) => operationsOf(DECLARATIONS[kind])));

const WATCHERS = perKind((watched) => KINDS.flatMap((kind) => DECLARATIONS[kind].watches[watched] ?? []));

// The loop also reaches the changes that watchers add.
const tellWatchers = (decision) => {
  decision.isWatching = true;
  for (let index = 0; index < decision.changes.length; index += 1) {
    const { kind, record, before } = decision.changes[index];
    for (const watch of WATCHERS[kind]) watch(record, before, decision);
  }
};

// The file store acts for the author of a photo, whose file is still wanted after its site has left their scope.
const newDecision = (item, context) =>
  isLimited(context.actor) && !context.actor.isFileStore
    ? new LimitedDecision(item, context, OPERATIONS.get(item.op)?.needs)
    : new Decision(item, context);

/**
 * Decides one operation without changing anything. The phone calls it to show the result at once, and the
 * server as the authority.
 *
 * `item` is `{op, payload, at, base?}`: `at` is when it was done, and `base` holds the values that its author saw.
 * `context` is `{actor, records, now, newId}`, where `actor` is a member and `records` a RecordSet. It may have
 * `compiled(schema)`, which gives a faster form of a schema.
 *
 * Returns `{changes: [{kind, record}], conflicts, record}` or `{changes, refusal}`: a refusal may leave history.
 */
export const decide = (item, context) => {
  const decision = newDecision(item, context);
  try {
    const operation = OPERATIONS.get(item.op);
    if (!operation) throw new Refusal('unknown_op');
    authorise(context.actor, operation.needs);
    if (operation.serverOnly && !context.actor.isServer) throw new Refusal('unknown_op');
    const schema = context.compiled?.(operation.schema) ?? operation.schema;
    const result = operation.run(validate(schema, item.payload), decision);
    tellWatchers(decision);
    const record = decision.records.changed[operation.kind]?.get(result?.id) ?? result;
    return { changes: decision.changes, conflicts: decision.conflicts, record };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { changes: decision.evidence, refusal: error };
  }
};
