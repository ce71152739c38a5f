import { counted } from '@field-service/rules';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Fact from '../../components/Fact';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { currentReplica } from '../../services/session/session';
import { useRecords } from '../../stores/records.store';
import { countUnsent, describeEntry, groupRefused } from '../../utils/outbox-entries';
import RefusedWork from './RefusedWork';

const WAITING_SHOWN = 20;

const NeedsAttentionScreen = ({ navigation }) => {
  const parked = useRecords((state) => state.parked);
  const unsent = useRecords((state) => state.waiting).filter(({ sent }) => !sent);
  return (
    <Page title="Needs attention" onBack={navigation.goBack}>
      {groupRefused(parked).map((entries) => (
        <RefusedWork key={entries[0].id} entries={entries} />
      ))}
      {!parked.length && !unsent.length && (
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing was refused"
          hint="Changes made offline are kept on this device and sent when there is a signal."
        />
      )}
      {unsent.length > 0 && (
        <Card title={`${counted(countUnsent(unsent), 'change')} to send`}>
          <Text kind="secondary">Kept on this device, and sent as soon as there is a signal.</Text>
          {unsent.slice(0, WAITING_SHOWN).map((entry) => (
            <Fact key={entry.id} icon="cloud-upload-outline" kind="body">
              {describeEntry(entry)}
            </Fact>
          ))}
          {unsent.length > WAITING_SHOWN && <Text kind="caption">{`and ${unsent.length - WAITING_SHOWN} more`}</Text>}
          <Button title="Send now" look="secondary" onPress={() => currentReplica().wake()} />
        </Card>
      )}
    </Page>
  );
};

export default NeedsAttentionScreen;
