import { completionWarning, dayOf, distanceM, inZone, isOpen, isOverdue, STATUS_LABELS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useIsPending, useMe, useNow, useRecord, useZone } from '../../hooks/useLocal';
import { usePosition } from '../../stores/position.store';
import { colours, sizes, space } from '../../theme';
import { distanceUnit, formatDistance } from '../../utils/format';
import { formatNearInline } from '../../utils/planning/days';
import { formatNear } from '../../utils/tasks/due';
import { isNewFor, isUrgent, seenWords } from '../../utils/tasks/task-list';
import StatusButtons from './StatusButtons';
import TaskBadge from './TaskBadge';
import { useAssigneeName } from './useTasks';

/**
 * A task in a list. It opens the task, or is a checkbox while `selected` is true or false. A long press calls
 * `onToggle` too. `isOlder` says that the device does not hold it.
 * In a list that `isMine`, it shows the distance to the site in place of the assignee.
 */
const TaskCard = ({ task, isOlder, isMine, selected, onToggle }) => {
  const navigation = useNavigation();
  const myId = useMe()?.userId;
  const now = useNow();
  const zone = useZone();
  const due = task.dueAt ? `Due ${formatNearInline(task.dueAt, now, zone)}` : 'No due date';
  const when = task.completedAt ? formatNear(task.completedAt, now, zone) : due;
  const site = useRecord('locations', task.locationId);
  const assignee = useAssigneeName(task.assigneeId);
  const distance = usePosition(({ point }) => isMine && point && site && formatDistance(distanceM(point, site)));
  const isUnsent = useIsPending(task.id);
  const isLate = isOverdue(task, now);
  const isNew = isNewFor(myId, task, now);
  const whenIcon = task.completedAt ? 'checkmark-circle-outline' : isLate ? 'alert-circle' : 'time-outline';
  const place = site?.name ?? task.locationName ?? 'Unknown site';
  const isSelecting = selected !== undefined;
  const toggle = onToggle && isOpen(task) ? () => onToggle(task.id) : undefined;
  const behaviour = isSelecting
    ? { role: 'checkbox', 'aria-checked': selected, onPress: toggle }
    : {
        onPress: () => navigation.navigate('TaskDetail', { id: task.id, ...(isOlder && { older: task }) }),
        onLongPress: toggle,
      };
  const urgency = isUrgent(task) && ['Urgent', seenWords(task, myId, now, zone)].filter(Boolean).join(' · ');
  const warning = completionWarning(task, distanceUnit());
  const isAhead = isOpen(task) && task.plannedOn && task.plannedOn > dayOf(now, zone);
  const plan = isAhead && `Planned for ${inZone(task.plannedOn, zone).toFormat('ccc d LLL')}`;
  const spoken = [
    urgency,
    isNew && 'New',
    STATUS_LABELS[task.status],
    place,
    distance,
    isLate && 'Overdue',
    when,
    plan,
    assignee,
    warning,
  ];

  return (
    <Card
      stripe={urgency ? colours.danger : colours[task.status]}
      style={[urgency && styles.urgent, selected && styles.selected]}
    >
      <Touch
        label={task.title}
        accessibilityHint={spoken.filter(Boolean).join(', ')}
        style={styles.face}
        {...behaviour}
      >
        {urgency && (
          <Row style={styles.line}>
            <Icon name="flash" size={16} colour={colours.danger} />
            <Text kind="label" colour={colours.danger}>
              {urgency}
            </Text>
          </Row>
        )}
        <Row style={styles.top}>
          <Text kind="strong" numberOfLines={2} style={styles.fill}>
            {task.title}
          </Text>
          <TaskBadge task={task} />
        </Row>
        <Row style={styles.line}>
          <Icon name="location" size={16} />
          <Text kind="strong" numberOfLines={2} style={styles.fill}>
            {place}
          </Text>
          {isUnsent && (
            <Text kind="caption" colour={colours.warning}>
              Pending sync
            </Text>
          )}
        </Row>
        <View style={[styles.foot, isOpen(task) && !isSelecting && styles.besideButton]}>
          <Fact icon={whenIcon} colour={isLate ? colours.danger : undefined}>
            {when}
          </Fact>
          {plan ? <Fact icon="calendar-outline">{plan}</Fact> : null}
          {!isMine && (
            <Fact icon="person-outline" numberOfLines={1}>
              {assignee}
            </Fact>
          )}
          {warning && (
            <Fact icon="warning-outline" colour={colours.warning}>
              {warning}
            </Fact>
          )}
          {distance ? <Fact icon="navigate-outline">{distance}</Fact> : null}
        </View>
      </Touch>
      <View style={[styles.corner, isSelecting && styles.untouchable]}>
        {isSelecting ? (
          <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} size={28} />
        ) : (
          <StatusButtons task={task} inRow style={styles.button} />
        )}
      </View>
    </Card>
  );
};

const BUTTON_WIDTH = 28 + 80 * Dimensions.get('window').fontScale;

const styles = StyleSheet.create({
  // The whole card is the target, with the button laid over its corner: a button may not hold another.
  face: { margin: -space.gutter, paddingHorizontal: space.gutter, paddingVertical: 12, gap: space.tight },
  top: { alignItems: 'flex-start', gap: space.tight },
  line: { gap: space.tight },
  fill: { flex: 1 },
  foot: { gap: space.tight, paddingRight: 32 },
  besideButton: { minHeight: sizes.target, paddingRight: BUTTON_WIDTH },
  corner: { position: 'absolute', right: 12, bottom: 10 },
  untouchable: { pointerEvents: 'none' },
  button: { minHeight: sizes.target, width: BUTTON_WIDTH, paddingHorizontal: 0 },
  urgent: { borderColor: colours.danger },
  selected: { borderColor: colours.cream },
});

export default memo(TaskCard);
