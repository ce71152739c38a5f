import { INVALID_DATE } from '@field-service/rules';
import ChipField from '../../components/ChipField';
import DateTimeInput from '../../components/DateTimeInput';
import Notice from '../../components/Notice';
import { useNow, useZone } from '../../hooks/useLocal';
import { colours } from '../../theme';
import { quickDueChoices } from '../../utils/tasks/due';

const KEEP = { title: 'Keep', label: 'Keep due dates', value: undefined };

/** With `canKeep`, an undefined value leaves each task's date as it is. */
const DueField = ({ canKeep, ...props }) => {
  const { value, onChange } = props;
  const zone = useZone();
  const now = useNow();
  const quick = quickDueChoices(now, zone);
  const place = zone.split('/').at(-1).replace(/_/g, ' ');
  const choices = [...(canKeep ? [KEEP] : []), ...quick, { title: 'No date', value: null }];
  // Emptying the box must not wipe the dates of many tasks: only "No date" does that.
  const type = (typed) => onChange(typed ?? (canKeep ? undefined : null));
  return (
    <ChipField label={`Due, in ${place} time`} choices={choices} {...props}>
      <DateTimeInput label="Due" value={value} suggestion={quick[0].value} zone={zone} onChange={type} />
      <Notice colour={colours.warning}>
        {value && value !== INVALID_DATE && value < now && 'That time has passed.'}
      </Notice>
    </ChipField>
  );
};

export default DueField;
