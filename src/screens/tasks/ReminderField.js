import { REMINDER_OFFSETS_MIN } from '@field-service/rules';
import { REMINDER_LABELS } from '../../utils/due';
import ChipField from './ChipField';

const CHOICES = [
  { value: null, title: 'None', label: 'No reminder' },
  ...REMINDER_OFFSETS_MIN.map((value) => ({ value, title: REMINDER_LABELS[value] })),
];

const ReminderField = (props) => <ChipField label="Reminder, before it is due" choices={CHOICES} {...props} />;

export default ReminderField;
