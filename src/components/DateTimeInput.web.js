import { INVALID_DATE } from '@field-service/rules';
import { useState } from 'react';
import { space } from '../theme';
import { fromWallTime, toWallTime } from '../utils/tasks/due';
import DateBox from './DateBox.web';

const isWhole = (part) => Boolean(part) && part !== INVALID_DATE;

/**
 * Reports an instant, null when the date is emptied, or INVALID_DATE. It is two inputs, because a combined one reports
 * nothing until both parts are filled in, and a date alone would be lost unseen.
 */
const DateTimeInput = ({ label, value, suggestion, zone, onChange }) => {
  const partsOf = (instant) => toWallTime(instant, zone).split('T');
  const [typed, setTyped] = useState([INVALID_DATE, '']);
  const [day, time] = value === INVALID_DATE ? typed : value ? partsOf(value) : ['', ''];

  const change = (...parts) => {
    setTyped(parts);
    if (!parts[0]) return onChange(null);
    onChange(parts.every(isWhole) ? fromWallTime(parts.join('T'), zone) : INVALID_DATE);
  };
  // Retyping the date empties it for a moment, which must not forget the time.
  const changeDay = (newDay) => change(newDay, time || typed[1] || partsOf(suggestion)[1]);
  const changeTime = (newTime) => change(day || INVALID_DATE, newTime || INVALID_DATE);
  return (
    <div style={{ display: 'grid', gridTemplateColumns: '3fr 2fr', gap: space.tight }}>
      <DateBox kind="date" label={`${label} date`} value={day} onChange={changeDay} />
      <DateBox kind="time" label={`${label} time`} value={time} onChange={changeTime} />
    </div>
  );
};

export default DateTimeInput;
