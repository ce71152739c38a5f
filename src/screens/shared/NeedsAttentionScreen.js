import { counted } from '@field-service/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Fact from '../../components/Fact';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { dismissWarnings } from '../../services/platform/toast';
import { currentReplica } from '../../services/session/session';
import { countUnsentPhotos, usePhotoQueue } from '../../stores/photos.store';
import { useRecords } from '../../stores/records.store';
import { countUnsent, groupRefused, isUnsentWork } from '../../utils/outbox-entries';
import { describeEntry } from '../../utils/outbox-words';
import RefusedWork from './RefusedWork';

const WAITING_SHOWN = 20;
const CARDS_AT_ONCE = 20;

const NeedsAttentionScreen = ({ navigation }) => {
  const parked = useRecords((state) => state.parked);
  const unsent = useRecords((state) => state.waiting).filter(isUnsentWork);
  const photos = usePhotoQueue(countUnsentPhotos);
  const [cards, setCards] = useState(CARDS_AT_ONCE);
  const groups = groupRefused(parked);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) dismissWarnings('refused');
  }, [isFocused, parked]);
  return (
    <Page title="Needs attention" onBack={navigation.goBack}>
      {groups.slice(0, cards).map((entries) => (
        <RefusedWork key={entries[0].id} entries={entries} />
      ))}
      {groups.length > cards && (
        <Button title="Show more" look="secondary" onPress={() => setCards(cards + CARDS_AT_ONCE)} />
      )}
      {!parked.length && !unsent.length && !photos && (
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
      {photos > 0 && (
        <Card title={`${counted(photos, 'photo')} to upload`}>
          <Text kind="secondary">Kept on this device, and uploaded while the app is open and has a signal.</Text>
        </Card>
      )}
    </Page>
  );
};

export default NeedsAttentionScreen;
