import { Workspace } from '../../models/accounts.model.js';
import { namesFor } from '../reads/names.js';
import { withSiteNames } from '../scope/site-names.js';
import { COLUMNS, SITES, TASKS } from './columns.js';
import { cachedLookUp, pagesOf } from './pages.js';
import { searchFor } from './searches.js';

/** The tasks, visits, answers or defects that the member sees and the filter leaves, as `columns` and `pages` of rows. */
export const workTableFor = async (member, kind, filter) => {
  const { timeZone } = await Workspace.collection.findOne({ id: member.workspaceId });
  const [search, names] = await Promise.all([searchFor(member, kind, filter, timeZone), namesFor(member)]);
  const columns = COLUMNS[kind];
  const lookUps = [SITES, TASKS].map((named) => cachedLookUp(member, named));
  async function* pages() {
    for await (const page of pagesOf(kind, search)) {
      const [sites, tasks] = await Promise.all(lookUps.map((lookUp) => lookUp(page)));
      for (const { locationId, locationName: name } of await withSiteNames(member, kind, page)) {
        if (name) sites.set(locationId, { name });
      }
      const known = { ...names, sites, tasks };
      yield page.map((record) => columns.map(({ field, cellOf }) => cellOf(record[field], known)));
    }
  }
  return { columns, pages: pages() };
};
