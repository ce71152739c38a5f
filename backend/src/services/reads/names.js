import { authorNameOf, memoised, RecordSet } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { only } from './projection.js';
import { visibleTo } from './visibility.js';

/** For a file that the member exports: the `regions` by id, and `nameOf(id)` for a person, an API key or a programme. */
export const namesFor = async (member) => {
  const records = new RecordSet();
  for (const kind of ['members', 'apiKeys', 'programmes', 'regions']) {
    const projection = only('id', 'userId', 'name', 'title');
    const found = await RECORDS[kind].collection.find(visibleTo(member, kind), { projection }).toArray();
    found.forEach((record) => records.set(kind, record.id, record));
  }
  return { regions: records.tables.regions, nameOf: memoised((userId) => authorNameOf(records, userId)) };
};
