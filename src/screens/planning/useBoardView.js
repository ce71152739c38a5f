import { addDays, counted, whyAway } from '@field-service/rules';
import { useMemo, useState } from 'react';
import { useAssignmentWarning } from '../../hooks/useAccess';
import { useChoices } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useMyDay';
import { useSelection } from '../../hooks/useSelection';
import { recordsNow } from '../../stores/records.store';
import { placesInDay, withAdded } from '../../utils/planning/board';
import { formatDay, weekFrom } from '../../utils/planning/days';
import { tasksWithIds } from '../../utils/tasks/task-list';
import { useBoard } from './useBoard';
import { useMoves } from './useMoves';

const NONE = new Set();
const NO_TASKS = [];

/** The board with what its user has chosen: the week, a `day` in it, perhaps one person's `cell`, and `ticked` tasks. */
export const useBoardView = () => {
  const today = useToday();
  const members = useChoices('members');
  const [chosen, setChosen] = useState({ firstDay: today, day: null, userId: null });
  const { chosenIds, choose: tick, toggle, stop: untick } = useSelection();
  const tickedIds = chosenIds ?? NONE;
  const [question, setQuestion] = useState(null);
  const warningFor = useAssignmentWarning();
  const firstDay = chosen.firstDay > today ? chosen.firstDay : today;
  const days = useMemo(() => weekFrom(firstDay), [firstDay]);
  const board = useBoard(days);
  const moves = useMoves();

  const isNextToPlan = (day) => day > today && members.some((member) => !whyAway(member, [], day));
  const day = days.includes(chosen.day) ? chosen.day : (days.find(isNextToPlan) ?? firstDay);
  const cell = board.rows.find(({ member }) => member.userId === chosen.userId)?.cells[days.indexOf(day)];
  const ticked = useMemo(
    () => (tickedIds.size ? tasksWithIds(board.openTasks, tickedIds, recordsNow()) : NO_TASKS),
    [board.openTasks, tickedIds],
  );

  const arrange = ({ member, day: on }, tasks, outcome) =>
    moves.move(
      placesInDay(
        tasks.map(({ id }) => id),
        member.userId,
        on,
      ),
      outcome,
    );

  return {
    ...board,
    ...{ moves, today, days, day, cell, ticked, tickedIds, tick, toggle, untick },
    turnWeek: (step) => setChosen({ ...chosen, firstDay: addDays(firstDay, step * 7) }),
    show: (on, userId = null) => setChosen({ firstDay: days.includes(on) ? firstDay : on, day: on, userId }),
    question,
    dropQuestion: () => setQuestion(null),
    placeIn: (target, tasks) => {
      const outcome = `${counted(tasks.length, 'task')} planned for ${target.member.name} on ${formatDay(target.day)}`;
      const goAhead = async () => {
        setQuestion(null);
        if (await arrange(target, withAdded(target, tasks, board.siteOf), outcome)) untick();
      };
      const warning = warningFor(
        target.member.userId,
        tasks.map(({ locationId }) => locationId),
      );
      return warning ? setQuestion({ warning, goAhead }) : goAhead();
    },
    shift: (task, step) => {
      const tasks = cell.tasks.filter((other) => other !== task);
      tasks.splice(cell.tasks.indexOf(task) + step, 0, task);
      return arrange(cell, tasks, 'Order changed');
    },
  };
};
