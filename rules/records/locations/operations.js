import { Refusal } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { bodyOf } from '../../schemas/fields.js';
import { acceptFieldValues } from '../site-fields/values.js';
import { isOpen } from '../tasks/status.js';
import { logSiteEdit, mergeSiteEdit, withoutCleared } from './edits.js';
import { codeKeyOf, locationSchema } from './fields.js';

/** The refusal that giving this code to the site with this id would meet, or null. */
export const codeClash = (records, id, code) => {
  const holder = code && records.where('locations', 'codeKey', codeKeyOf({ code })).find((other) => other.id !== id);
  return holder ? new Refusal('code_taken', { code, name: holder.name }) : null;
};

const requireFreeCode = (id, code, { records }) => {
  const refusal = codeClash(records, id, code);
  if (refusal) throw Object.assign(refusal, { fields: { code: refusal.message } });
};

const requireRoom = ({ records }) => {
  if (records.liveLocations >= LIMITS.locations) throw new Refusal('workspace_full');
};

// A site put in a region that has since been deleted goes where that region's other sites went.
const liveRegionId = (regionId, decision) =>
  regionId && (decision.findEver('regions', regionId).deleted ? null : regionId);

export const locationOperations = {
  'location.create': {
    needs: 'location.edit',
    schema: locationSchema,
    run: (site, decision) => {
      requireRoom(decision);
      requireFreeCode(site.id, site.code, decision);
      const regionId = liveRegionId(site.regionId, decision);
      const fields = withoutCleared(acceptFieldValues(site.fields, decision));
      const creation = { createdBy: decision.actor.userId, createdAt: decision.at };
      return decision.create('locations', { ...site, regionId, fields, ...creation });
    },
  },

  'location.update': {
    needs: 'location.edit',
    schema: locationSchema.partial(),
    run: ({ id, ...patch }, decision) => {
      const location = decision.find('locations', id);
      const regionId = liveRegionId(patch.regionId, decision);
      const fields = acceptFieldValues(patch.fields, decision);
      const merged = mergeSiteEdit(location, { ...patch, regionId, fields }, decision);
      requireFreeCode(id, merged.code, decision);
      const edited = decision.update('locations', location, merged);
      logSiteEdit(location, edited, decision);
      return edited;
    },
  },

  'location.delete': {
    needs: 'location.delete',
    schema: bodyOf({}),
    audit: ({ name }) => ({ name }),
    run: ({ id }, decision) => {
      const location = decision.findEver('locations', id);
      if (location.deleted) throw new Refusal('not_found', { what: 'site' });
      const count = decision.records.where('tasks', 'locationId', id).filter(isOpen).length;
      if (count) throw new Refusal('location_has_open_tasks', { name: location.name, count });
      decision.log({ locationId: id }, 'deleted');
      return decision.update('locations', location, { deleted: true });
    },
  },

  'location.restore': {
    needs: 'location.delete',
    schema: bodyOf({}),
    run: ({ id }, decision) => {
      const location = decision.findEver('locations', id);
      if (!location.deleted) throw new Refusal('location_not_deleted', { name: location.name });
      requireRoom(decision);
      requireFreeCode(id, location.code, decision);
      decision.log({ locationId: id }, 'restored');
      return decision.update('locations', location, { deleted: false });
    },
  },
};
