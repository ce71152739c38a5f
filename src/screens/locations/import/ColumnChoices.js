import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Select from '../../../components/Select';
import Text from '../../../components/Text';
import { space } from '../../../theme';
import { FIELD_LABELS } from './field-labels';

const ColumnChoices = ({ reading: { headers, examples, columns, remembered }, choices, onChoose }) => {
  const options = [
    { value: '', title: 'None' },
    ...headers.map((title, index) => ({ value: title, title, detail: examples[index] })),
  ];
  return (
    <Card title="Columns">
      <Text kind="secondary">
        {remembered && 'These start as in the last file with the same headers. '}
        Rows are matched to your sites by {columns.code ? 'code' : 'name and position'}. Use Coordinates when one column
        holds both latitude and longitude.
      </Text>
      <View style={styles.grid}>
        {Object.entries(FIELD_LABELS).map(([field, label]) => (
          <View key={field} style={styles.cell}>
            <Select
              label={`${label} column`}
              options={options}
              value={choices[field] ?? columns[field] ?? ''}
              onChange={(header) => onChoose(field, header)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 130 },
});

export default ColumnChoices;
