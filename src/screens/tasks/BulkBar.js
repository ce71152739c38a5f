import { counted } from '@field-service/rules';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Chooser from '../../components/Chooser';
import Confirm from '../../components/Confirm';
import Dialog from '../../components/Dialog';
import Row from '../../components/Row';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/toast';
import { colours, space, surfaces } from '../../theme';
import DueField from './DueField';
import { changesSomething, taskEdit } from './task-edit';
import { useAssigneeOptions } from './useTasks';

const Reschedule = ({ title, onChoose, onClose }) => {
  const [dueAt, setDueAt] = useState(null);
  return (
    <Dialog title={title} onClose={onClose}>
      <ScrollView>
        <DueField value={dueAt} onChange={setDueAt} />
      </ScrollView>
      <Button
        title={dueAt ? 'Save due date' : 'Remove due date'}
        look={dueAt ? 'main' : 'secondary'}
        onPress={() => onChoose(dueAt)}
      />
    </Dialog>
  );
};

/** Reassigns, reschedules or removes the chosen open `tasks` as one action. */
const BulkBar = ({ tasks, onDone }) => {
  const { runMany, isPending } = useOperation();
  const people = useAssigneeOptions();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const these = counted(tasks.length, 'task');

  const apply = async (op, parts, outcome) => {
    close();
    if (parts.length && !(await runMany(op, parts))) return;
    tell(`${counted(parts.length, 'task')} ${outcome}`);
    onDone();
  };
  const update = (values, outcome) =>
    apply('task.update', tasks.map((task) => taskEdit(task, values)).filter(changesSomething), outcome);
  const remove = () =>
    apply(
      'task.delete',
      tasks.map(({ id }) => ({ payload: { id } })),
      'removed',
    );
  const button = (name) => ({ title: name, disabled: !tasks.length || isPending, onPress: () => setAsking(name) });

  return (
    <View style={styles.bar}>
      <Row wrap style={surfaces.column}>
        <Button {...button('Reassign')} style={styles.grow} />
        <Button {...button('Reschedule')} look="secondary" style={styles.grow} />
        <Button {...button('Remove')} icon="trash-outline" iconOnly look="danger" />
      </Row>
      {asking === 'Reassign' && (
        <Chooser
          title={`Give ${these} to`}
          options={people}
          onChoose={(assigneeId) => update({ assigneeId }, 'reassigned')}
          onClose={close}
        />
      )}
      {asking === 'Reschedule' && (
        <Reschedule
          title={`Reschedule ${these}`}
          onChoose={(dueAt) => update({ dueAt }, 'rescheduled')}
          onClose={close}
        />
      )}
      {asking === 'Remove' && (
        <Confirm
          title={`Remove ${these}?`}
          message="Removed tasks leave everyone's lists, with their notes. This cannot be undone."
          action="Remove"
          onConfirm={remove}
          onClose={close}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { padding: space.gap, backgroundColor: colours.card, borderTopWidth: 1, borderTopColor: colours.edge },
  grow: { flexGrow: 1 },
});

export default BulkBar;
