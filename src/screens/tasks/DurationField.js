import Select from '../../components/Select';
import { formatMinutes } from '../../utils/tasks/due';

const USUAL_MINUTES = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480];

const DurationField = (props) => {
  const minutes = [...new Set([...USUAL_MINUTES, props.value])].sort((a, b) => a - b);
  return (
    <Select label="Duration" options={minutes.map((value) => ({ value, title: formatMinutes(value) }))} {...props} />
  );
};

export default DurationField;
