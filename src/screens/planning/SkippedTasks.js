import { counted } from '@field-service/rules';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { currentReplica } from '../../services/session/session';
import { usePlanning } from '../../stores/planning.store';
import { useRecords } from '../../stores/records.store';
import { colours, space, tint } from '../../theme';
import { payloadsOf, subjectOf } from '../../utils/outbox-entries';

const CHANGED = ['task_changed', 'task_removed'];

const isSkippedMove = (entry) => CHANGED.includes(entry.error.code) && payloadsOf(entry)[0].ifUnchanged;

/** Names the tasks that a plan left alone, whether this device or the server found that they had changed. */
const SkippedTasks = () => {
  const skippedHere = usePlanning(({ skipped }) => skipped);
  const refused = useRecords(({ parked }) => parked).filter(isSkippedMove);
  const nameOf = (payload) => subjectOf('task.update', payload, useRecords.getState().records) ?? 'A removed task';
  const skippedByServer = refused
    .flatMap(({ parts }) => parts)
    .map(({ payload, subject }) => [payload.id, subject ?? nameOf(payload)]);
  // A task that the plan skipped is skipped again by its undoing, and is named once.
  const names = [...new Map([...skippedHere, ...skippedByServer]).values()];
  if (!names.length) return null;
  const dismiss = () => {
    usePlanning.setState({ skipped: [] });
    return Promise.all(refused.map((entry) => currentReplica().discard(entry)));
  };
  return (
    <Row role="alert" style={styles.notice}>
      <ScrollView tabIndex={0} style={styles.names}>
        <Text kind="label" colour={colours.warning}>
          {`Skipped ${counted(names.length, 'task')} that changed meanwhile`}
        </Text>
        <Text kind="secondary">{names.join('\n')}</Text>
      </ScrollView>
      <Button title="Dismiss skipped tasks" icon="close" iconOnly look="link" onPress={dismiss} />
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { paddingVertical: space.gap, paddingHorizontal: space.gutter, backgroundColor: tint(colours.warning) },
  names: { flex: 1, maxHeight: 110 },
});

export default SkippedTasks;
