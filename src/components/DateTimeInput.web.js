import { useState } from 'react';
import { colours, radii, sizes, type } from '../theme';
import { fromWallTime, toWallTime } from '../utils/due';

const DateTimeInput = ({ label, value, zone, onChange }) => {
  // While it is being typed in, the field keeps its own text: a half-typed date has no instant.
  const [typed, setTyped] = useState(null);
  const change = ({ target }) => {
    setTyped(target.value);
    onChange(fromWallTime(target.value, zone));
  };
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="9999-12-31T23:59"
      value={typed ?? (value ? toWallTime(value, zone) : '')}
      onChange={change}
      onBlur={() => setTyped(null)}
      style={style}
    />
  );
};

const style = {
  ...type.body,
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.control,
  padding: '0 12px',
  border: `1px solid ${colours.inputEdge}`,
  borderRadius: radii.field,
  backgroundColor: colours.edge,
  colorScheme: 'dark',
};

export default DateTimeInput;
export { style as inputStyle };
