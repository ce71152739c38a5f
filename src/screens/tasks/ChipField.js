import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { space } from '../../theme';

/** A form field whose `choices`, each `{value, title}`, take one tap. Children come after them. */
const ChipField = ({ label, choices, value, onChange, error, children }) => (
  <View style={styles.field}>
    <Text kind="secondary">{label}</Text>
    <Row wrap style={styles.field}>
      {choices.map(({ value: own, ...words }) => (
        <Chip key={words.title} {...words} selected={value === own} onPress={() => onChange(own)} />
      ))}
    </Row>
    {children}
    <Notice>{error}</Notice>
  </View>
);

const styles = StyleSheet.create({ field: { gap: space.tight } });

export default ChipField;
