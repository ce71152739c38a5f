import { formatCount, sentenceOf } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { space } from '../../theme';

const AT_FIRST = 5;
const STEP = 100;

const Parts = ({ entry: { parts, error } }) => {
  const [count, setCount] = useState(AT_FIRST);
  const ownReasonOf = (part) => part.error && sentenceOf(part.error) !== sentenceOf(error) && sentenceOf(part.error);
  return (
    <>
      {parts.slice(0, count).map((part) => (
        <View key={part.payload.id}>
          <Text kind="cell" selectable>{`• ${part.subject}`}</Text>
          {ownReasonOf(part) ? <Text kind="caption">{ownReasonOf(part)}</Text> : null}
        </View>
      ))}
      {parts.length > count && (
        <Button
          title={`Show more (${formatCount(parts.length - count)})`}
          look="link"
          onPress={() => setCount(count + STEP)}
        />
      )}
    </>
  );
};

/** Everything that was entered for a refused entry, and of a bulk action the records that it was refused for. */
const EntryFacts = ({ entry, facts }) =>
  (facts.length > 0 || entry.parts.length > 1) && (
    <View style={styles.facts}>
      {facts.map(({ label, text }) => (
        <Row key={label} style={styles.fact}>
          <Text kind="secondary" style={styles.label}>
            {label}
          </Text>
          <Text kind="cell" selectable style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
      {entry.parts.length > 1 && <Parts entry={entry} />}
    </View>
  );

const styles = StyleSheet.create({
  facts: { gap: space.tight },
  fact: { alignItems: 'flex-start' },
  label: { width: '32%' },
  text: { flex: 1 },
});

export default EntryFacts;
