import { completionWarning, isOpen, isOverdue, STATUS_LABELS } from '@field-service/rules';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { cellStyles } from '../../components/table/cell-styles';
import CellButton from '../../components/table/CellButton';
import Text from '../../components/Text';
import { useIsPending, useMe, useNow, useRecord, useZone } from '../../hooks/useLocal';
import { colours, radii, sizes } from '../../theme';
import { distanceUnit } from '../../utils/format';
import { HAS_MOUSE } from '../../theme/pointer';
import { formatNear } from '../../utils/tasks/due';
import { isUrgent, seenWords } from '../../utils/tasks/task-list';
import StatusButtons from './StatusButtons';
import TaskBadge from './TaskBadge';
import { useAssigneeName } from './useTasks';

/** Called with `{task, field}` to edit a cell. Null for someone who may not. */
export const EditCellContext = createContext(null);

export const StatusCell = ({ row }) => {
  const seen = seenWords(row, useMe()?.userId, useNow(), useZone());
  const remark = useIsPending(row.id)
    ? 'Pending sync'
    : (seen ?? completionWarning(row, distanceUnit())?.replace('Finished ', ''));
  if (!remark) return <TaskBadge task={row} />;
  return (
    <View style={styles.fill}>
      <Text kind="caption" colour={colours[row.status]}>
        {STATUS_LABELS[row.status]}
      </Text>
      <Text kind="caption" colour={remark === seen && row.openedAt ? colours.cream : colours.warning} numberOfLines={1}>
        {remark}
      </Text>
    </View>
  );
};

export const SiteCell = ({ row, lines = 2 }) => (
  <Text kind="label" numberOfLines={lines} style={cellStyles.name}>
    {useRecord('locations', row.locationId)?.name ?? row.locationName ?? 'Unknown site'}
  </Text>
);

export const SiteAndTitleCell = ({ row }) => (
  <View style={styles.fill}>
    <SiteCell row={row} lines={1} />
    <Text kind="caption" colour={isUrgent(row) && colours.danger} numberOfLines={1}>
      {isUrgent(row) ? `Urgent · ${row.title}` : row.title}
    </Text>
  </View>
);

export const TitleCell = ({ row }) => (
  <Text kind="cell" numberOfLines={2} style={cellStyles.name}>
    {isUrgent(row) && (
      <Text kind="label" colour={colours.danger}>
        {'Urgent · '}
      </Text>
    )}
    {row.title}
  </Text>
);

const EditableCell = ({ task, field, title, prompt, verb, colour }) => {
  const edit = useContext(EditCellContext);
  if (!edit || !isOpen(task)) {
    return (
      <Text kind="cell" colour={colour} numberOfLines={1}>
        {title}
      </Text>
    );
  }
  const look = prompt ? { title: prompt, kind: 'label', colour: colours.active } : { title, colour };
  return (
    <CellButton
      label={`${verb} ${task.title}`}
      accessibilityHint={title}
      icon="chevron-down"
      onPress={() => edit({ task, field })}
      {...look}
    />
  );
};

export const AssigneeCell = ({ row }) => (
  <EditableCell
    task={row}
    field="assigneeId"
    verb="Assign"
    title={useAssigneeName(row.assigneeId)}
    prompt={!row.assigneeId && 'Assign'}
  />
);

const useDue = (task) => {
  const now = useNow();
  const zone = useZone();
  const isQuiet = !task.dueAt || !isOpen(task);
  return {
    title: task.dueAt ? formatNear(task.dueAt, now, zone) : 'No date',
    colour: isOverdue(task, now) ? colours.danger : isQuiet && colours.meta,
  };
};

export const DueCell = ({ row }) => <EditableCell task={row} field="dueAt" verb="Reschedule" {...useDue(row)} />;

/** For a table that has no room to edit them, as when the task is open beside it. */
export const AssigneeAndDueCell = ({ row }) => {
  const due = useDue(row);
  return (
    <View style={styles.fill}>
      <Text kind="cell" colour={!row.assigneeId && colours.active} numberOfLines={1} style={cellStyles.name}>
        {useAssigneeName(row.assigneeId)}
      </Text>
      <Text kind="caption" colour={due.colour} numberOfLines={1}>
        {due.title}
      </Text>
    </View>
  );
};

export const NextStepCell = ({ row }) => <StatusButtons task={row} inRow style={styles.step} />;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  step: {
    flex: 1,
    minHeight: HAS_MOUSE ? sizes.row - 6 : sizes.row,
    paddingVertical: 0,
    paddingHorizontal: 0,
    borderRadius: radii.field,
  },
});
