import { Linking } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { browser } from '../../services/platform/browser';

/** The way on once the system has been asked for a permission and still withholds it. */
const Refused = () =>
  !browser ? (
    <Button look="secondary" title="Open phone settings" onPress={() => Linking.openSettings()} />
  ) : (
    <Text kind="secondary">Allow it in the browser’s settings for this site, then try again.</Text>
  );

export default Refused;
