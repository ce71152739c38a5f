import { dropIndexes } from '../indexes.js';

const FORMER_INDEX = 'workspaceId_1_completedAt_1_dueAt_1_createdAt_1_deleted_1_assigneeId_1_locationId_1_startedAt_1';

/** The reports' index of tasks now holds who completed each too. */
export const up = ({ collection }) => dropIndexes(collection('tasks'), FORMER_INDEX);
