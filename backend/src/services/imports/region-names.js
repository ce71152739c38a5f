import { fold, nextRegionColour } from '@field-service/rules';
import { derivedId, idMaker } from './derived-ids.js';
import { oneLine } from './rows.js';

const keyOf = (name) => fold(oneLine(name));

/** Finds the regions that a file names, also by the names that they had when they were last imported. */
export class RegionNames {
  constructor({ workspaceId, regions }, memories) {
    const live = regions.filter(({ deleted }) => !deleted);
    this.workspaceId = workspaceId;
    this.idFor = idMaker(workspaceId, regions);
    this.byId = new Map(live.map((region) => [region.id, region]));
    this.byName = new Map(live.map((region) => [region.name, region]));
    this.deletedKeys = new Set(regions.filter(({ deleted }) => deleted).map(({ name }) => keyOf(name)));
    const former = new Map(
      memories.map(({ said, regionId }) => [said.region, regionId]).filter(([name, id]) => name && this.byId.has(id)),
    );
    this.byKey = new Map([
      ...Array.from(former, ([name, id]) => [keyOf(name), this.byId.get(id)]),
      ...live.map((region) => [keyOf(region.name), region]),
    ]);
  }

  nameOf(id) {
    return this.byId.get(id)?.name ?? null;
  }

  /** The region of that name, which `isNew` if the workspace has none. Of namesakes, it is the one that the site is in. */
  find(name, site) {
    const key = keyOf(name);
    const current = this.byId.get(site?.regionId);
    if (current && keyOf(current.name) === key) return current;
    if (!this.byKey.has(key)) {
      const renamed = this.byId.get(derivedId(this.workspaceId, `region ${key}`));
      const colour = nextRegionColour(this.byId.size);
      const region = renamed ?? { id: this.idFor(`region ${key}`), name, colour, isNew: true };
      this.byKey.set(key, region);
      this.byId.set(region.id, region);
    }
    return this.byName.get(name) ?? this.byKey.get(key);
  }

  wasDeleted(name) {
    return this.deletedKeys.has(keyOf(name));
  }
}
