import { bodyOf } from '../../schemas/fields.js';
import { mergeEdit } from '../../engine/merge.js';
import { regionSchema } from './fields.js';

/** Colours offered for regions. Each is light enough to carry charcoal text. */
export const REGION_COLOURS = ['#f2b35e', '#c9a0f5', '#5fd0c5', '#f59ac0', '#d5d86a', '#f0956b', '#9db4ff', '#c7a98b'];

/** The colour for a new region beside `count` others. */
export const nextRegionColour = (count) => REGION_COLOURS[count % REGION_COLOURS.length];

const colourFor = (name) => nextRegionColour(Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0));

export const regionOperations = {
  'region.create': {
    needs: 'region.manage',
    schema: regionSchema,
    run: ({ id, name, colour = colourFor(name) }, decision) => decision.create('regions', { id, name, colour }),
  },

  'region.update': {
    needs: 'region.manage',
    schema: regionSchema.partial(),
    run: ({ id, ...patch }, decision) => {
      const region = decision.find('regions', id);
      return decision.update('regions', region, mergeEdit(region, patch, { regionId: id }, decision));
    },
  },

  'region.delete': {
    needs: 'region.manage',
    schema: bodyOf({}),
    run: ({ id }, decision) => {
      const region = decision.find('regions', id);
      for (const location of decision.records.where('locations', 'regionId', id)) {
        decision.update('locations', location, { regionId: null });
      }
      return decision.update('regions', region, { deleted: true });
    },
  },
};
