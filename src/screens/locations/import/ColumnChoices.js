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

const ENCODINGS = {
  'utf-8': 'UTF-8',
  'utf-16': 'UTF-16',
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1253': 'Greek',
  'windows-1251': 'Cyrillic',
};

const ColumnChoices = ({ layout: { headers, columns, encoding }, choices, onChoose }) => {
  const options = [{ value: '', title: 'Not imported' }, ...headers.map((title) => ({ value: title, title }))];
  const encodings = Object.entries({ [encoding]: encoding, ...ENCODINGS }).map(([value, title]) => ({ value, title }));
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
      {encoding ? (
        <Select
          label="Text encoding"
          options={encodings}
          value={choices.encoding ?? encoding}
          onChange={(value) => onChoose('encoding', value)}
        />
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 130 },
});

export default ColumnChoices;
