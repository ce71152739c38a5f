import { buffer } from 'node:stream/consumers';
import { dayStart, declareRefusals, formatCount, Refusal } from '@field-service/rules';
import { Workspace } from '../../models/accounts.model.js';
import { RECORDS } from '../../models/records.model.js';
import { fileNameOf, findFiles, readFile } from '../files/photo-store.js';
import { visibleTo } from '../reads/visibility.js';
import { readingsBefore } from './readings.js';

const MB = 2 ** 20;
const MOST = { tasks: 1000, photos: 1000, others: 20_000 };
// Past the first, photos are printed from their thumbnails, so that the file can still be sent by e-mail.
const [FULL_SIZE_BYTES, MOST_BYTES] = [20 * MB, 60 * MB];

declareRefusals({
  record_too_large: [413, ({ most }) => `A site’s record holds at most ${most}. Choose fewer days.`],
});

const find = async (member, kind, query) => {
  const most = MOST[kind] ?? MOST.others;
  const options = { projection: { _id: 0, json: 0, fieldEdits: 0 }, limit: most + 1 };
  const found = await RECORDS[kind].collection.find({ $and: [visibleTo(member, kind), query] }, options).toArray();
  if (found.length > most) throw new Refusal('record_too_large', { most: `${formatCount(most)} ${kind}` });
  return found;
};

// The empty text lets the indexes that hold only records with this field answer.
const under = (field, parents) => ({ [field]: { $in: parents.map(({ id }) => id), $gt: '' }, deleted: { $ne: true } });

/** The photos' bytes and types, by `fileId`. */
const imagesOf = async (photos, signal) => {
  const stored = new Map((await findFiles(photos)).map((file) => [file.filename, file]));
  const filesOf = (size) => {
    const fileOf = (photo) => stored.get(fileNameOf(photo, size)) ?? stored.get(fileNameOf(photo, 'full'));
    return new Map(photos.filter(fileOf).map((photo) => [photo.fileId, fileOf(photo)]));
  };
  const bytesOf = (files) => [...files.values()].reduce((sum, { length }) => sum + length, 0);
  const files = filesOf(bytesOf(filesOf('full')) <= FULL_SIZE_BYTES ? 'full' : 'thumb');
  if (bytesOf(files) > MOST_BYTES) throw new Refusal('record_too_large', { most: `${MOST_BYTES / MB} MB of photos` });

  const images = new Map();
  for (const [fileId, file] of files) {
    signal.throwIfAborted();
    images.set(fileId, { type: file.metadata.type, bytes: await buffer(readFile(file)) });
  }
  return images;
};

/** All that a site's record shows for the days `from` to `to`. A deleted site keeps its record. */
export const contentsOf = async (member, locationId, { from, to }, signal) => {
  const [site] = await find(member, 'locations', { id: locationId });
  if (!site) throw new Refusal('not_found', { what: 'site' });
  const { name, timeZone: zone, distanceUnit } = await Workspace.collection.findOne({ id: member.workspaceId });
  const [start, end] = [dayStart(from, zone), dayStart(to, zone, 1)];
  const inRange = { $gte: start, $lt: end };
  const here = { locationId, deleted: { $ne: true } };

  const openInRange = [{ dueAt: inRange }, { dueAt: null, createdAt: inRange }, { startedAt: inRange }];
  const [tasks, visits, defects, members, apiKeys] = await Promise.all([
    find(member, 'tasks', { ...here, $or: [{ completedAt: inRange }, { completedAt: null, $or: openInRange }] }),
    find(member, 'visits', { locationId, at: inRange }),
    find(member, 'defects', { ...here, createdAt: { $lt: end }, closedAt: { $not: { $lt: start } } }),
    find(member, 'members', {}),
    find(member, 'apiKeys', {}),
  ]);
  const photoParents = [under('taskId', tasks), under('visitId', visits), under('defectId', defects)];
  const [answers, notes, checklists, photos, earlierReadings] = await Promise.all([
    find(member, 'answers', under('taskId', tasks)),
    find(member, 'notes', under('taskId', tasks)),
    find(member, 'checklists', { id: { $in: tasks.map(({ checklistId }) => checklistId) } }),
    find(member, 'photos', { $or: photoParents.map((query) => ({ workspaceId: member.workspaceId, ...query })) }),
    readingsBefore(member, locationId, start, { taskId: { $nin: tasks.map(({ id }) => id) } }),
  ]);
  const authors = { members, apiKeys };
  const records = { tasks, visits, defects, answers, notes, checklists, photos, earlierReadings };
  return {
    workspace: name,
    zone,
    distanceUnit,
    from,
    to,
    site,
    authors,
    ...records,
    images: await imagesOf(photos, signal),
  };
};
