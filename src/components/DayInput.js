import { dayOf, nowInstant } from '@field-service/rules';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { colours } from '../theme';
import Button from './Button';

/**
 * Picks a calendar day, written YYYY-MM-DD. With no `value` it opens at `suggestion`. A day has no zone, so the picker
 * is held in UTC.
 */
const DayInput = ({ label, value, suggestion = dayOf(nowInstant(), 'local'), onChange }) => {
  const picker = {
    mode: 'date',
    timeZoneName: 'UTC',
    value: new Date(`${value || suggestion}T12:00:00Z`),
    onValueChange: (_, date) => onChange(date.toISOString().slice(0, 10)),
  };
  const isAndroid = Platform.OS === 'android';
  if (isAndroid || !value) {
    const title = value || 'Choose a date';
    return (
      <Button
        title={title}
        label={`${label}: ${title}`}
        look="secondary"
        onPress={() => (isAndroid ? DateTimePickerAndroid.open(picker) : onChange(suggestion))}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      aria-label={`${label}: ${value}`}
      display="compact"
      themeVariant="dark"
      accentColor={colours.cream}
    />
  );
};

export default DayInput;
