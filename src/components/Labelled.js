import { StyleSheet, View } from 'react-native';
import { colours, space } from '../theme';
import Text from './Text';

/** A form control with its `label` above and its `error` below. */
const Labelled = ({ label, error, style, children }) => (
  <View style={[styles.field, style]}>
    <Text kind="secondary">{label}</Text>
    {children}
    {error ? (
      <Text kind="secondary" role="alert" colour={colours.danger}>
        {error}
      </Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({ field: { gap: space.tight } });

export default Labelled;
