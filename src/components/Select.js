import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space, surfaces } from '../theme';
import Chip from './Chip';
import Chooser from './Chooser';
import Icon from './Icon';
import Labelled from './Labelled';
import Text from './Text';
import Touch from './Touch';

/**
 * A labelled choice among `options`, as a form field or, with `chip`, as a filter that is lit unless null.
 * A `Picker` lists its own options once it is opened, and then `options` need hold only the chosen one.
 */
const Select = ({ label, options, value, onChange, error, chip, Picker = Chooser, pickerProps }) => {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.title;
  const chooser = open && (
    <Picker
      {...pickerProps}
      title={label}
      options={options}
      value={value}
      onChoose={onChange}
      onClose={() => setOpen(false)}
    />
  );
  if (chip) {
    const lit = value !== null && Boolean(chosen);
    return (
      <>
        <Chip
          title={lit ? chosen : label}
          label={`${label} filter`}
          icon="chevron-down"
          selected={lit}
          onPress={() => setOpen(true)}
        />
        {chooser}
      </>
    );
  }
  return (
    <Labelled label={label} error={error}>
      <Touch label={label} accessibilityHint={chosen} style={styles.box} onPress={() => setOpen(true)}>
        <Text numberOfLines={2} style={styles.value}>
          {chosen ?? 'Choose…'}
        </Text>
        <Icon name="chevron-down" />
      </Touch>
      {chooser}
    </Labelled>
  );
};

const styles = StyleSheet.create({
  box: {
    ...surfaces.row,
    ...surfaces.input,
    minHeight: sizes.control,
    paddingHorizontal: 12,
    paddingVertical: space.tight,
  },
  value: { flex: 1 },
});

export default Select;
