import { codeKeyOf, fold, nextRegionColour } from '@field-service/rules';
import { v5 as uuidOf } from 'uuid';
import { placeKeyOf, rowKeyOf } from './sites.js';

const isLive = ({ deleted }) => !deleted;

/**
 * Makes ids from what identifies a record. Two imports that overlap, in any processes, give one new site the same id,
 * so the write path lets only one of them create it. An id that a deleted or renamed record holds is passed over.
 */
const idMaker = (workspaceId, records) => {
  const taken = new Set(records.map(({ id }) => id));
  const idFor = (key, attempt = 0) => {
    const id = uuidOf(Buffer.from(`${workspaceId} ${attempt} ${key}`), uuidOf.URL);
    return taken.has(id) ? idFor(key, attempt + 1) : id;
  };
  return idFor;
};

const regionPlanner = ({ workspaceId, regions, mayCreateRegions }) => {
  const idFor = idMaker(workspaceId, regions);
  const ids = new Map(regions.filter(isLive).map(({ id, name }) => [fold(name), id]));
  const missing = [];
  const idOf = (name) => {
    if (!name) return name === '' ? null : undefined;
    const key = fold(name);
    if (!ids.has(key)) {
      const colour = nextRegionColour(ids.size);
      ids.set(key, mayCreateRegions ? idFor(`region ${key}`) : undefined);
      missing.push({ id: ids.get(key), name, colour });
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

/**
 * The operations that bring the workspace in line with the file, as `items`: new regions, then sites, each with its
 * row. `workspace` is `{workspaceId, locations, regions, mayCreateRegions}`, with deleted records too.
 */
export const planImport = (sites, workspace) => {
  const { workspaceId, locations, mayCreateRegions } = workspace;
  const { idOf, missing } = regionPlanner(workspace);
  const idFor = idMaker(workspaceId, locations);
  const live = locations.filter(isLive);
  const matches = matchAll(sites, live);
  const siteItems = sites.flatMap(({ row, fields, region }, index) => {
    const known = matches[index];
    const changes = Object.entries({ ...fields, regionId: idOf(region) }).filter(
      ([field, value]) => value !== undefined && value !== known?.[field],
    );
    const payload = { id: known?.id ?? idFor(rowKeyOf(fields)), ...Object.fromEntries(changes) };
    return changes.length ? [{ row, op: known ? 'location.update' : 'location.create', payload }] : [];
  });
  const created = matches.filter((known) => !known).length;
  const names = missing.map(({ name }) => name);
  return {
    items: [...(mayCreateRegions ? missing.map((payload) => ({ op: 'region.create', payload })) : []), ...siteItems],
    sitesAfter: live.length + created,
    created,
    updated: siteItems.length - created,
    newRegions: mayCreateRegions ? names : [],
    unknownRegions: mayCreateRegions ? [] : names,
  };
};
