import { LIMITS } from './limits.js';
import { counted, formatCount } from './text.js';

/** Expected failures, each with its stable code, HTTP status and a sentence fit to show. */
const CATALOGUE = {
  invalid: [400],
  unknown_op: [400, 'This server does not know that kind of change. Update the server or the app.'],
  code_invalid: [400, 'Code invalid or expired'],
  wrong_password: [400, 'That is not your current password.'],

  unauthenticated: [401, 'Your session has ended. Sign in again.'],
  sign_in_failed: [401, 'The e-mail or password is wrong.'],

  forbidden: [403, 'Your role does not allow this.'],
  no_workspace: [
    403,
    ({ accessUntil }) =>
      accessUntil
        ? 'Your last day in this workspace has passed. An admin can give you a later one.'
        : 'You are not a member of a workspace.',
  ],
  other_workspace: [403, 'These changes were made in a workspace that you have left.'],

  not_found: [404, ({ what = 'record' }) => `That ${what} was not found.`],
  task_reassigned: [404, 'This task was given to someone else before your change arrived.'],
  address_not_found: [404, 'Address not found. Add the town and country, or place the pin on the map.'],

  id_taken: [409, 'A record with that id already exists.'],
  item_id_reused: [409, 'A different change was sent with this id before, so this one was not saved.'],
  item_too_old: [409, 'This change is too old for the server to tell whether it was saved. Check, and send it again.'],
  email_taken: [409, 'An account with that e-mail already exists.'],
  code_taken: [409, ({ code, name }) => `The code ${code} already belongs to ${name}.`],
  already_member: [409, 'This account already belongs to a workspace.'],
  last_admin: [409, 'A workspace needs an admin. Make someone else an admin first.'],
  admin_reset: [409, 'An admin’s password can be reset only on the server.'],
  sharing_off: [409, 'Location sharing is off.'],
  location_deleted: [409, ({ name }) => `${name} has been deleted. An admin can restore it.`],
  location_not_deleted: [409, ({ name }) => `${name} is not deleted.`],
  location_has_open_tasks: [
    409,
    ({ name, count }) => `${name} has ${counted(count, 'open task')}. Complete or remove open tasks first.`,
  ],
  task_completed: [409, ({ name }) => `${name} has already completed this task.`],
  status_changed: [409, ({ status }) => `This task is ${status} now, so your change was not made.`],
  status_repeated: [409, ({ status }) => `This task is already ${status}.`],
  status_jump: [409, ({ from, to }) => `A ${from} task must be active before it is ${to}.`],

  body_too_large: [413, ({ bytes }) => `That is larger than the limit of ${bytes / 1024 / 1024} MB.`],
  batch_too_large: [413, `Send at most ${LIMITS.batchItems} operations at a time.`],
  bulk_too_large: [413, `Choose at most ${formatCount(LIMITS.bulkTasks)} at a time.`],
  workspace_full: [413, `A workspace holds at most ${formatCount(LIMITS.locations)} sites.`],
  rate_limited: [429, ({ minutes }) => `Too many tries. Try again in ${counted(minutes, 'minute')}.`],
  busy: [429, ({ seconds }) => `The server is busy with earlier requests. Try again in ${counted(seconds, 'second')}.`],

  server_error: [500, 'The server could not do that. Try again.'],
  database_full: [503, 'The server’s disk is full. Tell whoever runs the server.'],
  restoring: [503, 'The server is restoring a backup. Try again in a moment.'],
  unavailable: [503, 'The server cannot reach its database. Try again in a moment.'],
};

/** Adds the refusals of one kind of record or one feature, in the catalogue's form. */
export const declareRefusals = (refusals) => {
  for (const code in refusals) {
    if (CATALOGUE[code]) throw new Error(`The refusal ${code} is declared twice.`);
    CATALOGUE[code] = refusals[code];
  }
};

/** What to show for a refusal. One that this release cannot word keeps the `message` that it came with. */
export const sentenceOf = ({ code, values, message }) => {
  const wording = CATALOGUE[code]?.[1];
  if (typeof wording === 'function') return values ? wording(values) : message;
  return wording ?? message;
};

export class Refusal extends Error {
  /** `values` fill in the sentence, and are sent to the caller. `fields` maps field names to their own messages. */
  constructor(code, { fields, message, ...values } = {}) {
    super(sentenceOf({ code, values, message }));
    Object.assign(this, { code, status: CATALOGUE[code][0], fields, values });
  }

  toJSON() {
    const { code, message, fields, values } = this;
    return { code, message, ...(fields && { fields }), ...(Object.keys(values).length && { values }) };
  }
}

export const invalidField = (field, message) => new Refusal('invalid', { message, fields: { [field]: message } });

/** Returns what the schema makes of the input, or throws a Refusal that names each bad field. */
export const validate = (schema, input) => {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const fields = {};
  for (const { path, message } of result.error.issues) fields[path[0] ?? 'body'] ??= message;
  throw new Refusal('invalid', { message: result.error.issues[0].message, fields });
};
