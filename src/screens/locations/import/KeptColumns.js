import { LIMITS, SITE_FIELD_KINDS } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { space } from '../../../theme';
import ListCard from './ListCard';
import TickRow from './TickRow';

/** The columns that no field uses, to keep as site fields. */
const KeptColumns = ({ reading: { headers, examples, unusedHeaders, kept = [] }, choices, onChoose }) => {
  const keep = choices.keep ?? kept.map(({ header }) => header);
  const columns = headers
    .map((header, index) => ({ header, example: examples[index], ...kept.find((one) => one.header === header) }))
    .filter(({ header, kind }) => kind || unusedHeaders.includes(header));
  const filled = columns.filter(({ example }) => example).map(({ header }) => header);
  const hasAll = filled.every((header) => keep.includes(header));

  const lineOf = ({ header, example, label, kind, isNew }) => {
    const isKept = keep.includes(header);
    const toggle = () => onChoose('keep', isKept ? keep.filter((one) => one !== header) : [...keep, header]);
    return (
      <View key={header} style={styles.column}>
        <TickRow label={`Keep ${header}`} isTicked={isKept} style={styles.tick} onPress={toggle}>
          <Text>{header}</Text>
          <Text kind="caption" numberOfLines={1}>
            {[isKept && label && label !== header && `Goes to ${label}`, example || 'Empty']
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </TickRow>
        {isKept && isNew && (
          <Row role="radiogroup" aria-label={`What ${header} holds`} style={styles.kinds}>
            {Object.entries(SITE_FIELD_KINDS).map(([value, title]) => (
              <Chip
                key={value}
                title={title}
                label={`${header} as ${value}`}
                role="radio"
                selected={value === (choices.kinds?.[header] ?? kind)}
                onPress={() => onChoose('kinds', { ...choices.kinds, [header]: value })}
              />
            ))}
          </Row>
        )}
      </View>
    );
  };
  return (
    <ListCard
      title="Other columns"
      hint="Tick those to keep as site fields. The rest are not imported."
      items={columns}
      first={LIMITS.siteFields}
      lineOf={lineOf}
    >
      {filled.length > 1 && (
        <TickRow label="Keep all columns" isTicked={hasAll} onPress={() => onChoose('keep', hasAll ? [] : filled)}>
          <Text kind="strong">Keep all columns</Text>
        </TickRow>
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  column: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.tight },
  tick: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  kinds: { gap: space.tight },
});

export default KeptColumns;
