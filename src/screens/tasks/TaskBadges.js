import { isOverdue } from '@field-service/rules';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import { useIsPending, useNow } from '../../hooks/useLocal';
import { colours, space } from '../../theme';
import { STATUS_LABELS } from '../../utils/format';

const TaskBadges = ({ task, isNew }) => {
  const now = useNow();
  const isPending = useIsPending(task.id);
  return (
    <Row wrap style={styles.badges}>
      <Badge title={STATUS_LABELS[task.status]} colour={colours[task.status]} />
      {isOverdue(task, now) && <Badge title="Overdue" colour={colours.danger} />}
      {isNew && <Badge title="New" colour={colours.cream} />}
      {isPending && <Badge title="Pending sync" colour={colours.warning} />}
    </Row>
  );
};

const styles = StyleSheet.create({ badges: { gap: space.tight, flexShrink: 1 } });

export default TaskBadges;
