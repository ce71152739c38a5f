import Button from './Button';
import Dialog from './Dialog';
import Text from './Text';

/** Asks before something that is hard to undo. `action` is the title of the button that goes ahead. */
const Confirm = ({ title, message, action, onConfirm, onClose }) => (
  <Dialog title={title} onClose={onClose}>
    <Text kind="secondary">{message}</Text>
    <Button title={action} look="danger" onPress={onConfirm} />
    <Button title="Cancel" look="secondary" onPress={onClose} />
  </Dialog>
);

export default Confirm;
