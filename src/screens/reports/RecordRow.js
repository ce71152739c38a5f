import { isOverdue, STATUS_LABELS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import VisitRow from '../../components/VisitRow';
import { useNow, useRecord, useZone } from '../../hooks/useLocal';
import { colours, space } from '../../theme';
import { formatWhen } from '../../utils/format';
import { DefectBadges } from '../defects/DefectCard';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const Visit = ({ row, when }) => (
  <VisitRow visit={row} title={row.location} detail={joined(when(row.at), row.user, row.task)} isFirst />
);

const Task = ({ row: { task, outcome: status, location, user, dueAt, startedAt, completedAt, warning }, when }) => {
  const now = useNow();
  const times = Object.entries({ Due: dueAt, Started: startedAt, Completed: completedAt }).filter(([, at]) => at);
  return (
    <>
      <Text kind="strong">{task}</Text>
      <Text kind="secondary">{joined(location, user)}</Text>
      {times.length > 0 && <Text kind="caption">{times.map(([name, at]) => `${name} ${when(at)}`).join('\n')}</Text>}
      <Row wrap style={styles.badges}>
        <Badge title={STATUS_LABELS[status]} colour={colours[status]} />
        {isOverdue({ dueAt, status }, now) && <Badge title="Overdue" colour={colours.danger} />}
        {dueAt && completedAt && completedAt > dueAt ? <Badge title="Late" colour={colours.danger} /> : null}
        {warning && <Badge title={warning} colour={colours.warning} />}
      </Row>
    </>
  );
};

const Defect = ({ row, when }) => (
  <>
    <Text kind="strong" numberOfLines={3}>
      {row.text}
    </Text>
    <Text kind="secondary">{row.location}</Text>
    <Text kind="caption">{joined(when(row.at), row.user)}</Text>
    <DefectBadges defect={row} />
  </>
);

const FACES = { visits: Visit, tasks: Task, defects: Defect };
const SCREENS = { tasks: 'TaskDetail', defects: 'DefectDetail' };

/** A report's row. It opens its task or defect where the device holds that, and otherwise its site. */
const RecordRow = ({ kind, row, isFirst }) => {
  const navigation = useNavigation();
  const zone = useZone();
  const screen = useRecord(kind, row.id) && SCREENS[kind];
  const Face = FACES[kind];
  return (
    <Touch
      accessibilityHint={screen ? undefined : 'Opens the site'}
      style={[styles.row, !isFirst && styles.later]}
      onPress={() => navigation.navigate(screen ?? 'LocationDetail', { id: screen ? row.id : row.locationId })}
    >
      <Face row={row} when={(instant) => formatWhen(instant, zone)} />
    </Touch>
  );
};

const styles = StyleSheet.create({
  row: { gap: space.tight },
  later: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colours.edge },
  badges: { gap: space.tight },
});

export default RecordRow;
