import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useIsPending, useNameOf, useZone } from '../../hooks/useLocal';
import { colours, space } from '../../theme';
import { formatWhen, OUTCOME_LABELS } from '../../utils/format';

const OUTCOME_COLOURS = { done: colours.completed, issue: colours.danger, no_access: colours.warning };

const Visit = ({ visit }) => {
  const zone = useZone();
  const name = useNameOf(visit.userId);
  const isPending = useIsPending(visit.id);
  return (
    <View style={styles.visit}>
      <Row wrap>
        <Badge title={OUTCOME_LABELS[visit.outcome]} colour={OUTCOME_COLOURS[visit.outcome]} />
        <Text kind="label">{name ?? 'Former member'}</Text>
        {isPending && <Badge title="Pending sync" colour={colours.warning} />}
      </Row>
      {visit.note ? <Text>{visit.note}</Text> : null}
      <Text kind="caption">{formatWhen(visit.at, zone)}</Text>
    </View>
  );
};

const SiteVisits = ({ visits }) => (
  <Card title="Recent visits">
    {visits.map((visit) => (
      <Visit key={visit.id} visit={visit} />
    ))}
    {!visits.length && <Text kind="secondary">No visits to show yet.</Text>}
  </Card>
);

const styles = StyleSheet.create({ visit: { gap: space.tight, paddingVertical: space.tight } });

export default SiteVisits;
