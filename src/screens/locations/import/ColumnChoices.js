import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Select from '../../../components/Select';
import Text from '../../../components/Text';
import { space } from '../../../theme';

const FIELDS = {
  name: 'Name',
  code: 'Code',
  lat: 'Latitude',
  lng: 'Longitude',
  coordinates: 'Coordinates',
  type: 'Type',
  region: 'Region',
  address: 'Address',
  notes: 'Notes',
  radiusM: 'Radius',
};

const ColumnChoices = ({ reading: { headers, examples, columns }, choices, onChoose }) => {
  const options = [
    { value: '', title: 'None' },
    ...headers.map((title, index) => ({ value: title, title, detail: examples[index] })),
  ];
  return (
    <Card title="Columns">
      <Text kind="secondary">
        Rows are matched to your sites by {columns.code ? 'code' : 'name and position'}. Use Coordinates when one column
        holds both latitude and longitude.
      </Text>
      <View style={styles.grid}>
        {Object.entries(FIELDS).map(([field, label]) => (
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
