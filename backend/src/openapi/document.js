import { readdirSync, readFileSync } from 'node:fs';
import { DEFAULT_SPEED_KMH, formatCount, LIMITS } from '@field-service/rules';
import { contentOf, operationOf, pathOf, REFUSALS } from './operation.js';
import { RECORD_CALLS } from './record-calls.js';
import { RECORD_NOTES } from './record-notes.js';
import { RECORD_SHAPES } from './record-shapes.js';
import { anything, choice, described, instant, mapOf, named, number, object, text } from './shapes.js';
import { paragraphs } from './words.js';

const CONVENTIONS = paragraphs(
  'Everything that the app does is open to other systems. Send an API key, or the token of a sign-in, with each call.',
  `Bodies are JSON objects of up to ${LIMITS.bodyBytes / 2 ** 20} MB, unless a file is named, and unknown fields are ignored. Instants are ISO 8601 with a zone, and come back in UTC. A day is YYYY-MM-DD in the workspace’s time zone. People are referred to by user id, and what an API key does carries the key’s id in that place.`,
  `A list answers \`{items, next}\`, with up to ${formatCount(LIMITS.pageSize)} items. An empty parameter counts as none. Deleted records and removed members are left out, as is all that the caller may not see.`,
  'A create may bring its own `id`, so that a retry gets `id_taken` and makes no duplicate. A `PATCH` changes only the fields that it names. Later releases may add fields to any answer.',
);

const ERROR = object({
  code: described(text, 'Branch on this.'),
  message: described(text, 'A sentence fit to show.'),
  'fields?': described(mapOf(text), 'A message for each field that is wrong.'),
  'values?': described(mapOf(anything), 'What the message was made from.'),
});

const WORKSPACE = object({
  id: text,
  name: text,
  timeZone: text,
  speedKmh: { ...number, default: DEFAULT_SPEED_KMH },
  distanceUnit: choice(['km', 'mi']),
  ownerId: text,
  createdAt: instant,
});

const SECURITY_SCHEMES = {
  session: {
    type: 'http',
    scheme: 'bearer',
    description: 'The token of a sign-in. It lapses after 60 days without use.',
  },
  key: {
    type: 'http',
    scheme: 'bearer',
    description: 'An API key, which has an editor’s rights. A read-only key can only GET.',
  },
  keyAsPassword: { type: 'http', scheme: 'basic', description: 'An API key as the password, with any user name.' },
};

/** Every call, by request line. Each file of calls/ exports a `tag`, and its calls as its default. */
export const CALLS = { ...RECORD_CALLS };
for (const [line, note] of Object.entries(RECORD_NOTES)) CALLS[line] = { ...CALLS[line], ...note };
for (const file of readdirSync(new URL('calls/', import.meta.url)).filter((name) => /^[\w-]+\.js$/.test(name))) {
  const { tag, default: calls } = await import(`./calls/${file}`);
  for (const [line, call] of Object.entries(calls)) CALLS[line] = { tag, ...call };
}

const paths = {};
for (const [line, call] of Object.entries(CALLS)) {
  (paths[pathOf(line)] ??= {})[line.split(' ')[0].toLowerCase()] = operationOf(line, call);
}

const refusal = contentOf({ ...object({ error: named('Error') }), additionalProperties: true });
const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

export const OPENAPI_DOCUMENT = {
  openapi: '3.1.0',
  info: { title: 'Field Service Tracking', version, description: CONVENTIONS },
  servers: [{ url: '/api' }],
  paths,
  components: {
    schemas: { ...RECORD_SHAPES, Error: ERROR, Workspace: WORKSPACE },
    responses: Object.fromEntries(
      Object.entries(REFUSALS).map(([status, description]) => [status, { description, content: refusal }]),
    ),
    securitySchemes: SECURITY_SCHEMES,
  },
};
