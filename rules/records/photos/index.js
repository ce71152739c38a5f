import { AS_PARENT, Kind } from '../../engine/kind.js';
import { PHOTO_FIELDS } from './fields.js';
import { photoOperations } from './operations.js';

export { photosOf } from './copies.js';
export { mayDeletePhoto } from './operations.js';

export const photos = new Kind({
  name: 'photos',
  noun: 'photo',
  fields: PHOTO_FIELDS,
  visibility: AS_PARENT,
  ageing: AS_PARENT,
  keptDays: 7,
  lookups: ['fileId'],
  indexes: [['deleted', 'seq']],
  operations: photoOperations,
  reads: { list: true, one: true },
});
