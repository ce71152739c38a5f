import DateBox from './DateBox.web';

/** Reports a day, '' when emptied, or INVALID_DATE. */
const DayInput = ({ label, value, onChange }) => (
  <DateBox kind="date" label={label} value={value ?? ''} onChange={onChange} />
);

export default DayInput;
