import { actorOfKey, can, ROLES } from '@field-service/rules';
import { object, text } from './shapes.js';
import { capitalise, paragraphs } from './words.js';

/** As `needs`: no token. */
export const ANYONE = Symbol('anyone');

/** As `needs`: a person's token, with or without a workspace. */
export const ACCOUNT = Symbol('account');

/** What each status of a refusal means. */
export const REFUSALS = {
  400: 'The input is wrong: `invalid`, `code_invalid`, `wrong_password`.',
  401: 'Sign in again, or the sign-in failed: `unauthenticated`, `sign_in_failed`, `key_invalid`.',
  403: 'Not for this caller: `forbidden`, `no_workspace`, `outside_regions`, `key_read_only`, `key_has_no_account`.',
  404: 'No such record among those that the caller may see: `not_found`, `address_not_found`.',
  409: 'The record’s present state rules it out, such as `id_taken`, `status_jump` or `last_admin`.',
  413: 'Past a limit, such as `body_too_large`, `batch_too_large` or `workspace_full`.',
  429: 'Too many wrong guesses, or too much at once: `rate_limited`, `busy`. Wait for `Retry-After` seconds.',
  500: 'The server failed: `server_error`. Try again.',
  503: 'The database is down, full or being restored: `unavailable`, `database_full`, `restoring`. Try again.',
};

const accessOf = (needs, method) => {
  if (needs === ANYONE) return { who: 'Needs no token.', security: [] };
  if (needs === ACCOUNT) return { who: 'For anyone who has signed in.', security: [{ session: [] }] };
  const allows = (member) => !needs || can(member, needs);
  const roles = ROLES.filter((role) => allows({ role })).map((role) => `${role}s`);
  const keys = allows(actorOfKey({})) ? [method === 'GET' ? 'API keys' : 'API keys that are not read-only'] : [];
  return {
    who: `For ${new Intl.ListFormat('en-GB').format([...roles, ...keys])}.`,
    security: [{ session: [] }, ...(keys.length ? [{ key: [] }, { keyAsPassword: [] }] : [])],
  };
};

export const contentOf = (shape) =>
  shape.mediaTypes
    ? Object.fromEntries(shape.mediaTypes.map((type) => [type, {}]))
    : { 'application/json': { schema: shape } };

/** A request line's path in OpenAPI's form, where two paths may not differ only in what they call a parameter. */
export const pathOf = (line) =>
  line
    .split(' ')[1]
    .replace(':taskId', ':id')
    .replace(/:(\w+)/g, '{$1}');

const parametersOf = (path, query = {}) => {
  const inPath = Array.from(path.matchAll(/{(\w+)}/g), ([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: text,
  }));
  const { properties, required } = object(query);
  const inQuery = Object.entries(properties).map(([name, { description, ...schema }]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    description,
    schema,
  }));
  return [...inPath, ...inQuery];
};

const successOf = ({ answer, creates }) =>
  answer
    ? { [creates ? 201 : 200]: { description: creates ? 'Created.' : 'The answer.', content: contentOf(answer) } }
    : { 204: { description: 'Done.' } };

/**
 * One call as an OpenAPI operation. A call is `{summary, about?, needs?, query?, body?, answer?, creates?}`, in the
 * forms of shapes.js. `needs` is an action of the permission table, ANYONE or ACCOUNT, and without it any member may
 * call. The status is 201 if it `creates`, 204 without an `answer`, and otherwise 200.
 */
export const operationOf = (line, call) => {
  const { tag, summary, about, op, needs, query, body, servers } = call;
  const [method, path] = [line.split(' ')[0], pathOf(line)];
  const { who, security } = accessOf(needs, method);
  const refusals = Object.keys(REFUSALS).map((status) => [status, { $ref: `#/components/responses/${status}` }]);
  return {
    operationId: method.toLowerCase() + path.replaceAll('{', 'by/').split(/\W+/).map(capitalise).join(''),
    tags: [tag],
    summary,
    description: paragraphs(about, who, op && `Its \`op\` in a batch is \`${op}\`.`),
    servers,
    security,
    parameters: parametersOf(path, query),
    requestBody: body && { required: true, content: contentOf(body) },
    responses: { ...successOf(call), ...Object.fromEntries(refusals) },
  };
};
