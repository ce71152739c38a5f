import { mergeEdit } from '../../engine/merge.js';
import { declareRefusals, Refusal } from '../../errors.js';
import { bodyOf } from '../../schemas/fields.js';
import { isSameName } from '../../text.js';
import { regionSchema } from './fields.js';

declareRefusals({ region_taken: [409, ({ name }) => `There is already a region called ${name}.`] });

/** Colours offered for regions. Each is light enough to carry charcoal text. */
export const REGION_COLOURS = ['#f2b35e', '#c9a0f5', '#5fd0c5', '#f59ac0', '#d5d86a', '#f0956b', '#9db4ff', '#c7a98b'];

/** The colour for a new region beside `count` others. */
export const nextRegionColour = (count) => REGION_COLOURS[count % REGION_COLOURS.length];

const colourFor = (name) => nextRegionColour(Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0));

/** The refusal that giving this name to the region would meet, or null. Namesakes from the first release may stay so. */
export const regionClash = (records, region, name) => {
  if (name === region.name) return null;
  const isNamesake = (other) => other.id !== region.id && !other.deleted && isSameName(other.name, name);
  const holder = records.all('regions').find(isNamesake);
  return holder ? new Refusal('region_taken', { name: holder.name }) : null;
};

const requireFreeName = (region, name, { records }) => {
  const refusal = regionClash(records, region, name);
  if (refusal) throw refusal;
};

export const regionOperations = {
  'region.create': {
    needs: 'region.manage',
    schema: regionSchema,
    run: ({ id, name, colour = colourFor(name) }, decision) => {
      requireFreeName({ id }, name, decision);
      return decision.create('regions', { id, name, colour });
    },
  },

  'region.update': {
    needs: 'region.manage',
    schema: regionSchema.partial(),
    run: ({ id, ...patch }, decision) => {
      const region = decision.find('regions', id);
      const merged = mergeEdit(region, patch, { regionId: id }, decision);
      if (merged.name) requireFreeName(region, merged.name, decision);
      return decision.update('regions', region, merged);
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
