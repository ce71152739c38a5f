import { useState } from 'react';
import { colours, radii, sizes, space, type } from '../theme';
import { fromWallTime, toWallTime } from '../utils/tasks/due';

// While it is being typed in, a field keeps its own text: a half-typed date or time has no instant.
const Input = ({ value, onChange, ...props }) => {
  const [typed, setTyped] = useState(null);
  const change = ({ target }) => {
    setTyped(target.value);
    onChange(target.value);
  };
  return <input {...props} value={typed ?? value} onChange={change} onBlur={() => setTyped(null)} style={style} />;
};

// A combined field reports nothing until both parts are filled in, so a date alone would be lost unseen.
const DateTimeInput = ({ label, value, suggestion, zone, onChange }) => {
  // Retyping the date empties it for a moment, which must not forget the time.
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const [day, time] = toWallTime(value ?? last ?? suggestion, zone).split('T');
  return (
    <div style={{ display: 'flex', flexWrap: 'wrap', gap: space.tight }}>
      <Input
        type="date"
        aria-label={`${label} date`}
        max="9999-12-31"
        value={value ? day : ''}
        onChange={(typed) => onChange(typed ? fromWallTime(`${typed}T${time}`, zone) : null)}
      />
      <Input
        type="time"
        aria-label={`${label} time`}
        value={value ? time : ''}
        onChange={(typed) => typed && onChange(fromWallTime(`${day}T${typed}`, zone))}
      />
    </div>
  );
};

const style = {
  ...type.body,
  outlineColor: colours.active,
  boxSizing: 'border-box',
  flexGrow: 1,
  minHeight: sizes.control,
  padding: '0 8px',
  border: `1px solid ${colours.inputEdge}`,
  borderRadius: radii.field,
  backgroundColor: colours.edge,
  colorScheme: 'dark',
};

export default DateTimeInput;
export { style as inputStyle };
