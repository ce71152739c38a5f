import { randomUUID } from 'node:crypto';
import { KINDS } from '@field-service/rules';

const IDS_PER_DEPARTURE = 100;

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
