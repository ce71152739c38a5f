import { movesFor } from '@field-service/rules';
import Button from '../../components/Button';
import { useMe } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';

const BUTTONS = {
  started: { title: 'Start', icon: 'play', forward: true },
  completed: { title: 'Complete', icon: 'checkmark', forward: true },
  paused: { title: 'Pause', icon: 'pause' },
  reopened: { title: 'Reopen', icon: 'refresh' },
};

/** The status changes that this person may make. `inRow` keeps to Start and Complete, and names the task. */
const StatusButtons = ({ task, inRow, style }) => {
  const { run, isPending } = useOperation();
  return movesFor(useMe(), task).map(({ action, from, to }) => {
    const { title, icon, forward } = BUTTONS[action];
    if (inRow && !forward) return null;
    return (
      <Button
        key={action}
        title={title}
        label={inRow ? `${title} ${task.title}` : title}
        icon={icon}
        look={forward && !(inRow && action === 'started') ? 'main' : 'secondary'}
        disabled={isPending}
        style={style}
        onPress={() => run('task.status', { id: task.id, status: to, from })}
      />
    );
  });
};

export default StatusButtons;
