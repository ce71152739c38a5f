import { can, dayStart, DEFAULT_SPEED_KMH } from '@field-service/rules';
import { useEffect, useMemo } from 'react';
import { useAll, useChoices, useLocal, useNow, useZone } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useMyDay';
import { dropLapsedMoves, usePlanning } from '../../stores/planning.store';
import { useSession } from '../../stores/session.store';
import { routeColourAt } from '../../theme/routes';
import { wordsOf } from '../../utils/filters';
import { cellKeyOf, cellOf, sortOntoBoard } from '../../utils/planning/board';
import { COMPLETED, taskIndexOf } from '../../utils/tasks/task-index';

const readWork = (records, since) => {
  const index = taskIndexOf(records);
  const doneSince = index.tasks.slice(index.countBefore(COMPLETED + since));
  const hasWord = (task, word) =>
    index.titleOf(task.title).includes(word) || index.siteOf(task.locationId).text.includes(word);
  return {
    lastDoneBy: new Map(doneSince.map((task) => [task.assigneeId, task])),
    /** The tasks with each word of the search in their title, or in their site's name or code. */
    tasksMatching: (tasks, search) => {
      const words = wordsOf(search);
      return words.length ? tasks.filter((task) => words.every((word) => hasWord(task, word))) : tasks;
    },
    openTasks: index.tasks.slice(0, index.countBefore(COMPLETED)),
    siteOf: ({ locationId }) => records.get('locations', locationId),
  };
};

export const isTechnician = (member) => !can(member, 'task.edit');

/** The board with any proposal laid over it: `rows` of `{member, colour, cells}`, technicians first, and `unplanned`. */
export const useBoard = (days) => {
  const [now, today, zone] = [useNow(), useToday(), useZone()];
  const [members, everAbsences] = [useChoices('members'), useAll('absences')];
  const speedKmh = useSession(({ workspace }) => workspace?.speedKmh ?? DEFAULT_SPEED_KMH);
  const moves = usePlanning(({ proposal }) => proposal?.moves);
  const accepted = usePlanning((state) => state.accepted);
  const absences = useMemo(() => everAbsences.filter(({ to }) => to >= today), [everAbsences, today]);
  const everMembers = useAll('members');
  useEffect(() => dropLapsedMoves(today, everMembers), [moves, accepted, today, everMembers]);
  const { openTasks, siteOf, lastDoneBy, tasksMatching } = useLocal(
    ['board', today, zone],
    ['tasks', 'locations'],
    (records) => readWork(records, dayStart(today, zone)),
  );
  const { planned, unplanned } = useMemo(() => sortOntoBoard(openTasks, moves, today), [openTasks, moves, today]);
  const rows = useMemo(() => {
    const setting = { siteOf, absences, zone, speedKmh, now, lastDoneBy };
    return [...members]
      .sort((a, b) => isTechnician(b) - isTechnician(a))
      .map((member, place) => ({
        member,
        colour: routeColourAt(place),
        cells: days.map((day) => cellOf(member, day, planned.get(cellKeyOf(member.userId, day)) ?? [], setting)),
      }));
  }, [members, days, planned, siteOf, absences, zone, speedKmh, now, lastDoneBy]);
  return { rows, unplanned, openTasks, siteOf, tasksMatching };
};
