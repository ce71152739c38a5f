import { createHash } from 'node:crypto';
import { declareRefusals, LIMITS, Refusal } from '@field-service/rules';
import { fileTypeFromBuffer } from 'file-type';
import { RECORDS } from '../../models/records.model.js';
import { findVisible } from '../reads/lists.js';
import { commit } from '../writes/commit.js';
import { requireRoom } from './photo-room.js';
import { findFile, readFile, writeFile } from './photo-store.js';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const BYTES_THAT_TELL_THE_TYPE = 4100;

declareRefusals({
  not_an_image: [400, 'That file is not a JPEG, PNG or WebP image.'],
  photo_differs: [409, 'This photo already has another file.'],
  photo_deleted: [410, 'That photo has been deleted.'],
});

const tooLarge = () => new Refusal('body_too_large', { bytes: LIMITS.photoBytes });

// A photo may have left its author's scope by now, with its task, and the file is still wanted.
const findOwnPhoto = async (member, id) => {
  const { workspaceId, userId } = member;
  const photo = await RECORDS.photos.collection.findOne({ workspaceId, id, fileId: id, authorId: userId });
  if (photo?.deleted) throw new Refusal('photo_deleted');
  if (photo) return photo;
  await findVisible(member, 'photos', id);
  throw new Refusal('forbidden');
};

async function* measured(chunks, hash) {
  let length = 0;
  for await (const chunk of chunks) {
    length += chunk.length;
    if (length > LIMITS.photoBytes) throw tooLarge();
    hash.update(chunk);
    yield chunk;
  }
}

/** Reads enough of `chunks` to tell the image's `type`. Its `bytes` start from the beginning again. */
const openImage = async (chunks) => {
  let head = Buffer.alloc(0);
  while (head.length < BYTES_THAT_TELL_THE_TYPE) {
    const { value, done } = await chunks.next();
    if (done) break;
    head = Buffer.concat([head, value]);
  }
  const type = (await fileTypeFromBuffer(head).catch(() => null))?.mime;
  if (!IMAGE_TYPES.includes(type)) throw new Refusal('not_an_image');
  async function* bytes() {
    yield head;
    yield* chunks;
  }
  return { type, bytes: bytes() };
};

const digestOf = async (chunks) => {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
};

const requireSame = async (file, digest) => {
  if ((await digestOf(readFile(file))) !== digest) throw new Refusal('photo_differs');
};

const noteArrival = ({ workspaceId, userId }, { id }) =>
  commit(workspaceId, (tx) =>
    tx.runRules(() => tx.perform({ ...tx.actor(userId), isFileStore: true }, { op: 'photo.arrive', payload: { id } })),
  );

/** Stores a photo's file or its thumbnail as its `chunks` arrive. The same bytes again change nothing. */
export const receivePhoto = async (member, id, { size, chunks, declaredBytes, quotaBytes }) => {
  const photo = await findOwnPhoto(member, id);
  if (declaredBytes > LIMITS.photoBytes) throw tooLarge();
  const hash = createHash('sha256');
  const { type, bytes } = await openImage(measured(chunks, hash));

  const stored = await findFile(photo, size);
  if (stored) {
    await requireSame(stored, await digestOf(bytes));
  } else {
    await requireRoom(member.workspaceId, declaredBytes || LIMITS.photoBytes, quotaBytes);
    const cameFirst = await writeFile(photo, size, type, bytes);
    if (!cameFirst) await requireSame(await findFile(photo, size), hash.digest('hex'));
  }
  if (size === 'full' && !photo.uploadedAt) await noteArrival(member, photo);
};
