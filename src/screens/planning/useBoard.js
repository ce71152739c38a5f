import { can, DEFAULT_SPEED_KMH } from '@field-service/rules';
import { useEffect, useMemo } from 'react';
import { useAll, useChoices, useLocal, useNow, useZone } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useMyDay';
import { dropLapsedMoves, usePlanning } from '../../stores/planning.store';
import { useSession } from '../../stores/session.store';
import { routeColourAt } from '../../theme/routes';
import { cellKeyOf, cellOf, sortOntoBoard } from '../../utils/planning/board';
import { COMPLETED, taskIndexOf } from '../../utils/tasks/task-index';

const readWork = (records) => {
  const index = taskIndexOf(records);
  return {
    openTasks: index.tasks.slice(0, index.countBefore(COMPLETED)),
    siteOf: ({ locationId }) => records.get('locations', locationId),
  };
};

export const isTechnician = (member) => !can(member, 'task.edit');

/** The board with any proposal laid over it: `rows` of `{member, colour, cells}`, technicians first, and `unplanned`. */
export const useBoard = (days) => {
  const [now, today, zone] = [useNow(), useToday(), useZone()];
  const [members, absences] = [useChoices('members'), useAll('absences')];
  const speedKmh = useSession(({ workspace }) => workspace?.speedKmh ?? DEFAULT_SPEED_KMH);
  const moves = usePlanning(({ proposal }) => proposal?.moves);
  const everMembers = useAll('members');
  useEffect(() => dropLapsedMoves(today, everMembers), [moves, today, everMembers]);
  const { openTasks, siteOf } = useLocal(['board'], ['tasks', 'locations'], readWork);
  const { planned, unplanned } = useMemo(() => sortOntoBoard(openTasks, moves, today), [openTasks, moves, today]);
  const rows = useMemo(() => {
    const setting = { siteOf, absences, zone, speedKmh, now };
    return [...members]
      .sort((a, b) => isTechnician(b) - isTechnician(a))
      .map((member, place) => ({
        member,
        colour: routeColourAt(place),
        cells: days.map((day) => cellOf(member, day, planned.get(cellKeyOf(member.userId, day)) ?? [], setting)),
      }));
  }, [members, days, planned, siteOf, absences, zone, speedKmh, now]);
  return { rows, unplanned, openTasks, siteOf };
};
