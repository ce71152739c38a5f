import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import { oneOf, requiredText, yesOrNo } from '../../schemas/fields.js';

export const SITE_FIELD_KINDS = { text: 'Text', number: 'Number', date: 'Date' };

export const SITE_FIELD_FIELDS = {
  label: { input: requiredText('Label', LIMITS.name) },
  kind: { input: oneOf('Kind', Object.keys(SITE_FIELD_KINDS)), default: 'text' },
  warning: { input: yesOrNo('Warning'), default: false },
  // Fields are shown in the order in which they were added.
  order: {},
  // Whether a site has ever had a value for it.
  used: { default: false },
  ...EDIT_FIELDS,
};

export const siteFieldSchema = inputSchemaOf(SITE_FIELD_FIELDS);

/** Those of the site fields that have not been deleted, in order. */
export const liveSiteFields = (all) => all.filter(({ deleted }) => !deleted).sort((a, b) => a.order - b.order);
