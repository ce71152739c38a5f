import { defineModel, inWorkspace, UNIQUE } from './define.model.js';

/** The change numbers of the programme and of the sites up to which a programme's sites have been reviewed. */
export const ProgrammeProgress = defineModel(
  'programmeprogress',
  { workspaceId: String, id: String, programmeSeq: Number, siteSeq: Number },
  [[inWorkspace('id'), UNIQUE]],
);
