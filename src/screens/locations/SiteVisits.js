import { KEPT_DAYS } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useIsPending, useNameOf, useZone } from '../../hooks/useLocal';
import { useOlder } from '../../hooks/useOlder';
import { colours, space } from '../../theme';
import { formatWhen, OUTCOME_LABELS } from '../../utils/format';

const SHOWN = 10;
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

/** A site's last visits. `visits` are those on this device, newest first, and the server fills up with older ones. */
const SiteVisits = ({ visits: held }) => {
  // A device holds each site's latest visit, so a site with none here has none at all.
  const older = useOlder(
    'visits',
    { locationId: held[0]?.locationId, limit: SHOWN },
    held.length > 0 && held.length < SHOWN,
  );
  const visits = [...held, ...older.items.filter(({ id }) => !held.some((visit) => visit.id === id))].slice(0, SHOWN);
  return (
    <Card title="Recent visits">
      {visits.map((visit) => (
        <Visit key={visit.id} visit={visit} />
      ))}
      {!visits.length && <Text kind="secondary">No visits to show yet.</Text>}
      {older.error && <Text kind="caption">{`Visits from more than ${KEPT_DAYS} days ago need a connection.`}</Text>}
    </Card>
  );
};

const styles = StyleSheet.create({ visit: { gap: space.tight, paddingVertical: space.tight } });

export default SiteVisits;
