import { counted, formatCount } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import Text from '../../components/Text';
import { useChoices } from '../../hooks/useLocal';
import { useProgrammeSites } from '../../hooks/useProgrammes';
import { colours, space } from '../../theme';
import { COMPLIANCE_STATES } from '../../utils/programmes/compliance';
import { NO_REGION } from '../../utils/sites/site-search';
import ShareRow from './ShareRow';

/** A programme's sites by state and by region. Each figure opens its list. */
const ProgrammeShares = ({ programme }) => {
  const navigation = useNavigation();
  const { all, byRegion } = useProgrammeSites(programme);
  const regions = [...useChoices('regions'), NO_REGION].filter(({ id }) => byRegion.has(id));
  const open = (filters) => navigation.navigate('ProgrammeSites', { id: programme.id, ...filters });
  if (!all.total)
    return <Text kind="secondary">No sites yet. Those that it covers join a few seconds after a sync.</Text>;
  return (
    <>
      <Row style={styles.tiles}>
        {COMPLIANCE_STATES.map(({ id, title, colour }) => (
          <StatTile
            key={id}
            label={title}
            figure={formatCount(all[id])}
            colour={colours[colour]}
            onPress={() => open({ compliance: id })}
          />
        ))}
      </Row>
      <Card>
        <ShareRow title={counted(all.total, 'site')} counts={all} onPress={() => open()} />
      </Card>
      {regions.length > 1 && (
        <Card title="By region">
          {regions.map(({ id, name }) => (
            <ShareRow key={id} title={name} counts={byRegion.get(id)} onPress={() => open({ regionId: id })} />
          ))}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({ tiles: { gap: space.tight, alignItems: 'stretch' } });

export default ProgrammeShares;
