import { randomUUID } from 'node:crypto';
import { DAY_MS, KINDS } from '@field-service/rules';
import mongoose from 'mongoose';
import { Workspace } from '../../models/accounts.model.js';
import { Departure } from '../../models/records.model.js';

const IDS_PER_DEPARTURE = 100;
const KEPT_MS = 90 * DAY_MS;

/** Departures that tell each group which of these changed records have left its view. */
export const departuresFor = (workspaceId, changes) => {
  const departures = [];
  const filling = new Map();
  const add = (group, kind, id) => {
    let departure = filling.get(group);
    if (!departure || departure.size === IDS_PER_DEPARTURE) {
      departure = { workspaceId, id: randomUUID(), audience: [group], ids: {}, size: 0 };
      filling.set(group, departure);
      departures.push(departure);
    }
    (departure.ids[kind] ??= []).push(id);
    departure.size += 1;
  };
  for (const kind of KINDS) {
    changes[kind].forEach(({ before, after }, id) => {
      for (const group of before?.audience ?? []) if (!after.audience.includes(group)) add(group, kind, id);
    });
  }
  return departures;
};

/** Deletes old departures. A device that has not yet heard of them starts afresh. */
export const dropOldDepartures = async (now = Date.now()) => {
  // An `_id` begins with the time at which it was made.
  const isOld = { $lt: mongoose.Types.ObjectId.createFromTime((now - KEPT_MS) / 1000) };
  const stages = [{ $match: { _id: isOld } }, { $group: { _id: '$workspaceId', seq: { $max: '$seq' } } }];
  for await (const { _id: workspaceId, seq } of Departure.collection.aggregate(stages)) {
    await Workspace.collection.updateOne({ id: workspaceId }, { $max: { oldestPosition: seq } });
    await Departure.collection.deleteMany({ workspaceId, seq: { $lte: seq } });
  }
};
