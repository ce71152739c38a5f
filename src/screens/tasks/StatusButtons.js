import { answersOf, movesFor } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { useMeAt } from '../../hooks/useAccess';
import { useOperation } from '../../hooks/useOperation';
import { warn } from '../../services/platform/toast';
import { livePoint } from '../../services/position/position';
import { useRecords } from '../../stores/records.store';
import { completeTask, logChecklistVisit, precise, readyChecklist } from '../checklist/finishing';

const BUTTONS = {
  started: { title: 'Start', icon: 'play', forward: true },
  completed: { title: 'Complete', icon: 'checkmark', forward: true },
  paused: { title: 'Pause', icon: 'pause' },
  reopened: { title: 'Reopen', icon: 'refresh' },
};

/**
 * The status changes that this person may make. `inRow` keeps to Start and Complete, and names the task. `onHoldUp` is
 * told when the checklist stops a completion. Without it, the task's screen opens.
 */
const StatusButtons = ({ task, inRow, style, onHoldUp }) => {
  const navigation = useNavigation();
  const me = useMeAt(task.locationId);
  const { run } = useOperation();

  const openChecklist = ({ message }) => {
    warn(message);
    navigation.navigate('TaskDetail', { id: task.id });
  };
  const complete = async () => {
    const holdUp = await readyChecklist(run, task);
    if (holdUp) return (onHoldUp ?? openChecklist)(holdUp);
    const point = precise(livePoint());
    const answers = answersOf(useRecords.getState().records, task.id);
    // If the app ends between the two, the task is plainly still open, and completing it again logs no second visit.
    await logChecklistVisit(run, { task, answers, userId: me.userId, point });
    await completeTask(run, task, point);
  };

  return movesFor(me, task).map(({ action, from, to }) => {
    const { title, icon, forward } = BUTTONS[action];
    if (inRow && !forward) return null;
    return (
      <Button
        key={action}
        title={title}
        label={inRow ? `${title} ${task.title}` : title}
        icon={inRow ? undefined : icon}
        look={forward && !(inRow && action === 'started') ? 'main' : 'secondary'}
        style={style}
        onPress={() => (to === 'completed' ? complete() : run('task.status', { id: task.id, status: to, from }))}
      />
    );
  });
};

export default StatusButtons;
