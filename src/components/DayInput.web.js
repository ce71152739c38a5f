import { inputStyle } from './DateTimeInput.web';

// The value is empty while a part of the date is missing.
const DayInput = ({ label, value, onChange }) => (
  <input
    type="date"
    aria-label={label}
    max="9999-12-31"
    value={value}
    onChange={({ target }) => onChange(target.value)}
    style={{ ...inputStyle, width: '100%' }}
  />
);

export default DayInput;
