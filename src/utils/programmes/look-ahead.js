import {
  addDays,
  baseOf,
  can,
  dayStart,
  DEFAULT_DURATION_MIN,
  isOpen,
  shiftOf,
  whyUnavailable,
} from '@field-service/rules';
import { liveProgrammes, standingsOf } from './compliance';
import { addLaterRounds, addOn, weeksFrom } from './weeks';

const WEEKS = 12;

export const minutesEachOf = (records, { durationMin, templateId }) =>
  durationMin ?? records.get('templates', templateId)?.durationMin ?? DEFAULT_DURATION_MIN;

/** The technicians, and anyone else who has a base or an open task. Where there are none, it is everyone. */
const crewOf = (records, openTasks) => {
  const members = records.all('members').filter(({ removedAt }) => !removedAt);
  const busyIds = new Set(openTasks.map(({ assigneeId }) => assigneeId));
  const crew = members.filter((member) => !can(member, 'task.edit') || baseOf(member) || busyIds.has(member.userId));
  return crew.length ? crew : members;
};

const dailyMinutesOf = (member, day) => {
  const { fromS, toS } = shiftOf(member, day, 'UTC');
  return (toS - fromS) / 60;
};

const crewMinutesIn = (week, crew, records, zone) => {
  const days = Array.from({ length: 7 }, (_, day) => addDays(week.from, day));
  return crew.reduce((sum, { member, dailyMinutes }) => {
    const absences = records.where('absences', 'userId', member.userId);
    return sum + dailyMinutes * days.filter((day) => !whyUnavailable(member, absences, day, zone)).length;
  }, 0);
};

/**
 * The next twelve `weeks`, each with the hours falling due as `amount` and the crew's hours as `limit`. What falls due
 * is every open task with a due date, and every round of a programme that has no task yet.
 */
export const lookAhead = (records, today, zone) => {
  const weeks = weeksFrom(today, WEEKS);
  const ends = weeks.map(({ to }) => dayStart(to, zone, 1));
  const openTasks = records.all('tasks').filter(isOpen);
  for (const { dueAt, durationMin = DEFAULT_DURATION_MIN } of openTasks) {
    const week = dueAt && weeks[ends.findIndex((end) => dueAt < end)];
    if (week) week.amount += durationMin;
  }
  for (const programme of liveProgrammes(records).filter(({ paused }) => !paused)) {
    const [standings, minutes] = [standingsOf(records, programme), minutesEachOf(records, programme)];
    standings.forEach(({ taskId, nextDueOn }) => taskId || addOn(weeks, nextDueOn, minutes));
    addLaterRounds(
      weeks,
      standings.map(({ nextDueOn }) => nextDueOn),
      programme,
      minutes,
    );
  }
  const crew = crewOf(records, openTasks).map((member) => ({ member, dailyMinutes: dailyMinutesOf(member, today) }));
  const inHours = (week) => ({
    ...week,
    amount: week.amount / 60,
    limit: crewMinutesIn(week, crew, records, zone) / 60,
  });
  return { crewSize: crew.length, weeks: weeks.map(inHours) };
};

/** The `week` by whose end the crew is furthest behind even if it works ahead, and by how many `hours`. Or null. */
export const shortfallIn = (weeks) => {
  let [behind, worst] = [0, null];
  for (const week of weeks) {
    behind += week.amount - week.limit;
    if (behind > (worst?.hours ?? 0)) worst = { week, hours: behind };
  }
  return worst;
};
