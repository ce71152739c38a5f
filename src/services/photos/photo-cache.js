import pLimit from 'p-limit';
import { fileNameOf } from './uploader';

/** How many files of each size are kept: about 20 MB of each. */
export const MOST_CACHED = { thumb: 1000, full: 50 };

// The server sends the photo itself for one that has no thumbnail.
const MOST_THUMB_BYTES = 100 * 1024;
// A browser makes six requests at a time, and sync and an upload need theirs.
const DOWNLOADS_AT_ONCE = 3;

/** Fetched photos, in a `folder` from which the least recently used go. `fetchFile(id, size)` resolves to bytes. */
export const createPhotoCache = (folder, fetchFile) => {
  const limit = pLimit(DOWNLOADS_AT_ONCE);
  const downloads = new Map();
  const listing = folder.names().then(
    (names) => new Set(names),
    () => new Set(),
  );
  let isClosed = false;

  const namesFor = (fileId, size) => [...new Set([size, 'full'])].map((usable) => fileNameOf(fileId, usable));

  const markUsed = async (name) => {
    const held = await listing;
    held.delete(name);
    return held.add(name);
  };

  const put = async (fileId, wantedSize, bytes) => {
    if (isClosed) return;
    const size = bytes.length > MOST_THUMB_BYTES ? 'full' : wantedSize;
    await folder.write(fileNameOf(fileId, size), bytes);
    const held = await markUsed(fileNameOf(fileId, size));
    const oldest = [...held].filter((name) => name.endsWith(size)).slice(0, -MOST_CACHED[size]);
    oldest.forEach((name) => held.delete(name));
    await folder.remove(oldest);
  };

  const download = ({ id, fileId }, size) => {
    const name = fileNameOf(fileId, size);
    if (!downloads.has(name)) {
      const downloading = limit(async () => isClosed || put(fileId, size, await fetchFile(id, size)));
      downloads.set(
        name,
        downloading.finally(() => downloads.delete(name)),
      );
    }
    return downloads.get(name);
  };

  const lendHeld = async ({ fileId }, size) => {
    for (const name of namesFor(fileId, size)) {
      const lent = await folder.lend(name);
      if (lent) return markUsed(name).then(() => lent);
    }
    return null;
  };

  return {
    put,
    /** As a folder's `lend`, after fetching the file if need be. */
    async lend(photo, size) {
      const held = await lendHeld(photo, size);
      return held || !photo.uploadedAt ? held : download(photo, size).then(() => lendHeld(photo, size));
    },
    async fetchAhead(photos) {
      const held = await listing;
      for (const photo of photos) {
        if (!namesFor(photo.fileId, 'thumb').some((name) => held.has(name))) await download(photo, 'thumb');
      }
    },
    async keepOnly(fileIds) {
      const held = await listing;
      const kept = new Set([...fileIds].flatMap((fileId) => namesFor(fileId, 'thumb')));
      const others = [...held].filter((name) => !kept.has(name));
      others.forEach((name) => held.delete(name));
      await folder.remove(others);
    },
    close() {
      isClosed = true;
    },
  };
};
