import { can, dayStart, DEFAULT_SPEED_KMH } from '@field-service/rules';
import { useCallback, useEffect, useMemo } from 'react';
import { useAll, useChoices, useLocal, useNow, useZone } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useMyDay';
import { dropLapsedMoves, usePlanning } from '../../stores/planning.store';
import { recordsNow } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { routeColourAt } from '../../theme/routes';
import { cellKeyOf, cellOf, sortOntoBoard } from '../../utils/planning/board';
import { COMPLETED, taskIndexOf } from '../../utils/tasks/task-index';
import { openTasksMatching } from '../../utils/tasks/task-list';
import { usePreparedIndex } from '../tasks/useTasks';

const readWork = (records, since) => {
  const index = taskIndexOf(records);
  const doneSince = index.tasks.slice(index.countBefore(COMPLETED + since));
  return {
    lastDoneBy: new Map(doneSince.map((task) => [task.assigneeId, task])),
    openTasks: index.tasks.slice(0, index.countBefore(COMPLETED)),
    siteOf: ({ locationId }) => records.get('locations', locationId),
  };
};

export const isTechnician = (member) => !can(member, 'task.edit');

// A row's cells are worked out when they are first read, since only a few rows of a large crew are in view.
const rowOf = (member, place, makeCells) => {
  let cells;
  return {
    member,
    colour: routeColourAt(place),
    get cells() {
      return (cells ??= makeCells());
    },
  };
};

/**
 * The board with any proposal laid over it: `rows` of `{member, colour, cells}`, technicians first, and `unplanned`,
 * which `unplannedMatching({search, regionId})` narrows.
 */
export const useBoard = (days) => {
  const [now, today, zone] = [useNow(), useToday(), useZone()];
  const [members, everAbsences] = [useChoices('members'), useAll('absences')];
  const speedKmh = useSession(({ workspace }) => workspace?.speedKmh ?? DEFAULT_SPEED_KMH);
  const moves = usePlanning(({ proposal }) => proposal?.moves);
  const accepted = usePlanning((state) => state.accepted);
  const absences = useMemo(() => everAbsences.filter(({ to }) => to >= today), [everAbsences, today]);
  const everMembers = useAll('members');
  useEffect(() => dropLapsedMoves(today, everMembers), [moves, accepted, today, everMembers]);
  const { openTasks, siteOf, lastDoneBy } = useLocal(['board', today, zone], ['tasks', 'locations'], (records) =>
    readWork(records, dayStart(today, zone)),
  );
  const { planned, unplanned } = useMemo(() => sortOntoBoard(openTasks, moves, today), [openTasks, moves, today]);
  usePreparedIndex(openTasks);
  const unplannedMatching = useCallback(
    (filter) =>
      filter?.search || filter?.regionId
        ? sortOntoBoard(openTasksMatching(taskIndexOf(recordsNow()), filter), moves, today).unplanned
        : unplanned,
    [unplanned, moves, today],
  );
  const rows = useMemo(() => {
    const setting = { siteOf, absences, zone, speedKmh, now, lastDoneBy };
    return [...members]
      .sort((a, b) => isTechnician(b) - isTechnician(a))
      .map((member, place) =>
        rowOf(member, place, () =>
          days.map((day) => cellOf(member, day, planned.get(cellKeyOf(member.userId, day)) ?? [], setting)),
        ),
      );
  }, [members, days, planned, siteOf, absences, zone, speedKmh, now, lastDoneBy]);
  return { rows, unplanned, openTasks, siteOf, unplannedMatching };
};
