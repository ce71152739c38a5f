import { DECLARATIONS, OPERATIONS } from '@field-service/rules';
import { listSchemaOf } from '../services/reads/lists.js';
import { PAGING } from './queries.js';
import { described, inputOf, instant, pageOf, record } from './shapes.js';
import { capitalise, pluralOf, withArticle } from './words.js';

const tagOf = (kind) => capitalise(pluralOf(DECLARATIONS[kind].noun));

// The path's parameters are fields of the payload, and the server makes an id that the caller leaves out.
const restBodyOf = ({ route, schema }) => {
  const inPath = Array.from(route.matchAll(/:(\w+)/g), ([, name]) => name);
  const { properties, required, ...shape } = inputOf(schema);
  const others = Object.entries(properties).filter(([name]) => !inPath.includes(name));
  if (!others.length || route.startsWith('DELETE')) return undefined;
  const isNeeded = (name) => name !== 'id' && !inPath.includes(name);
  return { ...shape, properties: Object.fromEntries(others), required: required.filter(isNeeded) };
};

const changeOf = ([op, operation]) => {
  const { kind, route, needs } = operation;
  const verb = op.split('.')[1];
  const call = {
    tag: tagOf(kind),
    summary: `${capitalise(verb)} ${withArticle(DECLARATIONS[kind].noun)}`,
    op,
    needs,
    body: restBodyOf(operation),
    creates: verb === 'create',
    answer: verb === 'delete' ? undefined : record(kind),
  };
  return [route, call];
};

const listQueryOf = ({ name, ageing }) => {
  const filters = Object.entries(inputOf(listSchemaOf(name)).properties).map(([field, shape]) => [`${field}?`, shape]);
  const before = `Only those whose \`${ageing.from}\` is earlier, newest first. Such a page can run past \`limit\` to finish its last instant.`;
  return { ...Object.fromEntries(filters), ...(ageing.from && { 'before?': described(instant, before) }), ...PAGING };
};

const readsOf = (declaration) => {
  const { name, noun, path, reads } = declaration;
  const [tag, answer] = [tagOf(name), pageOf(record(name))];
  const under = (reads.underParent?.kinds ?? []).map((kind) => [
    `GET ${DECLARATIONS[kind].path}/:id${path}`,
    {
      tag,
      summary: `List the ${pluralOf(noun)} of ${withArticle(DECLARATIONS[kind].noun)}, in order`,
      query: PAGING,
      answer,
    },
  ]);
  return [
    reads.list && [
      `GET ${path}`,
      { tag, summary: `List ${pluralOf(noun)}, by id`, query: listQueryOf(declaration), answer },
    ],
    reads.one && [`GET ${path}/:id`, { tag, summary: `Read ${withArticle(noun)}`, answer: record(name) }],
    ...under,
  ].filter(Boolean);
};

/** The calls that follow from the declarations, by request line. */
export const RECORD_CALLS = Object.fromEntries([
  ...Object.values(DECLARATIONS).flatMap(readsOf),
  ...[...OPERATIONS].filter(([, { route }]) => route).map(changeOf),
]);
