import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, radii, sizes, space, surfaces } from '../../theme';

/** A form field like `Select`, for options that cost time to list: its `Picker` is drawn only once it is opened. */
const PickField = ({ label, icon, chosen, value, onChange, error, Picker }) => {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.field}>
      <Text kind="secondary">{label}</Text>
      <Touch label={label} accessibilityHint={chosen} style={styles.box} onPress={() => setOpen(true)}>
        <Icon name={icon} colour={colours.meta} />
        <Text numberOfLines={2} colour={!chosen && colours.secondary} style={styles.chosen}>
          {chosen ?? 'Choose…'}
        </Text>
        <Icon name="chevron-down" />
      </Touch>
      {error ? (
        <Text kind="secondary" role="alert" colour={colours.danger}>
          {error}
        </Text>
      ) : null}
      {open && <Picker title={label} value={value} onChoose={onChange} onClose={() => setOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.tight },
  chosen: { flex: 1 },
  box: {
    ...surfaces.row,
    backgroundColor: colours.edge,
    borderColor: colours.inputEdge,
    borderWidth: 1,
    borderRadius: radii.field,
    paddingHorizontal: 12,
    minHeight: sizes.control,
  },
});

export default PickField;
