import { z } from 'zod';
import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { nameField } from '../../schemas/fields.js';

const COLOUR_ERROR = 'Colour must look like #3fa7d6.';
const colourField = z.string({ error: COLOUR_ERROR }).regex(/^#[0-9a-f]{6}$/i, COLOUR_ERROR);

export const REGION_FIELDS = {
  name: { input: nameField },
  colour: { input: colourField.optional() },
  ...EDIT_FIELDS,
};

export const regionSchema = inputSchemaOf(REGION_FIELDS);
