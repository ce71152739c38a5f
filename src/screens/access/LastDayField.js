import { addDays, dayOf, endOfDay, hasAccessEnded, INVALID_DATE } from '@field-service/rules';
import ChipField from '../../components/ChipField';
import DayInput from '../../components/DayInput';
import Text from '../../components/Text';
import { useNow, useZone } from '../../hooks/useLocal';
import { colours } from '../../theme';

const USUAL_DAYS = 30;

const CHOICES = [
  { value: false, title: 'No last day' },
  { value: true, title: 'Set a last day' },
];

/** The last day of someone's access. Its value is their `accessUntil`, the end of that day in the workspace's zone. */
const LastDayField = ({ value, onChange, error }) => {
  const [now, zone] = [useNow(), useZone()];
  const isDay = Boolean(value) && value !== INVALID_DATE;
  const isPast = isDay && hasAccessEnded({ accessUntil: value }, now);
  const setDay = (day) => onChange(day && day !== INVALID_DATE ? endOfDay(day, zone) : INVALID_DATE);
  const choose = (isWanted) => {
    if (!isWanted) onChange(null);
    else if (!value) setDay(addDays(dayOf(now, zone), USUAL_DAYS));
  };
  return (
    <ChipField label="How long for" choices={CHOICES} value={Boolean(value)} onChange={choose} error={error}>
      {value ? <DayInput label="Last day" value={isDay ? dayOf(value, zone) : value} onChange={setDay} /> : null}
      {isDay && !error && (
        <Text kind="secondary" colour={isPast ? colours.warning : undefined}>
          {isPast
            ? 'That day has passed, so they have no access. A later day lets them back in.'
            : 'When that day ends, their app closes the workspace, even with no signal.'}
        </Text>
      )}
    </ChipField>
  );
};

export default LastDayField;
