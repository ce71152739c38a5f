import { authorNameOf, memoised, RecordSet } from '@field-service/rules';
import { Workspace } from '../../models/accounts.model.js';
import { RECORDS } from '../../models/records.model.js';
import { visibleTo } from '../reads/visibility.js';
import { withSiteNames } from '../scope/site-names.js';
import { COLUMNS, SITES, TASKS } from './columns.js';
import { cachedLookUp, pagesOf } from './pages.js';
import { searchFor } from './searches.js';

const namesFor = async (member) => {
  const records = new RecordSet();
  for (const kind of ['members', 'apiKeys', 'programmes', 'regions']) {
    const projection = { _id: 0, id: 1, userId: 1, name: 1, title: 1 };
    const found = await RECORDS[kind].collection.find(visibleTo(member, kind), { projection }).toArray();
    found.forEach((record) => records.set(kind, record.id, record));
  }
  return { regions: records.tables.regions, nameOf: memoised((userId) => authorNameOf(records, userId)) };
};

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
