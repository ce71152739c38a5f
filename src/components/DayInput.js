import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { colours } from '../theme';
import Button from './Button';

/** Picks a calendar day, written YYYY-MM-DD. A day has no zone, so the picker is held in UTC. */
const DayInput = ({ label, value, onChange }) => {
  const picker = {
    mode: 'date',
    timeZoneName: 'UTC',
    value: new Date(`${value}T12:00:00Z`),
    onValueChange: (_, date) => onChange(date.toISOString().slice(0, 10)),
  };
  if (Platform.OS === 'android') {
    return (
      <Button
        title={value}
        label={`${label}: ${value}`}
        look="secondary"
        onPress={() => DateTimePickerAndroid.open(picker)}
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
