import { counted } from '@field-service/rules';
import { useOperation } from '../../hooks/useOperation';
import { tell, tellUndone } from '../../services/platform/toast';
import { usePlanning } from '../../stores/planning.store';
import { recordsNow } from '../../stores/records.store';
import { subjectOf } from '../../utils/outbox-entries';
import { offThePlan, planSlotOf } from '../../utils/planning/board';
import { editsFor } from '../../utils/planning/proposals';

const seenTask = (id) => usePlanning.getState().proposal?.moves.get(id)?.seen ?? recordsNow().get('tasks', id);

/** Changes who does what and when. While there is a proposal, a change adjusts that and stores nothing. */
export const useMoves = () => {
  const { runMany, isPending } = useOperation();

  /** Resolves to the moves that would undo these, or to null if they were refused. */
  const store = async (moves) => {
    const { parts, skipped } = editsFor(moves, recordsNow());
    const tasks = await runMany('task.update', parts);
    if (!tasks) return null;
    usePlanning.setState({ skipped: skipped.map((task) => [task.id, subjectOf('task.update', task, recordsNow())]) });
    return new Map(tasks.map((task) => [task.id, { seen: task, place: planSlotOf(moves.get(task.id).seen) }]));
  };

  const undo = async (moves) => {
    const undone = await store(moves);
    if (undone) tellUndone(usePlanning.getState().skipped.length, 'task');
    return Boolean(undone);
  };

  const undoPlan = async () => {
    if (await undo(usePlanning.getState().accepted)) usePlanning.setState({ accepted: null });
  };

  /** `places` are `[taskId, place]`. Resolves to whether they were taken. */
  const move = async (places, outcome) => {
    const { proposal } = usePlanning.getState();
    const moves = new Map(places.map(([id, place]) => [id, { seen: seenTask(id), place }]));
    if (proposal) {
      usePlanning.setState({ proposal: { ...proposal, moves: new Map([...proposal.moves, ...moves]) } });
      return true;
    }
    const back = await store(moves);
    if (back?.size) tell(outcome, { action: { label: 'Undo', onPress: () => undo(back) } });
    return Boolean(back);
  };

  const unplan = (tasks) =>
    move(
      tasks.map(({ id }) => [id, offThePlan(seenTask(id).assigneeId)]),
      `${counted(tasks.length, 'task')} taken off the plan`,
    );

  const accept = async () => {
    const back = await store(usePlanning.getState().proposal.moves);
    if (back) usePlanning.setState({ proposal: null, accepted: back.size ? back : null });
  };

  return { move, unplan, accept, undoPlan, isPending };
};
