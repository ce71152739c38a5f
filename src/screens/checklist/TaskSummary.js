import { completionPlace, completionWarning, isOpen, isOverdue, STATUS_LABELS } from '@field-service/rules';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useNameOf, useNow, useZone } from '../../hooks/useLocal';
import { colours, space } from '../../theme';
import { distanceUnit, formatDateWithWeekday, formatWhen } from '../../utils/format';
import { formatMinutes, REMINDER_LABELS } from '../../utils/tasks/due';
import PendingBadge from '../shared/PendingBadge';

const TaskSummary = ({ task, site }) => {
  const assignee = useNameOf(task.assigneeId);
  const zone = useZone();
  const isLate = isOverdue(task, useNow());
  const warning = completionWarning(task, distanceUnit());

  return (
    <Card stripe={colours[task.status]}>
      <Text kind="title" role="heading">
        {task.title}
      </Text>
      <Row wrap style={styles.badges}>
        <Badge title={STATUS_LABELS[task.status]} colour={colours[task.status]} />
        {task.urgent && <Badge title="Urgent" colour={colours.danger} />}
        {isLate && <Badge title="Overdue" colour={colours.danger} />}
        {warning && <Badge title={warning} colour={colours.warning} />}
        <PendingBadge id={task.id} />
      </Row>
      <Fact icon="person-outline">{assignee ?? 'Unassigned'}</Fact>
      <Fact icon="time-outline">{task.dueAt ? `Due ${formatWhen(task.dueAt, zone)}` : 'No due date'}</Fact>
      {isOpen(task) && task.plannedOn ? (
        <Fact icon="calendar-outline">
          {`Planned for ${formatDateWithWeekday(task.plannedOn)}, about ${formatMinutes(task.durationMin)}`}
        </Fact>
      ) : null}
      {isOpen(task) && task.dueAt && task.reminderOffsetMin ? (
        <Fact icon="notifications-outline">Reminder {REMINDER_LABELS[task.reminderOffsetMin]} before</Fact>
      ) : null}
      {task.completedAt ? (
        <Fact icon="checkmark-circle-outline">{`Finished ${formatWhen(task.completedAt, zone)}, ${completionPlace(task, distanceUnit())}`}</Fact>
      ) : null}
      {!site && task.locationName ? <Fact icon="location-outline">{task.locationName}</Fact> : null}
      {site?.deleted && <Fact icon="trash-outline">Its site, {site.name}, was deleted</Fact>}
      {task.description ? <Text selectable>{task.description}</Text> : null}
    </Card>
  );
};

const styles = StyleSheet.create({ badges: { gap: space.tight } });

export default TaskSummary;
