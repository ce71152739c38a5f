import { defineModel, UNIQUE } from './define.model.js';

/** A push that waits for the member's devices to collect it. `seq` is its place in the change feed. */
export const Notice = defineModel(
  'notices',
  { workspaceId: String, id: String, memberId: String, seq: Number, payload: Object, expiresAt: Date },
  [[{ workspaceId: 1, id: 1 }, UNIQUE], [{ workspaceId: 1, seq: 1 }], [{ expiresAt: 1 }, { expireAfterSeconds: 0 }]],
);

/** How far a scheduler has got, so that a restart carries on from there. */
export const Schedule = defineModel('schedules', { name: String, doneUntil: Number }, [[{ name: 1 }, UNIQUE]]);
