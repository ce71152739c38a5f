import { REMINDER_OFFSETS_MIN } from '@field-service/rules';
import ChipField from '../../components/ChipField';
import { REMINDER_LABELS } from '../../utils/tasks/due';

const CHOICES = [
  { value: null, title: 'None', label: 'No reminder' },
  ...REMINDER_OFFSETS_MIN.map((value) => ({ value, title: REMINDER_LABELS[value] })),
];

const ReminderField = (props) => <ChipField label="Reminder, before it is due" choices={CHOICES} {...props} />;

export default ReminderField;
