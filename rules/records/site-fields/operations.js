import { mergeEdit } from '../../engine/merge.js';
import { declareRefusals, Refusal } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { bodyOf } from '../../schemas/fields.js';
import { isSameName } from '../../text.js';
import { liveSiteFields, siteFieldSchema } from './fields.js';

declareRefusals({
  site_field_taken: [409, ({ label }) => `There is already a site field called ${label}.`],
  site_field_used: [409, ({ label }) => `${label} has been filled in at sites, so it can only be changed to text.`],
  too_many_site_fields: [413, `A workspace has at most ${LIMITS.siteFields} site fields.`],
});

/** The refusal that giving this label to the site field with this id would meet, or null. */
export const siteFieldClash = (records, id, label) => {
  const isNamesake = (other) => other.id !== id && isSameName(other.label, label);
  const holder = liveSiteFields(records.all('siteFields')).find(isNamesake);
  return holder ? new Refusal('site_field_taken', { label: holder.label }) : null;
};

const requireFreeLabel = (id, label, { records }) => {
  const refusal = siteFieldClash(records, id, label);
  if (refusal) throw refusal;
};

export const siteFieldOperations = {
  'siteField.create': {
    needs: 'siteField.edit',
    schema: siteFieldSchema,
    run: (field, decision) => {
      const all = decision.records.all('siteFields');
      // The id becomes a key of each site's `fields`, where "constructor" would seem to have a value.
      if (field.id in Object.prototype) throw new Refusal('id_taken');
      if (liveSiteFields(all).length >= LIMITS.siteFields) throw new Refusal('too_many_site_fields');
      requireFreeLabel(field.id, field.label, decision);
      return decision.create('siteFields', { ...field, order: Math.max(0, ...all.map(({ order }) => order)) + 1 });
    },
  },

  'siteField.update': {
    needs: 'siteField.edit',
    schema: siteFieldSchema.partial(),
    run: ({ id, ...patch }, decision) => {
      const field = decision.find('siteFields', id);
      const changed = mergeEdit(field, patch, { siteFieldId: id }, decision);
      if (changed.label) requireFreeLabel(id, changed.label, decision);
      if (field.used && ![undefined, 'text', field.kind].includes(changed.kind)) {
        throw new Refusal('site_field_used', { label: field.label });
      }
      return decision.update('siteFields', field, changed);
    },
  },

  'siteField.delete': {
    needs: 'siteField.delete',
    schema: bodyOf({}),
    audit: ({ label }) => ({ name: label }),
    run: ({ id }, decision) => decision.update('siteFields', decision.find('siteFields', id), { deleted: true }),
  },
};
