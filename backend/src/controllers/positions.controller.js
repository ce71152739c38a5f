import {
  bodyOf,
  can,
  latitudeField,
  LIMITS,
  longitudeField,
  MINUTE_MS,
  nowInstant,
  numberBetween,
  Refusal,
  toInstant,
  validate,
} from '@field-service/rules';
import { Session } from '../models/accounts.model.js';
import { Position } from '../models/positions.model.js';
import { RECORDS } from '../models/records.model.js';
import { pageOf, readListQuery } from '../services/reads/paging.js';

const SHARING = { sharingLocation: true, removedAt: null };

const positionSchema = bodyOf({
  lat: latitudeField,
  lng: longitudeField,
  accuracyM: numberBetween('Accuracy', 0, 20_000_000, ' m'),
});

export const reportPosition = async (req, res) => {
  const fix = validate(positionSchema, req.body);
  const { workspaceId, id, sharingLocation } = req.member;
  if (!sharingLocation) throw new Refusal('sharing_off');
  const key = { workspaceId, memberId: id };
  await Position.collection.updateOne(key, { $set: { ...fix, at: nowInstant() } }, { upsert: true });
  // Sharing or the session may have ended meanwhile, and this write must not outlive that erasure.
  const standing = await Promise.all([
    RECORDS.members.collection.findOne({ workspaceId, id, ...SHARING }),
    Session.collection.findOne({ id: req.session.id }),
  ]);
  if (!standing.every(Boolean)) {
    await Position.collection.deleteOne(key);
    throw new Refusal('sharing_off');
  }
  res.status(204).end();
};

export const listPositions = async (req, res) => {
  const { limit, after } = readListQuery(req.query);
  const { workspaceId } = req.member;
  const sharing = await RECORDS.members.collection.find({ workspaceId, ...SHARING }).toArray();
  const sharers = sharing.filter((other) => can(req.member, 'position.see', other)).map(({ id }) => id);
  const filter = {
    workspaceId,
    memberId: { $in: sharers, $gt: after },
    at: { $gte: toInstant(Date.now() - LIMITS.positionAgeMin * MINUTE_MS) },
  };
  const options = { projection: { _id: 0, workspaceId: 0 }, sort: { memberId: 1 }, limit: limit + 1 };
  const found = await Position.collection.find(filter, options).toArray();
  res.json({ ...pageOf(found, limit, ({ memberId }) => memberId), now: nowInstant() });
};
