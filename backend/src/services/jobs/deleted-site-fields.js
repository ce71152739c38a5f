import { LIMITS } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { commit } from '../writes/commit.js';

/** Takes the field's value off some of the sites that have one. False once none is left. */
const clearSome = ({ workspaceId, id }) =>
  commit(workspaceId, async (tx) => {
    const options = { session: tx.session, projection: { id: 1 }, limit: LIMITS.batchItems };
    const filled = { workspaceId, [`fields.${id}`]: { $exists: true } };
    const found = await RECORDS.locations.collection.find(filled, options).toArray();
    const cleared = (site) => {
      const fields = { ...site.fields };
      delete fields[id];
      return { kind: 'locations', record: { ...site, fields } };
    };
    await tx.runRules(() => {
      const [field, sites] = [tx.get('siteFields', id), found.map((site) => tx.get('locations', site.id))];
      // The first run only asks for the records.
      if (!field) return;
      tx.apply(sites.length ? sites.map(cleared) : [{ kind: 'siteFields', record: { ...field, used: false } }]);
    });
    return found.length > 0;
  });

/** Erases the values of deleted site fields. A workspace can have too many for the deletion to do that itself. */
export const clearDeletedSiteFields = async (signal) => {
  for (const field of await RECORDS.siteFields.collection.find({ deleted: true, used: true }).toArray()) {
    while (!signal.aborted && (await clearSome(field)));
  }
};
