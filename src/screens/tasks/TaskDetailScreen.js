import { isOpen, isOverdue, movesFor, STATUS_LABELS } from '@field-service/rules';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import Fact from '../../components/Fact';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useCan, useMe, useNameOf, useNow, useRecord, useZone } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { colours, space } from '../../theme';
import { REMINDER_LABELS } from '../../utils/tasks/due';
import { formatWhen } from '../../utils/format';
import PendingBadge from '../shared/PendingBadge';
import Unavailable, { NO_TASK } from '../shared/Unavailable';
import AssigneeChooser from './AssigneeChooser';
import ReopenOlder from './ReopenOlder';
import SiteCard from './SiteCard';
import StatusButtons from './StatusButtons';
import Timeline from './Timeline';
import { useBulkEdit } from './useBulkEdit';

const Summary = ({ task, site }) => {
  const assignee = useNameOf(task.assigneeId);
  const zone = useZone();
  const isLate = isOverdue(task, useNow());

  return (
    <Card stripe={colours[task.status]}>
      <Text kind="title" role="heading">
        {task.title}
      </Text>
      <Row wrap style={styles.badges}>
        <Badge title={STATUS_LABELS[task.status]} colour={colours[task.status]} />
        {isLate && <Badge title="Overdue" colour={colours.danger} />}
        <PendingBadge id={task.id} />
      </Row>
      <Fact icon="person-outline">{assignee ?? 'Unassigned'}</Fact>
      <Fact icon="time-outline">{task.dueAt ? `Due ${formatWhen(task.dueAt, zone)}` : 'No due date'}</Fact>
      {isOpen(task) && task.dueAt && task.reminderOffsetMin ? (
        <Fact icon="notifications-outline">Reminder {REMINDER_LABELS[task.reminderOffsetMin]} before</Fact>
      ) : null}
      {task.completedAt ? (
        <Fact icon="checkmark-circle-outline">Finished {formatWhen(task.completedAt, zone)}</Fact>
      ) : null}
      {site?.deleted && <Fact icon="trash-outline">Its site, {site.name}, was deleted</Fact>}
      {task.description ? <Text selectable>{task.description}</Text> : null}
    </Card>
  );
};

/** Takes the task's `id`, and as `older` the task itself when it is too old for the device to hold. */
const TaskDetailScreen = ({ navigation, route }) => {
  const { id, older } = route.params;
  const held = useRecord('tasks', id);
  const task = held ?? older;
  const site = useRecord('locations', task?.locationId);
  const me = useMe();
  const mayEdit = useCan('task.edit') && held;
  const { run } = useOperation();
  const { reassign } = useBulkEdit();
  const [reassigning, setReassigning] = useState(false);
  const [removing, setRemoving] = useState(false);
  useEffect(() => {
    if (held && older) navigation.setParams({ older: undefined });
  }, [navigation, held, older]);
  if (!task || task.deleted) return <Unavailable title="Task" reason={NO_TASK} onBack={navigation.goBack} />;

  const remove = async () => {
    setRemoving(false);
    if (await run('task.delete', { id })) navigation.goBack();
  };
  const quiet = { iconOnly: true, look: 'secondary' };
  const actions = mayEdit && (
    <>
      {isOpen(task) && <Button title="Remove task" icon="trash-outline" {...quiet} onPress={() => setRemoving(true)} />}
      {isOpen(task) && (
        <Button title="Reassign task" icon="swap-horizontal" {...quiet} onPress={() => setReassigning(true)} />
      )}
      <Button
        title="Edit task"
        icon="create-outline"
        {...quiet}
        onPress={() => navigation.navigate('TaskForm', { id })}
      />
    </>
  );
  const Moves = held ? StatusButtons : ReopenOlder;
  const footer = movesFor(me, task).length > 0 && (
    <Row>
      <Moves task={task} style={styles.grow} />
    </Row>
  );

  return (
    <Page title="Task" onBack={navigation.goBack} actions={actions} footer={footer}>
      <Summary task={task} site={site} />
      {site && !site.deleted && <SiteCard site={site} taskId={held?.id} navigation={navigation} />}
      <Timeline task={task} isOlder={!held} />
      {reassigning && (
        <AssigneeChooser
          title="Give this task to"
          except={task.assigneeId}
          onChoose={(userId) => reassign([task], userId)}
          onClose={() => setReassigning(false)}
        />
      )}
      {removing && (
        <Confirm
          title="Remove this task?"
          message="It leaves everyone's lists, with its notes. This cannot be undone."
          action="Remove"
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ badges: { gap: space.tight }, grow: { flexGrow: 1 } });

export default TaskDetailScreen;
