import { mergeEdit } from '../../engine/merge.js';

const OWN = 'fields.';

/** What a site field is called in conflicts and history, beside "name", "position" and the like. */
export const keyOfSiteField = (id) => OWN + id;

/** The id of the site field that such a key names, or null. */
export const siteFieldIdOf = (key) => (key.startsWith(OWN) ? key.slice(OWN.length) : null);

/** What the site holds under a key: "position", a site field's key, or the name of any other field. */
export const siteValueOf = (site, key) => {
  if (key === 'position') return { lat: site.lat, lng: site.lng };
  const id = siteFieldIdOf(key);
  return (id ? site.fields?.[id] : site[key]) ?? null;
};

/** The payload that gives a site these values, by key. */
export const sitePayloadOf = (values) => {
  const payload = {};
  for (const key in values) {
    const id = siteFieldIdOf(key);
    if (id) (payload.fields ??= {})[id] = values[key];
    else if (key === 'position') Object.assign(payload, values.position);
    else payload[key] = values[key];
  }
  return payload;
};

const flattened = ({ fields, ...site }) => {
  for (const id in fields) site[keyOfSiteField(id)] = fields[id];
  return site;
};

export const withoutCleared = (values) =>
  Object.values(values).includes(null)
    ? Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null))
    : values;

/** As `mergeEdit`, with each of the site's own fields merged by itself. */
export const mergeSiteEdit = (site, patch, decision) => {
  decision.base = flattened(decision.base);
  const merged = sitePayloadOf(mergeEdit(flattened(site), flattened(patch), { locationId: site.id }, decision));
  return merged.fields ? { ...merged, fields: withoutCleared({ ...site.fields, ...merged.fields }) } : merged;
};

/** Puts what an edit changed into the site's history: the keys as `fields`, and their values as `from` and `to`. */
export const logSiteEdit = (before, after, decision) => {
  const differs = (key) => JSON.stringify(siteValueOf(before, key)) !== JSON.stringify(siteValueOf(after, key));
  const fields = Object.keys(after.fieldEdits).filter(differs);
  const valuesOf = (site) => Object.fromEntries(fields.map((key) => [key, siteValueOf(site, key)]));
  if (!fields.length) return;
  decision.log({ locationId: after.id }, 'edited', { fields, from: valuesOf(before), to: valuesOf(after) });
};
