import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Text from '../../components/Text';
import { askForBackground } from '../../services/position/position';
import { warn } from '../../services/platform/toast';

/** Says what "always" permission is used for, before the system asks for it. `onClose` hears whether it asked. */
const BackgroundLocationDialog = ({ onClose }) => {
  const ask = () => {
    onClose(true);
    askForBackground().catch(() => warn('The phone would not ask. Allow location in its settings.'));
  };
  return (
    <Dialog title="Use location all the time?" onClose={() => onClose(false)}>
      <Text kind="secondary">
        Field Service uses your location even when the app is closed or not in use, to alert you near a site with your
        open tasks.
      </Text>
      <Text kind="secondary">
        While you share your position, it is also sent to your workspace’s admins and editors. Only the latest one is
        kept.
      </Text>
      <Button title="Continue" onPress={ask} />
      <Button title="Not now" look="secondary" onPress={() => onClose(false)} />
    </Dialog>
  );
};

export default BackgroundLocationDialog;
