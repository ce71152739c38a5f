import { useMutation } from '@tanstack/react-query';
import Button from '../../components/Button';
import { reopenOlderTask } from '../../services/api/older-records';
import { warn } from '../../services/platform/toast';

/** The device does not hold this task, so the server is asked directly. The next sync then brings it. */
const ReopenOlder = ({ task, style }) => {
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => reopenOlderTask(task.id),
    onError: ({ message }) => warn(message),
  });
  const busy = isPending || isSuccess;
  return <Button title="Reopen" icon="refresh" look="secondary" busy={busy} style={style} onPress={() => mutate()} />;
};

export default ReopenOlder;
