import { StyleSheet, View } from 'react-native';
import { colours } from '../theme';
import Text from './Text';

/** A cream disc with a name's first letter. */
const Avatar = ({ name }) => (
  <View aria-hidden style={styles.disc}>
    <Text kind="strong" colour={colours.onCream}>
      {[...name][0].toUpperCase()}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  disc: {
    minWidth: 36,
    minHeight: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.cream,
  },
});

export default Avatar;
