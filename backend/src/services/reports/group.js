import { RECORDS } from '../../models/records.model.js';

export const COUNT = { $sum: 1 };

// There is one group per day or per user. Allowed a disk, some builds of MongoDB use it even for so few.
export const group = (kind, $match, $group) =>
  RECORDS[kind].collection.aggregate([{ $match }, { $group }], { allowDiskUse: false }).toArray();
