import assert from 'node:assert/strict';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import { OPENAPI_DOCUMENT } from '../../src/openapi/document.js';
import { pathOf } from '../../src/openapi/operation.js';

// The published objects are open to later fields. Here they are closed, so that a field nobody described is a fault.
const closed = (key, shape) =>
  shape?.type === 'object' && shape.properties ? { additionalProperties: false, ...shape } : shape;
const { paths, components } = JSON.parse(
  JSON.stringify(OPENAPI_DOCUMENT).replaceAll('#/components/schemas/', ''),
  closed,
);

const ajv = addFormats(
  new Ajv({ schemas: components.schemas, allErrors: true, allowUnionTypes: true, inlineRefs: false }),
);

export const operationAt = (line) => paths[pathOf(line)]?.[line.split(' ')[0].toLowerCase()];

export const assertFits = (schema, value, what) => {
  if (ajv.validate(schema, value)) return;
  const faults = ajv.errors.map(({ instancePath, message, params }) =>
    `${instancePath.replace(/\d+/g, '*')} ${message} ${params.additionalProperty ?? ''}`.trim(),
  );
  assert.fail(`${what} is not as backend/src/openapi describes it: ${[...new Set(faults)].join('; ')}`);
};

/** Checks a real answer to `caller` against what the OpenAPI file says of the call, and of who may make it. */
export const assertDescribed = (line, { status, body, headers }, caller) => {
  const { responses, security, description } =
    operationAt(line) ?? assert.fail(`${line} is not in backend/src/openapi.`);
  assert.ok(responses[status], `${line} answered ${status}, which is not described.`);
  if (!caller.token) assert.equal(status === 401, security.length > 0, `whether ${line} needs a token`);
  if (caller.member && status < 300)
    assert.match(description, new RegExp(`no token|anyone|For .*${caller.member.role}s`));

  const { content } = components.responses[status] ?? responses[status];
  if (!content) return assert.equal(body.length, 0);
  const [type] = headers.get('content-type').split(';');
  assert.ok(content[type], `${line} answered with ${type}, which is not described.`);
  if (content[type].schema) assertFits(content[type].schema, body, `The answer to ${line}`);
};
