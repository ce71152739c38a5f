import { INVALID_DATE } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import { useRecord } from '../../hooks/useLocal';
import AssigneeChooser from './AssigneeChooser';
import DueField from './DueField';
import LostReminders from './LostReminders';
import { useBulkEdit } from './useBulkEdit';

/** Changes one `field` of a task from its row: 'assigneeId' or 'dueAt'. */
const RowEditor = ({ task, field, onClose }) => {
  const { edit, reassign } = useBulkEdit();
  const [dueAt, setDueAt] = useState(task.dueAt);
  const site = useRecord('locations', task.locationId);
  const name = site ? `${task.title} at ${site.name}` : task.title;
  if (field === 'assigneeId') {
    const choose = (userId) => reassign([task], userId);
    return (
      <AssigneeChooser
        tasks={[task]}
        title={`Give ${name} to`}
        value={task.assigneeId}
        onChoose={choose}
        onClose={onClose}
      />
    );
  }
  const save = () => {
    onClose();
    edit([task], { dueAt }, 'rescheduled');
  };
  return (
    <Dialog title={name} onClose={onClose}>
      <DueField value={dueAt} onChange={setDueAt} />
      <LostReminders tasks={[task]} dueAt={dueAt} />
      <Button title="Save due date" disabled={[INVALID_DATE, task.dueAt].includes(dueAt)} onPress={save} />
    </Dialog>
  );
};

export default RowEditor;
