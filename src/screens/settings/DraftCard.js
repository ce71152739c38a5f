import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useZone } from '../../hooks/useLocal';
import { tell, warn } from '../../services/platform/toast';
import { discardDraft } from '../../stores/drafts.store';
import { formatWhen } from '../../utils/format';

const copy = async (text) => {
  if (await setStringAsync(text).catch(() => false)) tell('Copied');
  else warn('That could not be copied. Select the text and copy it.');
};

const DraftCard = ({ draft: { key, title, text, at } }) => {
  const zone = useZone();
  const [asking, setAsking] = useState(false);
  return (
    <Card>
      <Text kind="strong" role="heading">
        {title}
      </Text>
      <Text selectable>{text}</Text>
      <Text kind="caption">{formatWhen(at, zone)}</Text>
      <Row>
        <Button title="Copy text" icon="copy-outline" look="secondary" style={styles.half} onPress={() => copy(text)} />
        <Button title="Discard draft" look="danger" style={styles.half} onPress={() => setAsking(true)} />
      </Row>
      {asking && (
        <Confirm
          title="Discard this draft?"
          message="Its text cannot be brought back."
          action="Discard"
          onConfirm={() => discardDraft(key)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ half: { flex: 1 } });

export default DraftCard;
