import { counted, formatCount } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { tell } from '../../services/platform/toast';
import { usePlanning } from '../../stores/planning.store';
import { colours, space } from '../../theme';
import { isRealMove } from '../../utils/planning/board';
import { formatSpan } from '../../utils/planning/days';
import { useLimitedCountsNote } from '../access/limited-counts';

const Bar = ({ title, detail, children }) => (
  <Row wrap style={styles.bar}>
    <View style={styles.words} aria-live="polite">
      <Text kind="strong">{title}</Text>
      <Text kind="caption">{detail}</Text>
    </View>
    <Row style={styles.grows}>{children}</Row>
  </Row>
);

const Action = (props) => <Button style={styles.grows} {...props} />;

const discard = (proposal) => {
  usePlanning.setState({ proposal: null });
  tell('Proposal discarded', { action: { label: 'Undo', onPress: () => usePlanning.setState({ proposal }) } });
};

const ProposalBar = ({ proposal, view: { moves, unplanned } }) => {
  const changes = [...proposal.moves.values()].filter(isRealMove);
  const planned = changes.filter(
    ({ seen, place }) =>
      place.plannedOn && (place.plannedOn !== seen.plannedOn || place.assigneeId !== seen.assigneeId),
  );
  const leftOut = unplanned.filter(({ id }) => proposal.left.has(id) || proposal.moves.has(id));
  const people = new Set(planned.map(({ place }) => place.assigneeId)).size;
  return (
    <Bar
      title={
        planned.length
          ? `Proposed: ${counted(planned.length, 'task')} for ${counted(people, 'person', 'people')}`
          : 'This proposal adds no tasks'
      }
      detail={`${formatCount(leftOut.length)} left out. Adjust it as you like: nobody is told until you accept.`}
    >
      <Action title="Discard" look="secondary" onPress={() => discard(proposal)} />
      <Action
        title="Accept plan"
        icon="checkmark"
        busy={moves.isPending}
        disabled={!changes.length}
        onPress={moves.accept}
      />
    </Bar>
  );
};

const spanOfPlan = (undoingMoves) => {
  const days = [...undoingMoves.values()].flatMap(({ seen }) => seen.plannedOn ?? []).sort();
  return days.length ? ` for ${formatSpan({ from: days[0], to: days.at(-1) })}` : '';
};

/** The next step on the board. `onChooseDay` is given where the days are out of sight. */
const PlanBar = ({ view, onPlan, onChooseDay }) => {
  const { proposal, accepted } = usePlanning();
  const note = useLimitedCountsNote();
  const { ticked, unplanned, moves } = view;
  if (ticked.length) {
    return (
      <Bar title={`${counted(ticked.length, 'task')} selected`} detail="Now choose a person’s day on the board.">
        <Action title="Select none" look="secondary" onPress={view.untick} />
        {onChooseDay && <Action title="Choose a day" onPress={onChooseDay} />}
      </Bar>
    );
  }
  if (proposal) return <ProposalBar proposal={proposal} view={view} />;
  if (accepted) {
    return (
      <Bar
        title={`Plan accepted${spanOfPlan(accepted)}`}
        detail="Each person gets one notice, and sees their day in this order."
      >
        <Action title="Undo plan" look="secondary" busy={moves.isPending} onPress={moves.undoPlan} />
        <Action title="Done" onPress={() => usePlanning.setState({ accepted: null })} />
      </Bar>
    );
  }
  return (
    <Bar
      title={`${counted(unplanned.length, 'task')} to plan`}
      detail={note ?? 'Urgent work first, then by due date, with the least travel.'}
    >
      <Action title="Plan the week" look="secondary" onPress={() => onPlan('week')} />
      <Action title="Plan the day" onPress={() => onPlan('day')} />
    </Bar>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: colours.edge,
    backgroundColor: colours.card,
  },
  words: { flexGrow: 20, flexShrink: 1, flexBasis: 280 },
  grows: { flexGrow: 1 },
});

export default PlanBar;
