import { counted } from '@field-service/rules';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useInput } from '../../hooks/useInput';
import { useCan } from '../../hooks/useLocal';
import { useProgramme } from '../../hooks/useProgrammes';
import { REPEATS } from '../../utils/programmes/repeats';
import { describeInterval } from '../../utils/programmes/words';

const OPTIONS = [
  { value: null, title: 'Does not repeat' },
  ...Object.entries(REPEATS).map(([value, { every }]) => ({ value, title: describeInterval(every) })),
];

const explain = ({ every, leadDays }) =>
  `The next task is due ${counted(every.count, every.unit)} after this one is done, and appears ${leadDays ? `${counted(leadDays, 'day')} before that` : 'on that day'}.`;

/** The `repeat` of a task's form. */
const RepeatField = ({ control, task }) => {
  const repeat = useInput(control, 'repeat');
  const programme = useProgramme(task?.programmeId);
  if (!useCan('programme.manage')) return null;
  if (programme) {
    return (
      <Text kind="secondary">{`Changes here are to this task only. The programme ${programme.title} still decides when the site is overdue.`}</Text>
    );
  }
  return (
    <>
      <Select label="Repeat" options={OPTIONS} {...repeat} />
      {repeat.value ? <Text kind="secondary">{explain(REPEATS[repeat.value])}</Text> : null}
    </>
  );
};

export default RepeatField;
