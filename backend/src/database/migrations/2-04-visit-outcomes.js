import { dropIndexes } from '../indexes.js';

/** The reports' index of visits now holds the outcome too. */
export const up = ({ collection }) => dropIndexes(collection('visits'), 'workspaceId_1_at_1_userId_1_locationId_1');
