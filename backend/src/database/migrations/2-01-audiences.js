import { dropIndexes } from '../indexes.js';

/** Format 1 gave a record one `readerId`, and marked the notes and history of a removed task as deleted themselves. */
export const up = async ({ collection }) => {
  for (const name of ['notes', 'history']) {
    await dropIndexes(collection(name), 'workspaceId_1_readerId_1_seq_1');
    await collection(name).updateMany({ readerId: { $exists: true } }, { $unset: { readerId: 1, deleted: 1 } });
  }
  const toAudience = [{ $set: { audience: ['$readerId'] } }, { $unset: 'readerId' }];
  await collection('departures').updateMany({ readerId: { $exists: true } }, toAudience);
  await dropIndexes(collection('departures'), 'workspaceId_1_readerId_1_seq_1');
  await dropIndexes(collection('tasks'), 'workspaceId_1_assigneeId_1_seq_1');
  await dropIndexes(collection('visits'), 'workspaceId_1_userId_1_seq_1');
};
