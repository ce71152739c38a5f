import { counted, LIMITS } from '@field-service/rules';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { usePlanning } from '../../stores/planning.store';
import { offThePlan } from '../../utils/planning/board';
import { isTechnician } from './useBoard';
import { usePropose } from './usePropose';

/** Offers to share out the `tasks` that were planned for a member who will be absent, on the same days. */
const ReplanOffer = ({ view: { rows, moves, openTasks }, member, tasks, onProposed, onClose }) => {
  const { propose, isPending, error } = usePropose(onProposed);
  const hasProposal = usePlanning(({ proposal }) => Boolean(proposal));
  const others = rows.map((row) => row.member).filter(({ id }) => id !== member.id);
  const crew = (others.some(isTechnician) ? others.filter(isTechnician) : others).slice(0, LIMITS.plannedPeople);
  const replan = async () => {
    usePlanning.setState({ proposal: null });
    const ids = new Set(tasks.map(({ id }) => id));
    const held = openTasks.filter(({ id, assigneeId }) => ids.has(id) && assigneeId === member.userId);
    const places = held.map(({ id }) => [id, offThePlan(null)]);
    if (!(await moves.move(places, `${counted(held.length, 'task')} taken from ${member.name}`))) return;
    const days = [...new Set(tasks.map(({ plannedOn }) => plannedOn))].sort();
    propose({ days, userIds: crew.map(({ userId }) => userId), tasks });
  };
  return (
    <>
      <Text kind="strong">{`${counted(tasks.length, 'task is', 'tasks are')} planned during this absence`}</Text>
      <Text kind="secondary">
        {`Replanning takes that work from ${member.name} now, and proposes who else can do it on those days. What does not fit stays unplanned.`}
        {hasProposal && ' It replaces the proposal on the board.'}
      </Text>
      <Notice>{error?.message}</Notice>
      <Button title="Replan those days" busy={isPending || moves.isPending} disabled={!crew.length} onPress={replan} />
      <Button title="Leave as planned" look="secondary" onPress={onClose} />
    </>
  );
};

export default ReplanOffer;
