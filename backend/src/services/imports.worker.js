import { chooseColumns } from './import/columns.js';
import { planImport } from './import/plan.js';
import { readSites } from './import/sites.js';
import { readTable } from './import/table.js';
import { Unreadable } from './import/unreadable.js';

const SAMPLE_SITES = 5;

export default async ({ bytes, encoding, chosen, workspace }) => {
  try {
    const table = await readTable(Buffer.from(bytes), encoding);
    const { columns, warnings } = chooseColumns(table, chosen);
    const { sites, rejected } = readSites(table, columns);
    const sample = sites.slice(0, SAMPLE_SITES).map(({ row, fields, region }) => ({ row, ...fields, region }));
    const { headers, source } = table;
    return { headers, columns, ...source, warnings, sample, rejected, ...planImport(sites, workspace) };
  } catch (error) {
    // An error loses its class and fields on the way out of a worker.
    if (error instanceof Unreadable) return { fault: { message: error.message, extra: error.extra } };
    throw error;
  }
};
