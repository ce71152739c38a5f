import { counted, INVALID_DATE } from '@field-service/rules';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import Button from '../../components/Button';
import ChipField from '../../components/ChipField';
import Dialog from '../../components/Dialog';
import DraftNotice from '../../components/DraftNotice';
import Notice from '../../components/Notice';
import { useDraft } from '../../hooks/useDraft';
import { colours } from '../../theme';
import AssigneeChooser from './AssigneeChooser';
import DueField from './DueField';
import LostReminders from './LostReminders';
import PlannedDayField from './PlannedDayField';
import { useAssigneeName } from './useTasks';

/** Sets any of the assignee, due date and planned day of these `tasks`. What is to be kept is undefined in `onSave`. */
const BulkEditDialog = ({ title, tasks, onSave, onClose }) => {
  // One field holds them all, since a draft would not tell an empty field ("No date") from a missing one ("Keep").
  const form = useForm({ defaultValues: { changes: {} } });
  const { value: values, onChange: setValues } = useController({ control: form.control, name: 'changes' }).field;
  const draft = useDraft(form, { key: 'bulk-edit', title: 'Changes to many tasks' });
  const [isChoosing, setChoosing] = useState(false);
  const bind = (name) => ({ value: values[name], onChange: (value) => setValues({ ...values, [name]: value }) });
  const assignee = bind('assigneeId');
  const name = useAssigneeName(assignee.value);
  const isReassigning = assignee.value !== undefined;
  const given = Object.values(values).filter((value) => value !== undefined);
  const paused = tasks.filter(
    (task) => isReassigning && task.status === 'active' && task.assigneeId !== assignee.value,
  );
  const save = async () => {
    onClose();
    if (await onSave(values)) draft.discard();
  };

  return (
    <Dialog title={title} unsaved={given.length > 0} onDiscard={draft.discard} onClose={onClose}>
      <DraftNotice draft={draft} />
      <ChipField
        label="Assignee"
        choices={[
          { title: 'Keep', label: 'Keep assignees', value: false },
          { title: isReassigning ? name : 'Choose', label: 'Choose assignee', icon: 'person-outline', value: true },
        ]}
        value={isReassigning}
        onChange={(wantsAnother) => (wantsAnother ? setChoosing(true) : assignee.onChange(undefined))}
      />
      <Notice colour={colours.warning}>
        {paused.length > 0 && `${counted(paused.length, 'active task')} will return to pending.`}
      </Notice>
      <DueField canKeep {...bind('dueAt')} />
      <LostReminders tasks={tasks} dueAt={values.dueAt} />
      <PlannedDayField {...bind('plannedOn')} />
      <Button title="Save changes" disabled={!given.length || given.includes(INVALID_DATE)} onPress={save} />
      {isChoosing && (
        <AssigneeChooser
          tasks={tasks}
          title="Assignee"
          value={assignee.value}
          onChoose={assignee.onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Dialog>
  );
};

export default BulkEditDialog;
