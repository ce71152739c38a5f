import { declareRefusals, HOUR_MS, Refusal } from '@field-service/rules';
import { UploadPart } from '../../models/imports.model.js';

const PART_BYTES = 1024 * 1024;

declareRefusals({ upload_expired: [404, 'The server no longer has that file. Send it again.'] });

/** Keeps a file for an hour, in place of the member's last one, so that any process can read it again. */
export const keepUpload = async ({ workspaceId, userId }, uploadId, bytes) => {
  await UploadPart.collection.deleteMany({ workspaceId, userId });
  const upload = { workspaceId, userId, uploadId, size: bytes.length, expiresAt: new Date(Date.now() + HOUR_MS) };
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    await UploadPart.collection.insertOne({ ...upload, start, bytes: bytes.subarray(start, start + PART_BYTES) });
  }
};

export const readUpload = async ({ workspaceId, userId }, uploadId) => {
  const parts = await UploadPart.collection.find({ workspaceId, userId, uploadId }, { sort: { start: 1 } }).toArray();
  const bytes = Buffer.concat(parts.map((part) => part.bytes.value()));
  if (bytes.length !== parts[0]?.size) throw new Refusal('upload_expired');
  return bytes;
};
