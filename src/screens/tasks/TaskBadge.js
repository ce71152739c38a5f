import { STATUS_LABELS } from '@field-service/rules';
import Badge from '../../components/Badge';
import { useMe, useNow } from '../../hooks/useLocal';
import { colours } from '../../theme';
import { isNewFor } from '../../utils/tasks/task-list';

/** A task's status, or "New" for the person who has just been given it. */
const TaskBadge = ({ task }) => {
  const isNew = isNewFor(useMe()?.userId, task, useNow());
  return <Badge title={isNew ? 'New' : STATUS_LABELS[task.status]} colour={colours[isNew ? 'cream' : task.status]} />;
};

export default TaskBadge;
