import { counted, nowInstant } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import Dialog from '../../components/Dialog';
import Row from '../../components/Row';
import { useZone } from '../../hooks/useLocal';
import { space } from '../../theme';
import { endOfWork } from '../../utils/tasks/due';
import AssigneeChooser from './AssigneeChooser';
import DueField from './DueField';
import { useBulkEdit } from './useBulkEdit';

const Reschedule = ({ title, onChoose, onClose }) => {
  const zone = useZone();
  const [dueAt, setDueAt] = useState(() => endOfWork(nowInstant(), zone, 1));
  const save = () => {
    onClose();
    onChoose(dueAt);
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <DueField value={dueAt} onChange={setDueAt} />

      <Button title={dueAt ? 'Save due date' : 'Remove due date'} onPress={save} />
    </Dialog>
  );
};

/** Reassigns, reschedules or removes the chosen open `tasks` as one action. */
const BulkBar = ({ tasks, onDone }) => {
  const { reassign, reschedule, remove, isPending } = useBulkEdit(onDone);
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const these = counted(tasks.length, 'task');
  const button = (name) => ({ title: name, disabled: !tasks.length || isPending, onPress: () => setAsking(name) });
  const removeAll = () => {
    close();
    remove(tasks);
  };

  return (
    <BottomBar>
      <Row>
        <Button {...button('Reassign')} style={styles.grow} />
        <Button {...button('Reschedule')} look="secondary" style={styles.grow} />
        <Button {...button('Remove')} icon="trash-outline" iconOnly look="danger" style={styles.tall} />
      </Row>
      {asking === 'Reassign' && (
        <AssigneeChooser title={`Give ${these} to`} onChoose={(userId) => reassign(tasks, userId)} onClose={close} />
      )}
      {asking === 'Reschedule' && (
        <Reschedule title={`Reschedule ${these}`} onChoose={(dueAt) => reschedule(tasks, dueAt)} onClose={close} />
      )}
      {asking === 'Remove' && (
        <Confirm
          title={`Remove ${these}?`}
          message="Removed tasks leave everyone's lists, with their notes. This cannot be undone."
          action="Remove"
          onConfirm={removeAll}
          onClose={close}
        />
      )}
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.gap },
  tall: { alignSelf: 'stretch' },
});

export default BulkBar;
