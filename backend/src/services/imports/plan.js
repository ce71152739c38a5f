import { codeKeyOf, formatCount, LIMITS, Refusal } from '@field-service/rules';
import { idMaker } from './derived-ids.js';
import { matchRows } from './matching.js';
import { compareRow, hasToLearn, isNews } from './memory.js';
import { RegionNames } from './region-names.js';
import { nameKeyOf, rowKeyOf } from './rows.js';
import { Unreadable } from './unreadable.js';

// Every device, and every change to a site, reads all regions. A column with more values than this is not of regions.
const MOST_NEW_REGIONS = 2_000;

const isLive = ({ deleted }) => !deleted;

/**
 * What the file would do to the workspace. Each of its `steps` is a row with its site's `id` and an `outcome`: created,
 * updated, unchanged, deleted, held or rejected. `workspace` is `{workspaceId, locations, regions, mayCreateRegions}`,
 * with deleted records too, and `accepts(row)` says whether a held row is to be applied.
 */
export const planImport = ({ rows, rejected, list }, workspace, accepts) => {
  const { workspaceId, locations, mayCreateRegions, limit } = workspace;
  const { matches, candidates, unmatched } = matchRows(rows, locations, { workspaceId, list });
  const regions = new RegionNames(
    workspace,
    candidates.map(({ memory }) => memory),
  );
  const codeHolders = new Map(locations.filter(codeKeyOf).map((site) => [codeKeyOf(site), site]));
  for (const code of limit?.takenCodes ?? []) codeHolders.set(code, { name: 'another site' });
  const idFor = idMaker(workspaceId, locations);
  const unknownRegions = new Set();

  const withRegion = (said, { site, memory, isFromFirstRelease } = {}) => {
    if (said.region === undefined || (site && !isNews(memory, 'region', said.region))) return { said };
    const wasMovedOut = isFromFirstRelease && !site.regionId && regions.wasDeleted(said.region);
    if (!said.region || wasMovedOut) return { said, regionId: null };
    const region = regions.find(said.region, site);
    if (mayCreateRegions || !region.isNew) return { said, region, regionId: region.id };
    // The name is not remembered either, so that a later import fills the region in.
    unknownRegions.add(region.name);
    return { said: Object.fromEntries(Object.entries(said).filter(([key]) => key !== 'region')) };
  };

  const codeFault = ({ said, id }) => {
    const holder = codeHolders.get(codeKeyOf(said));
    const isTaken = holder && holder.id !== id;
    return (
      isTaken && {
        outcome: 'rejected',
        message: new Refusal('code_taken', { code: said.code, name: holder.name }).message,
      }
    );
  };

  const stepOf = (source) => {
    const { row, said } = source;
    const match = matches.get(source);
    if (!match) {
      const step = { row, id: idFor(rowKeyOf(said)), ...withRegion(said) };
      return { ...step, outcome: 'created', ...codeFault(step) };
    }
    const { site, memory } = match;
    if (site.deleted) return { row, id: site.id, site, outcome: 'deleted' };
    const step = { row, id: site.id, site, isAccepted: accepts(row), ...withRegion(said, match) };
    Object.assign(step, compareRow(site, memory, step));
    if (!step.changes.length) return { ...step, outcome: 'unchanged', hasToLearn: hasToLearn(memory, step.said, list) };
    if (step.isHeld && !step.isAccepted) return { ...step, outcome: 'held' };
    return { ...step, outcome: 'updated', ...(step.changes.some(({ key }) => key === 'code') && codeFault(step)) };
  };

  const withinRegions = (step) => {
    const { outcome, site, regionId = site?.regionId } = step;
    const regionIds = [regionId, site ? site.regionId : regionId];
    const isInside = regionIds.every((id) => limit.regionIds.includes(id)) && !limit.takenIds.has(step.id);
    if (isInside || !['created', 'updated', 'held'].includes(outcome)) return step;
    return { ...step, outcome: 'rejected', message: new Refusal('outside_regions').message };
  };

  const steps = limit ? rows.map(stepOf).map(withinRegions) : rows.map(stepOf);
  const created = steps.filter(({ outcome }) => outcome === 'created').length;
  if (created && created + locations.filter(isLive).length > LIMITS.locations) throw new Refusal('workspace_full');
  const applied = steps.filter(({ outcome }) => outcome === 'created' || outcome === 'updated');
  const newRegions = [...new Set(applied.map(({ region }) => region))].filter((region) => region?.isNew);
  if (newRegions.length > MOST_NEW_REGIONS) {
    throw new Unreadable(`A file can add at most ${formatCount(MOST_NEW_REGIONS)} regions. Check the Region column.`);
  }
  const rejectedNames = new Set(rejected.map(nameKeyOf));
  const isMissing = ({ site, last, isOfList }) => isOfList && isLive(site) && !rejectedNames.has(nameKeyOf(last));
  return {
    steps,
    regions,
    newRegions,
    unknownRegions: [...unknownRegions],
    missing: unmatched.filter(isMissing).map(({ site }) => site),
  };
};
