import { INVALID_DATE } from '@field-service/rules';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import DraftNotice from '../../components/DraftNotice';
import { useDraft } from '../../hooks/useDraft';
import { useInput } from '../../hooks/useInput';
import { useRecord } from '../../hooks/useLocal';
import AssigneeChooser from './AssigneeChooser';
import DueField from './DueField';
import LostReminders from './LostReminders';
import { useBulkEdit } from './useBulkEdit';

const DueDialog = ({ task, name, onClose }) => {
  const { edit } = useBulkEdit();
  const form = useForm({ defaultValues: { dueAt: task.dueAt } });
  const draft = useDraft(form, { key: `due:${task.id}`, title: `Due date of ${name}` });
  const { value: dueAt, onChange } = useInput(form.control, 'dueAt');
  const close = () => {
    draft.discard();
    onClose();
  };
  const save = () => {
    close();
    edit([task], { dueAt }, 'rescheduled');
  };
  return (
    <Dialog title={name} onClose={close}>
      <DraftNotice draft={draft} />
      <DueField value={dueAt} onChange={onChange} />
      <LostReminders tasks={[task]} dueAt={dueAt} />
      <Button title="Save due date" disabled={[INVALID_DATE, task.dueAt].includes(dueAt)} onPress={save} />
    </Dialog>
  );
};

/** Changes one `field` of a task from its row: 'assigneeId' or 'dueAt'. */
const RowEditor = ({ task, field, onClose }) => {
  const { reassign } = useBulkEdit();
  const site = useRecord('locations', task.locationId);
  const name = site ? `${task.title} at ${site.name}` : task.title;
  if (field === 'dueAt') return <DueDialog task={task} name={name} onClose={onClose} />;
  return (
    <AssigneeChooser
      tasks={[task]}
      title={`Assign ${name} to`}
      value={task.assigneeId}
      onChoose={(userId) => reassign([task], userId)}
      onClose={onClose}
    />
  );
};

export default RowEditor;
