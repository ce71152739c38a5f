import { counted } from '@field-service/rules';
import { setStringAsync } from 'expo-clipboard';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useOperation } from '../../hooks/useOperation';
import { currentReplica } from '../../services/session';
import { tell } from '../../services/toast';
import { useRecords } from '../../stores/records.store';

const NOUNS = { region: 'region', location: 'site', task: 'task', note: 'note', visit: 'visit', route: 'route' };
const TYPED_FIELDS = ['name', 'title', 'code', 'type', 'address', 'description', 'notes', 'note', 'text'];

const Refused = ({ entry }) => {
  const { runMany } = useOperation();
  const payload = { ...entry.shared, ...entry.parts[0].payload };
  const typed = TYPED_FIELDS.map((field) => payload[field])
    .filter(Boolean)
    .join('\n');
  const discard = () => currentReplica().discard(entry);
  const retry = async () => (await runMany(entry.op, entry.parts, entry.shared)) && discard();
  return (
    <Card title={`${counted(entry.parts.length, NOUNS[entry.op.split('.')[0]])} not saved`}>
      <Notice>{entry.error.message}</Notice>
      {typed ? <Text selectable>{typed}</Text> : null}
      <Row wrap>
        <Button title="Retry" onPress={retry} />
        {typed ? (
          <Button title="Copy text" look="secondary" onPress={() => setStringAsync(typed).then(() => tell('Copied'))} />
        ) : null}
        <Button title="Discard" look="danger" onPress={discard} />
      </Row>
    </Card>
  );
};

const NeedsAttentionScreen = ({ navigation }) => {
  const parked = useRecords((state) => state.parked);
  return (
    <Page title="Needs attention" onBack={navigation.goBack}>
      {parked.map((entry) => (
        <Refused key={entry.id} entry={entry} />
      ))}
      {!parked.length && (
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing was refused"
          hint="Changes made offline are kept on this device and sent when there is a signal."
        />
      )}
    </Page>
  );
};

export default NeedsAttentionScreen;
