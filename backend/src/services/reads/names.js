import { authorNameOf, memoised, RecordSet } from '@field-service/rules';
import { readFields } from './look-ups.js';

/** For a report or an export: the `regions` by id, and `nameOf(id)` for a person, an API key or a programme. */
export const namesFor = async (member) => {
  const records = new RecordSet();
  const read = async (kind) => {
    const found = await readFields(member, kind, {}, ['id', 'userId', 'name', 'title']);
    found.forEach((record) => records.set(kind, record.id, record));
  };
  await Promise.all(['members', 'apiKeys', 'programmes', 'regions'].map(read));
  return { regions: records.tables.regions, nameOf: memoised((userId) => authorNameOf(records, userId)) };
};
