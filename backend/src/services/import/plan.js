import { randomUUID } from 'node:crypto';
import { codeKeyOf, fold } from '@field-service/rules';
import { placeKeyOf } from './sites.js';

const regionPlanner = (regions, mayCreate) => {
  const ids = new Map(regions.map(({ id, name }) => [fold(name), id]));
  const missing = [];
  const idOf = (name) => {
    if (!name) return name === '' ? null : undefined;
    const key = fold(name);
    if (!ids.has(key)) {
      ids.set(key, mayCreate ? randomUUID() : undefined);
      missing.push({ id: ids.get(key), name });
    }
    return ids.get(key);
  };
  return { idOf, missing };
};

// Codes are matched first, so that a row without one cannot take a site that another row names by its code.
const matchAll = (sites, locations) => {
  const byCode = new Map(locations.filter(({ code }) => code).map((location) => [codeKeyOf(location), location]));
  const matches = sites.map(({ fields }) => byCode.get(codeKeyOf(fields)));
  const taken = new Set(matches);
  const byPlace = new Map();
  for (const location of locations.filter((candidate) => !taken.has(candidate))) {
    const key = placeKeyOf(location);
    if (!byPlace.has(key)) byPlace.set(key, []);
    byPlace.get(key).push(location);
  }
  return sites.map(({ fields }, index) => {
    if (matches[index]) return matches[index];
    const candidates = byPlace.get(placeKeyOf(fields)) ?? [];
    const place = candidates.findIndex(({ code }) => !code || !fields.code);
    return place < 0 ? undefined : candidates.splice(place, 1)[0];
  });
};

/** The operations that bring the workspace in line with the file: `regionItems`, then `items`, each with its row. */
export const planImport = (sites, { locations, regions, mayCreateRegions }) => {
  const { idOf, missing } = regionPlanner(regions, mayCreateRegions);
  const matches = matchAll(sites, locations);
  const items = sites.flatMap(({ row, fields, region }, index) => {
    const known = matches[index];
    const changes = Object.entries({ ...fields, regionId: idOf(region) }).filter(
      ([field, value]) => value !== undefined && value !== known?.[field],
    );
    const payload = { id: known?.id ?? randomUUID(), ...Object.fromEntries(changes) };
    return changes.length ? [{ row, op: known ? 'location.update' : 'location.create', payload }] : [];
  });
  const names = missing.map(({ name }) => name);
  return {
    regionItems: mayCreateRegions ? missing.map((payload) => ({ op: 'region.create', payload })) : [],
    items,
    unchanged: sites.length - items.length,
    newRegions: mayCreateRegions ? names : [],
    unknownRegions: mayCreateRegions ? [] : names,
  };
};
