import { isOpen } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useCan, useNameOf, useRecord, useZone } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { navigateTo } from '../../services/directions';
import { colours, surfaces } from '../../theme';
import { REMINDER_LABELS } from '../../utils/due';
import { formatWhen } from '../../utils/format';
import Fact from './Fact';
import StatusButtons from './StatusButtons';
import TaskBadges from './TaskBadges';
import TaskGone from './TaskGone';
import Timeline from './Timeline';

const SiteCard = ({ site, taskId, navigation }) => (
  <Card>
    <Touch
      label={`Open ${site.name}`}
      style={surfaces.row}
      onPress={() => navigation.navigate('LocationDetail', { id: site.id })}
    >
      <Icon name="location" />
      <Text kind="strong" style={styles.fill}>
        {site.name}
      </Text>
      <Icon name="chevron-forward" size={16} colour={colours.meta} />
    </Touch>
    {site.address ? <Text kind="secondary">{site.address}</Text> : null}
    <Row wrap>
      <Button
        title="Navigate"
        icon="navigate-outline"
        look="secondary"
        style={styles.grow}
        onPress={() => navigateTo(site)}
      />
      <Button
        title="Log visit"
        icon="clipboard-outline"
        look="secondary"
        style={styles.grow}
        onPress={() => navigation.navigate('VisitLog', { locationId: site.id, taskId })}
      />
    </Row>
  </Card>
);

const TaskDetailScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const task = useRecord('tasks', id);
  const site = useRecord('locations', task?.locationId);
  const assignee = useNameOf(task?.assigneeId);
  const zone = useZone();
  const mayEdit = useCan('task.edit');
  const { run } = useOperation();
  const [removing, setRemoving] = useState(false);
  if (!task || task.deleted) return <TaskGone />;

  const remove = async () => {
    setRemoving(false);
    if (await run('task.delete', { id })) navigation.goBack();
  };
  const edit = mayEdit && (
    <Button
      title="Edit task"
      icon="create-outline"
      iconOnly
      look="secondary"
      onPress={() => navigation.navigate('TaskForm', { id })}
    />
  );

  return (
    <Page title="Task" onBack={navigation.goBack} actions={edit}>
      <Card stripe={colours[task.status]}>
        <Text kind="title" role="heading">
          {task.title}
        </Text>
        <TaskBadges task={task} />
        {task.description ? <Text selectable>{task.description}</Text> : null}
        <Fact icon="person-outline">{assignee ?? 'Unassigned'}</Fact>
        <Fact icon="time-outline">{task.dueAt ? `Due ${formatWhen(task.dueAt, zone)}` : 'No due date'}</Fact>
        {task.dueAt && task.reminderOffsetMin ? (
          <Fact icon="notifications-outline">Reminder {REMINDER_LABELS[task.reminderOffsetMin]}</Fact>
        ) : null}
        {task.completedAt ? (
          <Fact icon="checkmark-circle-outline">Finished {formatWhen(task.completedAt, zone)}</Fact>
        ) : null}
        {site?.deleted && <Fact icon="trash-outline">Its site, {site.name}, was deleted</Fact>}
        <Row wrap>
          <StatusButtons task={task} style={styles.grow} />
        </Row>
      </Card>
      {site && !site.deleted && <SiteCard site={site} taskId={id} navigation={navigation} />}
      <Timeline task={task} />
      {mayEdit && isOpen(task) && <Button title="Remove task" look="danger" onPress={() => setRemoving(true)} />}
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

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });

export default TaskDetailScreen;
