import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { tell, warn } from '../../services/platform/toast';
import { useSession } from '../../stores/session.store';
import { colours, space, surfaces } from '../../theme';

const copy = async (key) => {
  if (await setStringAsync(key)) tell('Key copied');
  else warn('The key could not be copied. Select it and copy it yourself.');
};

/** A new key's secret. It is no dialog, which a stray tap would close. */
const IssuedKeyCard = ({ issued: { name, key }, onDone }) => {
  const server = useSession(({ serverUrl }) => serverUrl);
  return (
    <Card title={`The key for ${name}`}>
      <Notice colour={colours.warning}>Copy it now, and keep it as you would a password. It is shown only once.</Notice>
      <Text selectable testID="api-key" style={styles.key}>
        {key}
      </Text>
      <Text kind="caption" selectable>
        {`Send it as a bearer token, or as the password with any user name. Every call is described at ${server}/api/openapi.json`}
      </Text>
      <Button title="Copy key" icon="copy-outline" onPress={() => copy(key)} />
      <Button title="I have saved it" look="secondary" onPress={onDone} />
    </Card>
  );
};

const styles = StyleSheet.create({ key: { ...surfaces.input, padding: space.gap } });

export default IssuedKeyCard;
