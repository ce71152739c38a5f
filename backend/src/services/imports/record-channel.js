import { once } from 'node:events';

// A workspace's sites take as long to fetch as a file takes to read, so they follow the file into its worker. They go as
// pages of JSON text, which are handed over without a copy and without pausing the main thread.

const send = async (cursor, port, signal) => {
  const pages = [];
  try {
    while (!signal.aborted && (await cursor.hasNext()))
      pages.push(new TextEncoder().encode(JSON.stringify(cursor.readBufferedDocuments())));
  } finally {
    // After a failure too, or the worker would wait for ever. Its result is then not used.
    const buffers = pages.map(({ buffer }) => buffer);
    port.postMessage(pages, buffers);
    await cursor.close();
  }
};

/** Resolves as `work(port)` does, and meanwhile sends the cursor's records to that port. Rejects if either fails. */
export const whileSending = async (cursor, work) => {
  const { port1, port2 } = new MessageChannel();
  const finished = new AbortController();
  try {
    const [result] = await Promise.all([work(port2), send(cursor, port1, finished.signal)]);
    return result;
  } finally {
    finished.abort();
    port1.close();
  }
};

/** The records that `whileSending` sends to this port. */
export const receiveRecords = async (port) => {
  const [pages] = await once(port, 'message');
  return pages.flatMap((page) => JSON.parse(new TextDecoder().decode(page)));
};
