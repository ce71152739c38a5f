import ChipField from '../../components/ChipField';
import DateTimeInput from '../../components/DateTimeInput';
import Notice from '../../components/Notice';
import { useNow, useZone } from '../../hooks/useLocal';
import { colours } from '../../theme';
import { quickDueChoices } from '../../utils/tasks/due';

const DueField = (props) => {
  const { value, onChange } = props;
  const zone = useZone();
  const now = useNow();
  const quick = quickDueChoices(now, zone);
  const place = zone.split('/').at(-1).replace(/_/g, ' ');
  return (
    <ChipField label={`Due, in ${place} time`} choices={[...quick, { title: 'No date', value: null }]} {...props}>
      <DateTimeInput label="Due" value={value} suggestion={quick[0].value} zone={zone} onChange={onChange} />
      <Notice colour={colours.warning}>{value && value < now && 'That time has passed.'}</Notice>
    </ChipField>
  );
};

export default DueField;
