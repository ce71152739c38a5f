import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { colours } from '../theme';
import { formatWhen } from '../utils/format';
import Button from './Button';

const toMinute = (date) => new Date(date.getTime() - (date.getTime() % 60_000)).toISOString();

/** Picks an instant by the clocks of `zone`, whatever the phone's own is. With no `value` it opens at `suggestion`. */
const DateTimeInput = ({ label, value, suggestion, zone, onChange }) => {
  const [open, setOpen] = useState(false);
  const shown = new Date(value ?? suggestion);
  const choose = (_, date) => onChange(toMinute(date));

  // Android has no combined picker, so the time dialog follows the date dialog.
  const ask = (mode, date, onValueChange) =>
    DateTimePickerAndroid.open({ mode, value: date, timeZoneName: zone, is24Hour: true, onValueChange });
  const press = () => {
    if (Platform.OS === 'android') return ask('date', shown, (_, day) => ask('time', day, choose));
    if (!value) onChange(suggestion);
    setOpen(!value || !open);
  };

  return (
    <>
      <Button
        title={value ? formatWhen(value, zone) : 'Choose date and time'}
        accessibilityHint={label}
        icon="calendar-outline"
        look="secondary"
        onPress={press}
      />
      {open && value ? (
        <DateTimePicker
          mode="datetime"
          display="spinner"
          themeVariant="dark"
          textColor={colours.cream}
          timeZoneName={zone}
          value={shown}
          onValueChange={choose}
        />
      ) : null}
    </>
  );
};

export default DateTimeInput;
