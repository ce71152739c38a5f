import {
  addDays,
  coverageOf,
  importedDoneOf,
  isStarted,
  isTouched,
  nextDueOf,
  spreadSites,
} from '@field-service/rules';
import { addLaterRounds, addOn, weeksFrom } from './weeks';

const WEEKS = 52;

/**
 * What saving a programme with these values would do. `count` sites are covered, of which `overdue` are so at once, and
 * `weeks` has the tasks falling due. If it has an `id`, the other counts say what changes for the sites it has now.
 */
export const previewOf = (records, programme, today) => {
  const known = programme.id ? records.where('programmeSites', 'programmeId', programme.id) : [];
  const standings = new Map(known.map((standing) => [standing.locationId, standing]));
  const sites = records.all('locations').filter(coverageOf(programme));
  const shares = spreadSites(sites.filter((site) => !standings.has(site.id) && !importedDoneOf(programme, site)));
  const soonUntil = addDays(today, programme.leadDays);
  const joinedOn = programme.id ? soonUntil : null;
  const counts = {
    count: sites.length,
    joining: 0,
    earlier: 0,
    later: 0,
    movedTasks: 0,
    withdrawnTasks: 0,
    started: 0,
  };

  const dueDays = sites.map((site) => {
    const standing = standings.get(site.id) ?? { share: shares.get(site.id), joinedOn, deleted: true };
    const task = standing.taskId && records.get('tasks', standing.taskId);
    const lastDoneOn = standing.lastTaskId ? standing.lastDoneOn : importedDoneOf(programme, site);
    const dueOn = nextDueOf(programme, { ...standing, lastDoneOn });
    const isHeld = task && isStarted(task);
    const isWithdrawn = task && dueOn > soonUntil && !isTouched(task, { records });
    if (isWithdrawn) counts.withdrawnTasks += 1;
    if (standing.deleted) counts.joining += 1;
    else if (dueOn !== standing.nextDueOn) {
      counts[isHeld ? 'started' : dueOn < standing.nextDueOn ? 'earlier' : 'later'] += 1;
      if (task && !isHeld && !isWithdrawn) counts.movedTasks += 1;
    }
    return isHeld ? standing.nextDueOn : dueOn;
  });

  const weeks = weeksFrom(today, WEEKS);
  dueDays.forEach((day) => addOn(weeks, day, 1));
  addLaterRounds(weeks, dueDays, programme, 1);
  const leaving = known.filter(({ deleted }) => !deleted).length - (sites.length - counts.joining);
  const overdue = dueDays.filter((day) => day < today).length;
  return { ...counts, overdue, leaving, weeks, siteIds: sites.map(({ id }) => id) };
};
