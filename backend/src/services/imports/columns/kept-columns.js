import { isSameName, keyOfSiteField, LIMITS, liveSiteFields, plainName, Refusal } from '@field-service/rules';
import { headerOfSiteField } from '../../site-exports/headers.js';
import { derivedId } from '../derived-ids.js';
import { kindOf, readerOf } from './value-readers.js';

// Every site repeats the ids of its fields, on every device, so they are short. Each begins with a letter, because an
// object puts keys that are numbers before the rest.
const ID_DIGITS = 8;

const labelOf = (header) => header.slice(0, LIMITS.name).trim();

const readText = (text) => (text.length > LIMITS.note ? undefined : text || null);

/** The site field that a header goes to, even if that has since been renamed; or else a new one, without a kind. */
const fieldFor = (header, { workspaceId, siteFields }, rememberedId) => {
  const label = labelOf(header);
  const live = liveSiteFields(siteFields);
  const known =
    live.find(({ id }) => id === rememberedId) ??
    live.find((field) => isSameName(headerOfSiteField(field), header) || isSameName(field.label, label));
  if (known) return known;
  for (let attempt = 0; ; attempt += 1) {
    const id = `f${derivedId(workspaceId, `field ${plainName(label)}`, attempt).slice(0, ID_DIGITS)}`;
    const holder = siteFields.find((field) => field.id === id);
    if (!holder?.deleted) return holder ?? { id, label, isNew: true };
  }
};

/**
 * The columns that go to site fields, each with its `field`. Unless `keep` names them, they are those that were kept
 * last time, or else those whose header is a site field's label.
 */
export const chooseKept = (unused, { keep, fieldIds }, workspace) => {
  const rememberedIds = new Map(fieldIds);
  const wanted = unused.filter(({ header }) => (keep ? keep.includes(header) : !fieldIds || rememberedIds.has(header)));
  const kept = wanted
    .map((column) => ({ ...column, field: fieldFor(column.header, workspace, rememberedIds.get(column.header)) }))
    .filter(({ field }) => keep || !field.isNew)
    .filter(({ field }, place, all) => all.findIndex((other) => other.field.id === field.id) === place);
  const added = kept.filter(({ field }) => field.isNew).length;
  if (added + liveSiteFields(workspace.siteFields).length > LIMITS.siteFields)
    throw new Refusal('too_many_site_fields');
  return kept;
};

/**
 * A kept column with its field's `key`, and `read(text)`. While it has a `question`, nothing is guessed: a new field
 * is text, and one that exists is left alone.
 */
export const withReader = (column, answers) => {
  const { header, index, field } = column;
  const kind = field.kind ?? answers.kinds.find((chosen) => chosen.header === header)?.kind ?? kindOf(column.values);
  const { read, question } = kind === 'text' ? { read: readText } : readerOf(column, kind, answers);
  const kept = { header, index, key: keyOfSiteField(field.id), field: { ...field, kind }, read, question };
  return question && field.isNew ? { ...kept, field: { ...field, kind: 'text' }, read: readText } : kept;
};
