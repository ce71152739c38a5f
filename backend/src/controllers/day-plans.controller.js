import { LIMITS, proposalSchema, Refusal, validate } from '@field-service/rules';
import { proposeDay } from '../services/planning/proposals.js';

const distinct = (ids) => ids && [...new Set(ids)];

export const propose = async (req, res, signal) => {
  if (req.body?.userIds?.length > LIMITS.plannedPeople) throw new Refusal('too_many_people');
  if (req.body?.taskIds?.length > LIMITS.plannedTasks) throw new Refusal('too_many_tasks');
  const { day, userIds, taskIds } = validate(proposalSchema, req.body);
  res.json(await proposeDay(req.member, { day, userIds: distinct(userIds), taskIds: distinct(taskIds) }, signal));
};
