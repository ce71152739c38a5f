import { chooseColumns } from './columns.js';
import { planImport } from './plan.js';
import { readSites } from './sites.js';
import { readTable } from './table.js';
import { Unreadable } from './unreadable.js';

// Long lists enter and leave as JSON text, which the main thread can copy without pausing.

const SAMPLE_SITES = 5;
// Sites are saved this many to a transaction, so that other changes get their turn.
const BATCH_ITEMS = 500;

/** Reads a file into `{sites, siteCount, report}`, or `{fault}`. */
export const read = async ({ bytes, encoding, sheet, chosen }) => {
  try {
    const table = await readTable(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), { encoding, sheet });
    const { layout, longitudeFirst, warnings } = chooseColumns(table, chosen);
    const { sites, ...found } = readSites(table, { columns: layout.columns, longitudeFirst });
    const sample = sites.slice(0, SAMPLE_SITES).map(({ row, fields, region }) => ({ row, ...fields, region }));
    const report = { ...layout, sample, rejected: found.rejected, warnings: [...warnings, ...found.warnings] };
    return { sites: JSON.stringify(sites), siteCount: sites.length, report };
  } catch (error) {
    // An error loses its class and fields on the way out of a worker.
    if (error instanceof Unreadable) return { fault: { message: error.message, extra: error.extra } };
    throw error;
  }
};

/** Plans the import of `sites` over pages of the workspace's records, and cuts its operations into `batches`. */
export const plan = ({ sites, locationPages, regionPages, ...workspace }) => {
  const [locations, regions] = [locationPages, regionPages].map((pages) => pages.flatMap((page) => JSON.parse(page)));
  const { items, ...summary } = planImport(JSON.parse(sites), { ...workspace, locations, regions });
  const batches = [];
  while (items.length) batches.push(JSON.stringify(items.splice(0, BATCH_ITEMS)));
  return { batches, ...summary };
};
