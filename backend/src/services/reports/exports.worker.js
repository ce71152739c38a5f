import { tablesOf } from './tables.js';

// Each writer's library is slow to load, so a worker loads only the one it is asked for.
const WRITERS = { xlsx: () => import('./workbook.js'), pdf: () => import('./document.js') };

export const loadWriter = async (format) => {
  await WRITERS[format]();
};

export default async ({ format, visits, tasks, summary }) => {
  const { default: write } = await WRITERS[format]();
  return write(summary, tablesOf({ visits, tasks }, summary.zone));
};
