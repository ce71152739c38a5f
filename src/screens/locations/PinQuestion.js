import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Text from '../../components/Text';

/** Asks before saving a pin that marks a town's centre, or an address that has since been replaced. */
const PinQuestion = ({ about, match, onKeep, onFind, onClose }) => {
  if (about === 'town') {
    return (
      <Dialog title="Save at the town centre?" onClose={onClose}>
        <Text kind="secondary">{`The pin marks the centre of ${match.label}, not a street address. Directions will lead there.`}</Text>
        <Button title="Move the pin" onPress={onClose} />
        <Button title="Save at town centre" look="secondary" onPress={onKeep} />
      </Dialog>
    );
  }
  const find = () => {
    onClose();
    onFind();
  };
  return (
    <Dialog title="Move the pin too?" onClose={onClose}>
      <Text kind="secondary">{`The address has changed, but the pin is still where it was for ${match.address}. Directions follow the pin.`}</Text>
      <Button title="Find the new address" onPress={find} />
      <Button title="Keep the pin and save" look="secondary" onPress={onKeep} />
    </Dialog>
  );
};

export default PinQuestion;
