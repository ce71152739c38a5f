import { defineModel, UNIQUE } from './define.model.js';

/** The latest position of each member who shares it. Positions are not in the change feed. */
export const Position = defineModel(
  'positions',
  { workspaceId: String, memberId: String, lat: Number, lng: Number, accuracyM: Number, at: String },
  [[{ workspaceId: 1, memberId: 1 }, UNIQUE]],
);
