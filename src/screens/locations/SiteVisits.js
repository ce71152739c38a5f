import { DECLARATIONS } from '@field-service/rules';
import Card from '../../components/Card';
import Text from '../../components/Text';
import VisitRow from '../../components/VisitRow';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useMe, useZone } from '../../hooks/useLocal';
import { useOlder } from '../../hooks/useOlder';
import { formatWhen } from '../../utils/format';
import Photos from '../photos/Photos';
import PendingBadge from '../shared/PendingBadge';

const SHOWN = 10;

const Visit = ({ visit, isFirst }) => {
  const zone = useZone();
  const name = useAuthorName(visit.userId);
  const isOwn = useMe()?.userId === visit.userId;
  return (
    <>
      <VisitRow visit={visit} title={name} detail={formatWhen(visit.at, zone)} isFirst={isFirst}>
        <PendingBadge id={visit.id} />
      </VisitRow>
      <Photos
        target={{ visitId: visit.id }}
        name={`the visit of ${formatWhen(visit.at, zone)}`}
        mayAdd={isOwn && isFirst}
        compact
      />
    </>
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
  const missing = older.items.filter(({ id }) => !held.some((visit) => visit.id === id));
  const visits = [...held, ...missing].sort((a, b) => Date.parse(b.at) - Date.parse(a.at)).slice(0, SHOWN);
  return (
    <Card title="Recent visits">
      {visits.map((visit, index) => (
        <Visit key={visit.id} isFirst={!index} visit={visit} />
      ))}
      {!visits.length && <Text kind="secondary">No visits to show yet.</Text>}
      {older.error && (
        <Text kind="caption">{`Visits from more than ${DECLARATIONS.visits.keptDays} days ago need a connection.`}</Text>
      )}
    </Card>
  );
};

export default SiteVisits;
