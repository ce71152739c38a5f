import { formatCount, LIMITS } from '@field-service/rules';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Text from '../../../components/Text';

const ROWS = [
  ['Name', 'Latitude', 'Longitude'],
  ['North mast', '52.4121', '-1.5103'],
  ['Depot', '53°12′N', '2°24′W'],
];

const FileExample = () => (
  <Card title="One site a row">
    {ROWS.map((cells, index) => (
      <Row key={index}>
        {cells.map((cell) => (
          <Text key={cell} kind={index ? 'secondary' : 'label'} style={styles.cell}>
            {cell}
          </Text>
        ))}
      </Row>
    ))}
    <Text kind="caption">
      {`Code, type, region, address, notes and radius are optional, and any other column can be kept. Columns can have any name and order. Up to ${formatCount(LIMITS.importRows)} rows.`}
    </Text>
  </Card>
);

const styles = StyleSheet.create({ cell: { flex: 1 } });

export default FileExample;
