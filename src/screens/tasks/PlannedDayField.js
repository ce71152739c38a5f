import { dayOf } from '@field-service/rules';
import ChipField from '../../components/ChipField';
import DayInput from '../../components/DayInput';
import { useNow, useZone } from '../../hooks/useLocal';

const CHOICES = [
  { title: 'Keep', label: 'Keep planned days', value: undefined },
  { title: 'Not planned', value: null },
];

/** The day on which many tasks are to be done. An undefined value leaves each as it is. */
const PlannedDayField = ({ value, onChange }) => (
  <ChipField label="Planned day" choices={CHOICES} value={value} onChange={onChange}>
    <DayInput
      label="Planned date"
      value={value}
      suggestion={dayOf(useNow(), useZone())}
      onChange={(day) => onChange(day || undefined)}
    />
  </ChipField>
);

export default PlannedDayField;
