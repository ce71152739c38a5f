import { fieldValueFault, LIMITS, nullableText } from '@field-service/rules';

/** Each site field has an input of its own in the form, so that a draft keeps only those that were changed. */
export const inputNameOf = ({ id }) => `own_${id}`;

// "1,500" could be one and a half or fifteen hundred, so it is not taken for either.
const numberOf = (text) => (/^-?[1-9]\d{0,2},\d{3}$|[a-df-z]/i.test(text) ? NaN : Number(text.replace(',', '.')));

const schemaOf = (field) =>
  nullableText(field.label, LIMITS.note).transform((text, context) => {
    const isNumber = field.kind === 'number' && text !== null;
    const value = isNumber ? numberOf(text) : text;
    const message =
      isNumber && !Number.isFinite(value)
        ? `${field.label} must be a number, such as 1500 or 1.5.`
        : fieldValueFault(field, value);
    if (message) context.addIssue({ code: 'custom', message });
    return value;
  });

const perInput = (siteFields, valueOf) =>
  Object.fromEntries(siteFields.map((field) => [inputNameOf(field), valueOf(field)]));

export const ownSchemasOf = (siteFields) => perInput(siteFields, (field) => schemaOf(field).optional());

export const ownLabelsOf = (siteFields) => perInput(siteFields, ({ label }) => label);

export const ownInputsOf = (siteFields, site) => perInput(siteFields, ({ id }) => String(site?.fields?.[id] ?? ''));

/** The values in the form that differ from the site's, as `fields`, and what they `were`. */
export const ownChangesOf = (siteFields, site, values) => {
  const [fields, were] = [{}, {}];
  for (const field of siteFields) {
    const [before, value] = [site?.fields[field.id] ?? null, values[inputNameOf(field)]];
    if (value === undefined || String(value ?? '') === String(before ?? '')) continue;
    fields[field.id] = value;
    were[field.id] = before;
  }
  return Object.keys(fields).length ? { fields, were } : {};
};
