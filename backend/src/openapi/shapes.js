import { DECLARATIONS } from '@field-service/rules';
import { z } from 'zod';
import { capitalise } from './words.js';

// Short forms of JSON Schema.

export const text = { type: 'string' };
export const number = { type: 'number' };
export const count = { type: 'integer', minimum: 0 };
export const yesOrNo = { type: 'boolean' };
export const instant = { type: 'string', format: 'date-time' };
export const day = { type: 'string', format: 'date' };
export const anything = {};

export const choice = (values) => ({ type: 'string', enum: values });
export const listOf = (items) => ({ type: 'array', items });
export const mapOf = (values) => ({ type: 'object', additionalProperties: values });
export const orNull = (shape) => ({ anyOf: [shape, { type: 'null' }] });
export const described = (shape, description) => ({ ...shape, description });

/** An object with these properties. One whose name ends in "?" may be left out. */
export const object = (shapes) => ({
  type: 'object',
  properties: Object.fromEntries(Object.entries(shapes).map(([name, shape]) => [name.replace('?', ''), shape])),
  required: Object.keys(shapes).filter((name) => !name.endsWith('?')),
});

export const extended = (base, shapes) => {
  const { properties, required } = object(shapes);
  return {
    ...base,
    properties: { ...base.properties, ...properties },
    required: [...(base.required ?? []), ...required],
  };
};

export const pageOf = (item) =>
  object({ items: listOf(item), next: described(orNull(text), 'Pass it back as `after`, until it is null.') });

export const named = (name) => ({ $ref: `#/components/schemas/${name}` });

/** "site field" is SiteField. */
export const schemaNameOf = (kind) => DECLARATIONS[kind].noun.split(' ').map(capitalise).join('');

export const record = (kind) => named(schemaNameOf(kind));

/** A body or an answer that is a file of one of these media types. */
export const file = (...mediaTypes) => ({ mediaTypes });

export const EXCEL = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// A format says in a word what its pattern says in hundreds of characters.
const override = ({ jsonSchema }) => jsonSchema.format && delete jsonSchema.pattern;

/** What one of the rules' schemas accepts. */
export const inputOf = (schema) => {
  const shape = { ...z.toJSONSchema(schema, { io: 'input', override }) };
  delete shape.$schema;
  return shape;
};
