import { DAY_MS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useMe, useNameOf, useRecord, useZone } from '../../hooks/useLocal';
import { colours, sizes, space } from '../../theme';
import { formatDistance, formatWhen, STATUS_LABELS } from '../../utils/format';
import Fact from './Fact';
import StatusButtons from './StatusButtons';
import TaskBadges from './TaskBadges';

const isNewFor = (me, task) =>
  task.assigneeId === me?.userId &&
  task.assignedBy !== me.userId &&
  task.status === 'pending' &&
  !(task.startedAt > task.assignedAt) &&
  Date.now() - Date.parse(task.assignedAt) < DAY_MS;

/** A task in a list. It opens the task, or with `onToggle` is a checkbox. */
const TaskCard = ({ task, distanceM, selected, onToggle }) => {
  const navigation = useNavigation();
  const me = useMe();
  const zone = useZone();
  const site = useRecord('locations', task.locationId);
  const assignee = useNameOf(task.assigneeId) ?? 'Unassigned';
  const place = [site?.name ?? 'Unknown site', distanceM >= 0 && formatDistance(distanceM)].filter(Boolean).join(' · ');
  const when = task.completedAt
    ? `Finished ${formatWhen(task.completedAt, zone)}`
    : task.dueAt && `Due ${formatWhen(task.dueAt, zone)}`;
  const behaviour = onToggle
    ? { role: 'checkbox', 'aria-checked': selected, onPress: () => onToggle(task.id) }
    : { onPress: () => navigation.navigate('TaskDetail', { id: task.id }) };

  return (
    <Card stripe={colours[task.status]}>
      <Touch
        label={task.title}
        accessibilityHint={[STATUS_LABELS[task.status], place, assignee, when].filter(Boolean).join(', ')}
        style={styles.summary}
        {...behaviour}
      >
        <Row>
          <Text kind="strong" numberOfLines={2} style={styles.title}>
            {task.title}
          </Text>
          {onToggle ? (
            <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} />
          ) : (
            <Icon name="chevron-forward" size={16} colour={colours.meta} />
          )}
        </Row>
        <Fact icon="location-outline" numberOfLines={1}>
          {place}
        </Fact>
        <Fact icon="person-outline" numberOfLines={1}>
          {assignee}
        </Fact>
        {when ? <Fact icon="time-outline">{when}</Fact> : null}
      </Touch>
      <Row style={styles.foot}>
        <TaskBadges task={task} isNew={isNewFor(me, task)} />
        {!onToggle && <StatusButtons task={task} inRow style={styles.button} />}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: space.tight },
  title: { flex: 1 },
  foot: { justifyContent: 'space-between' },
  button: { minHeight: sizes.target },
});

export default memo(TaskCard);
