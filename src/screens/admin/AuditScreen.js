import { counted } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Failure from '../../components/Failure';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useNameOf, useZone } from '../../hooks/useLocal';
import { usePagedList } from '../../hooks/usePagedList';
import { fetchAuditPage } from '../../services/api/team';
import { space } from '../../theme';
import { scopeWords } from '../../utils/access';
import { formatDate, formatWhen } from '../../utils/format';
import AdminPage from './AdminPage';

const lastDayOf = (instant, zone) => (instant ? formatDate(instant, zone) : 'none');

const inviteLimitsOf = ({ regionNames, accessUntil, zone }) => {
  const limits = [regionNames && scopeWords(regionNames), accessUntil && `last day ${lastDayOf(accessUntil, zone)}`];
  return limits.some(Boolean) ? ` (${limits.filter(Boolean).join('; ')})` : '';
};

const DEEDS = {
  'member.join': ({ role }) => `joined as ${role}`,
  'member.role': ({ subject, from, role }) => `changed ${subject} from ${from} to ${role}`,
  'member.regions': ({ subject, fromNames, regionNames }) =>
    `changed the sites that ${subject} sees from ${scopeWords(fromNames)} to ${scopeWords(regionNames)}`,
  'member.lastDay': ({ subject, from, accessUntil, zone }) =>
    `changed the last day of ${subject} from ${lastDayOf(from, zone)} to ${lastDayOf(accessUntil, zone)}`,
  'member.remove': ({ subject }) => `removed ${subject}`,
  'member.leave': () => 'deleted their account',
  'invite.create': ({ role, name, count, ...terms }) =>
    count
      ? `invited ${counted(count, 'person', 'people')} to the ${role} role${inviteLimitsOf(terms)}`
      : `created an invite${name ? ` for ${name}` : ''} for the ${role} role${inviteLimitsOf(terms)}`,
  'invite.revoke': ({ role }) => `revoked an invite for the ${role} role`,
  'reset.issue': ({ subject }) => `issued a reset code for ${subject}`,
  'reset.use': () => 'set a new password with a reset code',
  'workspace.update': () => 'changed the workspace settings',
  'sites.import': () => 'imported sites',
  'sites.undoImport': () => 'undid an import of sites',
  'sites.export': () => 'exported the site list',
  'siteField.delete': ({ name }) => `deleted the site field ${name}`,
  'programme.create': ({ name }) => `set up the programme ${name}`,
  'programme.update': ({ name }) => `changed the programme ${name}`,
  'programme.exclude': ({ name }) => `excluded a site from the programme ${name}`,
  'programme.delete': ({ name }) => `deleted the programme ${name}`,
  'report.export': () => 'exported a report',
  'csv.export': ({ name }) => `exported ${name} as CSV`,
  'apiKey.create': ({ name, readOnly }) => `created ${readOnly ? 'a read-only' : 'an'} API key for ${name}`,
  'apiKey.revoke': ({ name }) => `revoked the API key for ${name}`,
  'task.delete': ({ name }) => `removed the task ${name}`,
  'task.restore': ({ name }) => `restored the task ${name}`,
  'location.delete': ({ name }) => `deleted the site ${name}`,
};

const Entry = ({ entry: { actorId, action, details, at } }) => {
  const zone = useZone();
  const actor = useNameOf(actorId) ?? 'Someone';
  const subject = useNameOf(details.userId) ?? 'someone';
  return (
    <Row style={styles.entry}>
      <Avatar name={actor} />
      <View style={styles.words}>
        <Text>{`${actor} ${DEEDS[action]?.({ ...details, subject, zone }) ?? action}`}</Text>
        <Text kind="caption">{formatWhen(at, zone)}</Text>
      </View>
    </Row>
  );
};

const AuditScreen = () => {
  const log = usePagedList(['audit'], fetchAuditPage);
  const entries = log.data;
  return (
    <AdminPage title="Audit log">
      {log.isPending && <Skeleton />}
      {entries?.length === 0 && (
        <EmptyState icon="document-text-outline" title="Nothing yet" hint="Changes to the team will be listed here." />
      )}
      {entries?.length > 0 && (
        <Card>
          {entries.map((entry) => (
            <Entry key={entry.id} entry={entry} />
          ))}
        </Card>
      )}
      <Failure error={log.error} onRetry={log.refetch} />
      {log.hasNextPage && (
        <Button title="Show older" look="secondary" busy={log.isFetching} onPress={() => log.fetchNextPage()} />
      )}
    </AdminPage>
  );
};

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start', paddingVertical: space.tight },
  words: { flex: 1 },
});

export default AuditScreen;
