import { StyleSheet } from 'react-native';
import { space } from '../theme';
import Chip from './Chip';
import Labelled from './Labelled';
import Row from './Row';

/** A form field whose `choices`, each `{value, title}`, take one tap. Children come after them. */
const ChipField = ({ label, choices, value, onChange, error, children }) => (
  <Labelled label={label} error={error}>
    <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map(({ value: own, ...words }) => (
        <Chip key={words.title} role="radio" {...words} selected={value === own} onPress={() => onChange(own)} />
      ))}
    </Row>
    {children}
  </Labelled>
);

const styles = StyleSheet.create({ chips: { gap: space.tight } });

export default ChipField;
