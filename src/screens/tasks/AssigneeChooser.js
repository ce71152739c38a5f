import { formatCount } from '@field-service/rules';
import Chooser from '../../components/Chooser';
import { useWorkload } from './useTasks';

/** Chooses a member or nobody, with how much each has already. The user id in `except` is not offered. */
const AssigneeChooser = ({ except, ...props }) => {
  const options = useWorkload()
    .filter(({ userId }) => userId !== except)
    .map(({ userId, name, pending, active, overdue }) => ({
      value: userId,
      title: name,
      detail: `${formatCount(pending + active)} open · ${formatCount(overdue)} overdue`,
    }));
  return <Chooser {...props} options={options} />;
};

export default AssigneeChooser;
