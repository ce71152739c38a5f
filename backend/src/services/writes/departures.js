import { randomUUID } from 'node:crypto';
import { DAY_MS, DECLARATIONS, EVERYONE, isLimited, KINDS, SITE_ID_FIELDS } from '@field-service/rules';
import mongoose from 'mongoose';
import { inheritanceOf } from '../../database/stored-form.js';
import { Workspace } from '../../models/accounts.model.js';
import { Departure } from '../../models/records.model.js';

const IDS_PER_DEPARTURE = 100;
const KEPT_MS = 90 * DAY_MS;

/** The group by which limited members hear of departures, in place of EVERYONE. */
export const THE_LIMITED = 'the limited';

/** If the change may take the record from limited members: the site where it was, and if only some roles saw it. */
const limitedAddressOf = (kind, { before, after }) => {
  const field = SITE_ID_FIELDS[kind];
  const { siteIdFields = [], regionIdFields = [] } = DECLARATIONS[kind].underLimit;
  const isMoved = (field ? [field] : [...siteIdFields, ...regionIdFields]).some(
    (one) => String(before[one]) !== String(after[one]),
  );
  const [wasPrivate, isPrivate] = [before, after].map((one) => !inheritanceOf(kind, one).audience.includes(EVERYONE));
  if (!isMoved && (wasPrivate || !isPrivate)) return null;
  return { audience: [THE_LIMITED], siteId: field && before[field], wasPrivate };
};

const hasLimitedMembers = async (tx) => {
  tx.want('members');
  await tx.loadWanted();
  return tx.all('members').some(isLimited);
};

/** Departures that tell each group which of the transaction's changed records have left its view. */
export const departuresFor = async (tx, changes) => {
  const departures = [];
  const filling = new Map();
  const add = (address, kind, id) => {
    const key = Object.values(address).join();
    let departure = filling.get(key);
    if (!departure || departure.size === IDS_PER_DEPARTURE) {
      departure = { workspaceId: tx.workspace.id, id: randomUUID(), ...address, ids: {}, size: 0 };
      filling.set(key, departure);
      departures.push(departure);
    }
    (departure.ids[kind] ??= []).push(id);
    departure.size += 1;
  };
  const concernsLimited = await hasLimitedMembers(tx);
  for (const kind of KINDS) {
    changes[kind].forEach((change, id) => {
      const { before, after } = change;
      for (const group of before?.audience ?? []) {
        if (!after.audience.includes(group)) add({ audience: [group] }, kind, id);
      }
      const address = concernsLimited && before && limitedAddressOf(kind, change);
      if (address) add(address, kind, id);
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
