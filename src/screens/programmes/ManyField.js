import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import Chooser from '../../components/Chooser';
import Labelled from '../../components/Labelled';
import Row from '../../components/Row';
import { space } from '../../theme';
import { toggled } from '../../utils/lists';

const MOST_CHIPS = 8;

/** Chooses any number of `options`, each `{value, title}`. Choosing none means all, which is the chip titled `all`. */
const ManyField = ({ label, all, options, value: chosen, onChange, error }) => {
  const [isAdding, setAdding] = useState(false);
  const isChosen = ({ value }) => chosen.includes(value);
  const toggle = (value) => onChange(toggled(chosen, value));
  const isLong = options.length > MOST_CHIPS;
  if (!options.length) return null;
  return (
    <Labelled label={label} error={error}>
      <Row wrap role="group" aria-label={label} style={styles.chips}>
        <Chip title={all} selected={!chosen.length} onPress={() => onChange([])} />
        {(isLong ? options.filter(isChosen) : options).map((option) => (
          <Chip
            key={option.value}
            title={option.title}
            selected={isChosen(option)}
            onPress={() => toggle(option.value)}
          />
        ))}
        {isLong && (
          <Chip
            title="Choose"
            label={`Choose ${label.toLowerCase()}`}
            icon="add"
            role="button"
            onPress={() => setAdding(true)}
          />
        )}
      </Row>
      {isAdding && (
        <Chooser
          title={label}
          options={options.filter((one) => !isChosen(one))}
          onChoose={toggle}
          onClose={() => setAdding(false)}
        />
      )}
    </Labelled>
  );
};

const styles = StyleSheet.create({ chips: { gap: space.tight } });

export default ManyField;
