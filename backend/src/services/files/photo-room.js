import { DAY_MS, declareRefusals, Refusal } from '@field-service/rules';
import mongoose from 'mongoose';
import { PhotoUsage } from '../../models/photo-files.model.js';
import { RECORDS } from '../../models/records.model.js';
import { eraseFile, findFiles, closeUpload } from './photo-store.js';

const GB = 2 ** 30;

declareRefusals({
  photo_quota: [
    413,
    ({ gigabytes }) =>
      `This workspace’s photos have reached their limit of ${gigabytes} GB. Its operator can raise it.`,
  ],
  photo_disk_full: [507, 'The server’s disk is nearly full, so it takes no more photos. Tell its operator.'],
});

const eraseDeletedIn = async ({ workspaceId, erasedUpTo = 0 }, signal) => {
  const query = { workspaceId, deleted: true, seq: { $gt: erasedUpTo } };
  for await (const photo of RECORDS.photos.collection.find(query, { sort: { seq: 1 } })) {
    if (signal?.aborted) return;
    // A defect's copy of a photo does not own the file.
    if (photo.fileId === photo.id) for (const file of await findFiles([photo])) await eraseFile(file);
    await PhotoUsage.collection.updateOne({ workspaceId }, { $max: { erasedUpTo: photo.seq } });
  }
};

// No request lasts a day, so the process that was taking such an upload was killed.
const closeAbandonedIn = async ({ workspaceId, uploadIds = [] }) => {
  for (const id of uploadIds) if (Date.now() - id.getTimestamp() > DAY_MS) await closeUpload(workspaceId, id);
};

/** Erases the files of photos that have been deleted, and the parts of abandoned uploads, which gives their room back. */
export const eraseDeletedPhotos = async (signal) => {
  for await (const usage of PhotoUsage.collection.find()) {
    await closeAbandonedIn(usage);
    await eraseDeletedIn(usage, signal);
  }
};

/** Refuses more bytes where they would pass the workspace's quota, or reach into the disk's last gigabyte. */
export const requireRoom = async (workspaceId, bytes, quotaBytes) => {
  const [usage, disk] = await Promise.all([
    PhotoUsage.collection.findOne({ workspaceId }),
    mongoose.connection.db.stats(),
  ]);
  if ((usage?.bytes ?? 0) + bytes > quotaBytes) {
    throw new Refusal('photo_quota', { gigabytes: Number((quotaBytes / GB).toPrecision(3)) });
  }
  if (disk.fsTotalSize > 0 && disk.fsTotalSize - disk.fsUsedSize - bytes < GB) throw new Refusal('photo_disk_full');
};
