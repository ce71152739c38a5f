import { INVALID_DATE } from '@field-service/rules';
import { useEffect, useRef, useState } from 'react';
import { colours, radii, sizes, space, type } from '../theme';
import Text from './Text';

const RANGES = { date: { min: '1800-01-01', max: '2199-12-31' }, time: {} };
const ERRORS = { date: 'Enter a real date, with a four-digit year.', time: 'Enter the hour and the minutes.' };

/** The browser's `date` or `time` input. Its value is '' when empty, and INVALID_DATE when half typed or impossible. */
const DateBox = ({ kind, label, value, onChange }) => {
  const input = useRef(null);
  const [isTyping, setTyping] = useState(false);
  const isInvalid = value === INVALID_DATE;
  // The input keeps its own text, which a browser does not give out until it is a whole date.
  useEffect(() => {
    if (!isTyping && !isInvalid) input.current.value = value;
  }, [value, isTyping, isInvalid]);

  // For the same reason there is no change event for a half-typed date, so each key is followed up.
  const report = ({ target }) => {
    const typed = target.validity.valid ? target.value : INVALID_DATE;
    if (typed !== value) onChange(typed);
  };
  const leave = (event) => {
    if (isTyping) report(event);
    setTyping(false);
  };
  const showsError = isInvalid && !isTyping;
  return (
    <div style={styles.box}>
      <input
        ref={input}
        type={kind}
        {...RANGES[kind]}
        aria-label={label}
        aria-invalid={showsError}
        onChange={report}
        onKeyDown={() => setTyping(true)}
        onKeyUp={isTyping ? report : undefined}
        onBlur={leave}
        style={{ ...styles.input, borderColor: showsError ? colours.danger : colours.inputEdge }}
      />
      {isInvalid && (
        <Text kind="secondary" role={showsError ? 'alert' : undefined} colour={showsError && colours.danger}>
          {ERRORS[kind]}
        </Text>
      )}
    </div>
  );
};

const styles = {
  box: { display: 'flex', flexDirection: 'column', gap: space.tight, minWidth: 0 },
  input: {
    ...type.body,
    outlineColor: colours.active,
    boxSizing: 'border-box',
    width: '100%',
    minHeight: sizes.control,
    padding: '0 8px',
    borderWidth: 1,
    borderStyle: 'solid',
    borderRadius: radii.field,
    backgroundColor: colours.edge,
    colorScheme: 'dark',
  },
};

export default DateBox;
