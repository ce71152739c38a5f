import { baseOf, distanceM, whyUnavailable } from '@field-service/rules';

const FURTHEST = Number.MAX_SAFE_INTEGER;

const currentTaskOf = ({ userId }, records) =>
  records
    .where('tasks', 'assigneeId', userId)
    .filter(({ status, deleted }) => status === 'active' && !deleted)
    .sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1))[0];

/**
 * The members by their distance from a site, with those who are away that day last, as `{member, away, task, position,
 * source, metres}`. The `source` is their shared 'position', else their current 'task', else their 'base', else null.
 */
export const rankByDistance = (site, members, { positions, records, day, zone }) => {
  const absences = records.all('absences');
  return members
    .map((member) => {
      const task = currentTaskOf(member, records);
      const position = positions.find(({ id }) => id === member.id);
      const points = { position, task: task && records.get('locations', task.locationId), base: baseOf(member) };
      const source = (site && Object.keys(points).find((name) => points[name])) ?? null;
      const metres = source && distanceM(points[source], site);
      return { member, away: whyUnavailable(member, absences, day, zone), task, position, source, metres };
    })
    .sort((a, b) => Boolean(a.away) - Boolean(b.away) || (a.metres ?? FURTHEST) - (b.metres ?? FURTHEST));
};
