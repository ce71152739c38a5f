import { on } from 'node:events';
import { tableOf } from './tables.js';

// Each writer's library is slow to load, so a worker loads only the one it is asked for.
const WRITERS = { xlsx: () => import('./workbook.js'), pdf: () => import('./document.js') };

export const loadWriter = async (format) => {
  await WRITERS[format]();
};

/** Writes a file whose visits, tasks and summary arrive at `port`, in that order. A writer reads them in that order too. */
export default async ({ format, zone, port }) => {
  const messages = on(port, 'message');
  const nextPart = async () => (await messages.next()).value[0];
  async function* tables() {
    for (const title of ['Visits', 'Tasks']) yield tableOf(title, await nextPart(), zone);
  }
  const { default: write } = await WRITERS[format]();
  return write(tables(), nextPart);
};
