import { movesFor } from '@field-service/rules';
import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import { useMe } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';

const BUTTONS = {
  started: { title: 'Start', icon: 'play', forward: true },
  completed: { title: 'Complete', icon: 'checkmark', forward: true },
  paused: { title: 'Pause', icon: 'pause' },
  reopened: { title: 'Reopen', icon: 'refresh' },
};

// A double tap must not complete what it has just started, nor reach the row that has slid under the thumb.
const DOUBLE_TAP_MS = 400;
let lastTap = {};

const isSecondTap = (event) => {
  const [before, tap] = [lastTap, { at: Date.now(), y: event?.nativeEvent?.pageY }];
  lastTap = tap;
  return tap.at - before.at < DOUBLE_TAP_MS && Math.abs(tap.y - before.y) < 20;
};

/** The status changes that this person may make. `inRow` keeps to Start and Complete, and names the task. */
const StatusButtons = ({ task, inRow, style }) => {
  const { run } = useOperation();
  const [tapped, setTapped] = useState(null);
  const isHeld = tapped?.id === task.id;
  useEffect(() => {
    const timer = tapped && setTimeout(() => setTapped(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tapped]);

  return movesFor(useMe(), isHeld ? tapped : task).map(({ action, from, to }) => {
    const { title, icon, forward } = BUTTONS[action];
    if (inRow && !forward) return null;
    const press = (event) => {
      if (isSecondTap(event)) return;
      setTapped(task);
      run('task.status', { id: task.id, status: to, from });
    };
    return (
      <Button
        key={action}
        title={title}
        label={inRow ? `${title} ${task.title}` : title}
        icon={inRow ? undefined : icon}
        look={forward && !(inRow && action === 'started') ? 'main' : 'secondary'}
        disabled={isHeld}
        style={style}
        onPress={press}
      />
    );
  });
};

export default StatusButtons;
