import { once } from 'node:events';

// A workspace's sites take as long to fetch as a file takes to read, so they follow the file into its worker. They go as
// pages of JSON text, which are handed over without a copy and without pausing the main thread.

export const sendRecords = async (cursor, port, signal) => {
  const pages = [];
  try {
    while (await cursor.hasNext()) {
      signal.throwIfAborted();
      pages.push(new TextEncoder().encode(JSON.stringify(cursor.readBufferedDocuments())));
    }
  } finally {
    await cursor.close();
  }
  const buffers = pages.map(({ buffer }) => buffer);
  port.postMessage(pages, buffers);
};

/** The records that `sendRecords` sends to this port. */
export const receiveRecords = async (port) => {
  const [pages] = await once(port, 'message');
  return pages.flatMap((page) => JSON.parse(new TextDecoder().decode(page)));
};
