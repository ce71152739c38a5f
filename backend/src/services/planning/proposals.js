import {
  dayOf,
  dayStart,
  DEFAULT_SPEED_KMH,
  invalidField,
  MINUTE_MS,
  nowInstant,
  problemOf,
  proposedDayOf,
} from '@field-service/rules';
import { Piscina } from 'piscina';
import { Workspace } from '../../models/accounts.model.js';
import { RECORDS } from '../../models/records.model.js';
import { recordView } from '../reads/views.js';
import { visibleTo } from '../reads/visibility.js';
import { findCandidates, findLastSites } from './candidates.js';

const workers = new Piscina({
  filename: new URL('planning.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: MINUTE_MS / 2,
});

const findPeople = async (member, userIds) => {
  const query = { ...visibleTo(member, 'members'), userId: { $in: userIds }, removedAt: null };
  const people = await RECORDS.members.collection.find(query, { sort: { userId: 1 } }).toArray();
  if (people.length < userIds.length)
    throw invalidField('userIds', 'One of those people is not a member of this workspace.');
  // Travel times would give away a base that the member may not see.
  return people.map((person) => recordView(member, 'members', person));
};

/** A proposed day for these people. It changes nothing, and stops when `signal` aborts. */
export const proposeDay = async (member, { day, userIds, taskIds }, signal) => {
  const now = nowInstant();
  const { timeZone: zone, speedKmh = DEFAULT_SPEED_KMH } = await Workspace.collection.findOne({
    id: member.workspaceId,
  });
  const onThatDay = { ...visibleTo(member, 'absences'), from: { $lte: day }, to: { $gte: day } };
  const today = dayOf(now, zone);
  const [members, absences, tasks, lastSites] = await Promise.all([
    findPeople(member, userIds),
    RECORDS.absences.collection.find(onThatDay).toArray(),
    findCandidates(member, { day, userIds, taskIds }, today),
    day === today ? findLastSites(member, userIds, dayStart(today, zone)) : undefined,
  ]);
  const { problem, left } = problemOf({ day, members, absences, tasks, zone, speedKmh, now, lastSites });
  const plan = await workers.run(problem, { signal });

  const openIds = new Set(tasks.map(({ id }) => id));
  const notOpen = (taskIds ?? []).filter((id) => !openIds.has(id)).map((taskId) => ({ taskId, reason: 'not_open' }));
  return {
    people: userIds.map((userId) => proposedDayOf(userId, problem, plan, day, zone)),
    left: [...plan.left, ...left, ...notOpen],
  };
};
