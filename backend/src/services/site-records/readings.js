import { RECORDS } from '../../models/records.model.js';
import { visibleTo } from '../reads/visibility.js';

export const EARLIER_READINGS_SHOWN = 5;

/** Each check's last few readings at a site before an instant, newest first. `narrowing` is a further query. */
export const readingsBefore = async (member, locationId, instant, narrowing = {}) => {
  const conditions = { locationId, kind: 'number', answeredAt: { $lt: instant }, deleted: false, parentGone: false };
  const fields = ['templateId', 'checkId', 'taskId', 'kind', 'value', 'unit', 'failed', 'answeredAt'];
  const output = Object.fromEntries(fields.map((field) => [field, `$${field}`]));
  const latest = { $topN: { n: EARLIER_READINGS_SHOWN, sortBy: { answeredAt: -1 }, output } };
  const stages = [
    { $match: { $and: [visibleTo(member, 'answers'), conditions, narrowing] } },
    { $group: { _id: ['$templateId', '$checkId'], latest } },
  ];
  return (await RECORDS.answers.collection.aggregate(stages).toArray()).flatMap((group) => group.latest);
};
