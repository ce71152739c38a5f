import { RECORDS } from '../../models/records.model.js';

export const COUNT = { $sum: 1 };

// There is one group per day or per user. Allowed a disk, some builds of MongoDB use it even for so few.
export const group = (kind, $match, $group) =>
  RECORDS[kind].collection.aggregate([{ $match }, { $group }], { allowDiskUse: false }).toArray();

/** A map from each value of a field to the items that have it. */
export const groupedBy = (items, field) => {
  const groups = new Map(items.map((item) => [item[field], []]));
  for (const item of items) groups.get(item[field]).push(item);
  return groups;
};
