import { Linking } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { warn } from '../../services/platform/toast';

/** Rings a member, or, unless it is `iconOnly`, says that they have given no number. */
const CallButton = ({ member: { name, phone }, iconOnly }) => {
  // The 0 in "+44 (0)20" is not dialled.
  const number = phone?.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
  if (!number) return iconOnly ? null : <Text kind="secondary">They have not given a phone number.</Text>;
  const call = () => Linking.openURL(`tel:${number}`).catch(() => warn(`This device cannot call. Dial ${phone}.`));
  if (iconOnly) return <Button title={`Call ${name}`} icon="call-outline" iconOnly look="secondary" onPress={call} />;
  return <Button title={`Call ${phone}`} icon="call" onPress={call} />;
};

export default CallButton;
