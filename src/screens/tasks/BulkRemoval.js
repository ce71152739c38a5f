import { counted } from '@field-service/rules';
import Confirm from '../../components/Confirm';
import Dialog from '../../components/Dialog';
import Text from '../../components/Text';
import { recordsNow } from '../../stores/records.store';
import { isHeldByProgramme } from '../../utils/programmes/held-tasks';

const RESTORABLE = "Removed tasks leave everyone's lists. They can be restored, with their notes.";
const WAY_OUT = 'To remove one, exclude its site or pause the programme.';

/** Asks before removing those of the `tasks` that no programme holds. `describe` names a list of them. */
const BulkRemoval = ({ tasks, describe, onRemove, onClose }) => {
  const records = recordsNow();
  const free = tasks.filter((task) => !isHeldByProgramme(records, task));
  const heldCount = tasks.length - free.length;
  const whyHeld = `${counted(heldCount, 'task belongs to a programme, and stays', 'tasks belong to a programme, and stay')}. ${WAY_OUT}`;
  if (heldCount && !free.length) {
    return (
      <Dialog title="Nothing to remove" onClose={onClose}>
        <Text kind="secondary">{whyHeld}</Text>
      </Dialog>
    );
  }
  const remove = () => {
    onClose();
    onRemove(free);
  };
  return (
    <Confirm
      title={`Remove ${describe(free)}?`}
      message={heldCount ? `${RESTORABLE}\n\n${whyHeld}` : RESTORABLE}
      action="Remove"
      onConfirm={remove}
      onClose={onClose}
    />
  );
};

export default BulkRemoval;
