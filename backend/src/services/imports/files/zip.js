import { LIMITS } from '@field-service/rules';
import yauzl from 'yauzl';
import { Unreadable } from '../unreadable.js';

/** A zip's `names`, and each part as a `stream` or as `bytes`. yauzl fails a part that outgrows its stated size. */
export const openZip = async (file) => {
  const zip = await yauzl.fromBufferPromise(file);
  const entries = new Map();
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (!entry.fileName.startsWith('__MACOSX/')) entries.set(entry.fileName, entry);
  }
  if (size > LIMITS.importUnzippedBytes) {
    const megabytes = LIMITS.importUnzippedBytes / 1024 / 1024;
    throw new Unreadable(`This file unzips to more than ${megabytes} MB. Save the sites as CSV.`);
  }

  const stream = (name) => zip.openReadStreamPromise(entries.get(name));
  const bytes = async (name) => {
    const whole = Buffer.alloc(entries.get(name).uncompressedSize);
    let filled = 0;
    for await (const chunk of await stream(name)) filled += chunk.copy(whole, filled);
    return whole;
  };
  return { names: [...entries.keys()], stream, bytes };
};
