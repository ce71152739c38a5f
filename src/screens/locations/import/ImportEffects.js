import { formatCount } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import { canShowMap } from '../../../components/map/map-support';
import Text from '../../../components/Text';
import { radii } from '../../../theme';
import PointsMap from '../../map/PointsMap';
import ChangeLine from './ChangeLine';
import ListCard from './ListCard';

const changeLineOf = (change, index, all) => (
  <View key={index}>
    {change.row !== all[index - 1]?.row && <Text kind="strong">{`Row ${change.row}: ${change.name}`}</Text>}
    <ChangeLine change={change} />
  </View>
);

const missingLineOf = ({ id, name, code }) => <Text key={id}>{code ? `${name} · ${code}` : name}</Text>;

/** What the file changes, the sites that it no longer has, and where its new and moved sites would be. */
const ImportEffects = ({ report: { changes, changeCount, missing, missingCount, positions, positionCount } }) => (
  <>
    <ListCard title="Changes" items={changes} total={changeCount} lineOf={changeLineOf} />
    <ListCard
      title={`Not in this file (${formatCount(missingCount)})`}
      hint="An earlier file with these headers had these sites. They stay as they are."
      items={missing}
      total={missingCount}
      lineOf={missingLineOf}
    />
    {positions.length > 0 && canShowMap() && (
      <Card title="New positions">
        <View style={styles.map}>
          <PointsMap points={positions} />
        </View>
        {positionCount > positions.length && (
          <Text kind="caption">{`The map shows ${formatCount(positions.length)} of ${formatCount(positionCount)}, from all through the file.`}</Text>
        )}
      </Card>
    )}
  </>
);

const styles = StyleSheet.create({ map: { height: 380, borderRadius: radii.tile, overflow: 'hidden' } });

export default ImportEffects;
