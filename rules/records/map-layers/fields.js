import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { nameField, plainText, requiredText } from '../../schemas/fields.js';

export const EXAMPLE_TILE_URL = 'https://tiles.example.com/{z}/{x}/{y}.png';

/** Whether this is the address of picture tiles: it has {z}, {x} and {y} or {-y}, and may have {s} and {r}. */
export const isTileUrl = (url) => {
  const [, path] = /^https?:\/\/(?:\{s\}\.)?[\w.-]+(?::\d+)?(\/\S*)$/.exec(url) ?? [];
  if (!path || ![/\{z\}/, /\{x\}/, /\{-?y\}/].every((part) => part.test(path))) return false;
  return !/[{}]/.test(path.replace(/\{([zxr]|-?y)\}/g, ''));
};

export const MAP_LAYER_FIELDS = {
  name: { input: nameField },
  url: {
    input: requiredText('Tile address', 2000).refine(isTileUrl, `Tile address must look like ${EXAMPLE_TILE_URL}.`),
  },
  credit: { input: plainText('Credit', 200), default: '' },
  ...EDIT_FIELDS,
};

export const mapLayerSchema = inputSchemaOf(MAP_LAYER_FIELDS);
