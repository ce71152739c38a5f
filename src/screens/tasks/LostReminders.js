import { counted } from '@field-service/rules';
import Notice from '../../components/Notice';
import { useNow } from '../../hooks/useLocal';
import { colours } from '../../theme';
import { losesReminder } from '../../utils/tasks/due';

/** Warns of the reminders that could never come if these tasks were due at `dueAt`. */
const LostReminders = ({ tasks, dueAt }) => {
  const now = useNow();
  const count = tasks.filter((task) => losesReminder(task, dueAt, now)).length;
  const reason = dueAt ? 'would fall in the past, and' : 'would have no date, and';
  return (
    <Notice colour={colours.warning}>
      {count > 0 && `${counted(count, 'reminder')} ${reason} will be turned off.`}
    </Notice>
  );
};

export default LostReminders;
