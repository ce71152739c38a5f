import { liveSiteFields } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { visibleTo } from '../reads/visibility.js';
import { EXPORT_HEADERS, headerOfSiteField } from './headers.js';

// Other requests get their turn between pages.
const PAGE_SITES = 500;

const columnsFor = async (member) => {
  const all = (kind) => RECORDS[kind].collection.find(visibleTo(member, kind)).toArray();
  const regionNames = new Map((await all('regions')).map(({ id, name }) => [id, name]));
  const { id: idHeader, ...usual } = EXPORT_HEADERS;
  const valueOf = (field) => (site) => (field === 'region' ? regionNames.get(site.regionId) : site[field]);
  return [
    ...Object.entries(usual).map(([field, header]) => ({ header, valueOf: valueOf(field) })),
    ...liveSiteFields(await all('siteFields')).map((field) => ({
      header: headerOfSiteField(field),
      isDate: field.kind === 'date',
      valueOf: (site) => site.fields[field.id],
    })),
    { header: idHeader, valueOf: valueOf('id') },
  ];
};

/**
 * The site list as `columns` (`{header, isDate?}`) and `pages` of rows, in which a blank is null. It holds the sites
 * that the member sees: all of them, those of `regionId`, or those in `ids`.
 */
export const siteTableFor = async (member, { regionId, ids }) => {
  const columns = await columnsFor(member);
  const wanted = { deleted: false, ...(regionId && { regionId }), ...(ids && { id: { $in: ids } }) };
  const options = {
    projection: { _id: 0, json: 0, imported: 0, fieldEdits: 0 },
    sort: { name: 1, id: 1 },
    allowDiskUse: true,
    batchSize: PAGE_SITES,
  };
  const rowOf = (site) => columns.map(({ valueOf }) => (valueOf(site) === '' ? null : (valueOf(site) ?? null)));
  async function* pages() {
    const cursor = RECORDS.locations.collection.find({ $and: [visibleTo(member, 'locations'), wanted] }, options);
    try {
      while (await cursor.hasNext()) yield cursor.readBufferedDocuments().map(rowOf);
    } finally {
      await cursor.close();
    }
  }
  return { columns, pages: pages() };
};
