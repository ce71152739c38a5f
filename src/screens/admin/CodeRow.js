import { setStringAsync } from 'expo-clipboard';
import { Share, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { tell } from '../../services/platform/toast';

// Many browsers have no share sheet, so the message is copied instead.
export const share = (message) =>
  Share.share({ message }).catch(async ({ name }) => {
    if (name !== 'AbortError' && (await setStringAsync(message))) tell('Copied. Paste it into a message.');
  });

/** A one-time code, with a button that shares `message`. */
const CodeRow = ({ code, detail, message, testID, children }) => (
  <Row>
    <View style={styles.words}>
      <Text kind="title" selectable testID={testID}>
        {code}
      </Text>
      <Text kind="caption">{detail}</Text>
    </View>
    <Button title={`Share ${code}`} icon="share-outline" iconOnly look="secondary" onPress={() => share(message)} />
    {children}
  </Row>
);

const styles = StyleSheet.create({ words: { flex: 1 } });

export default CodeRow;
