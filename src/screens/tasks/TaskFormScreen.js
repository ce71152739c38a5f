import { counted, LIMITS, REMINDER_OFFSETS_MIN } from '@field-service/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Confirm from '../../components/Confirm';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useRecord } from '../../hooks/useLocal';
import { colours } from '../../theme';
import { REMINDER_LABELS } from '../../utils/due';
import DueField from './DueField';
import SiteField from './SiteField';
import TaskGone from './TaskGone';
import TitleSuggestions from './TitleSuggestions';
import { useTaskForm } from './useTaskForm';
import { useAssigneeOptions } from './useTasks';

const REMINDERS = [
  { value: null, title: 'None' },
  ...REMINDER_OFFSETS_MIN.map((value) => ({ value, title: REMINDER_LABELS[value] })),
];

const useInput = (control, name) => {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
};

const BulkPreview = ({ siteIds, repeats, skip, setSkip, onCancel }) => (
  <Card stripe={colours.cream}>
    <Text kind="strong">{counted(siteIds.length, 'task')} will be created</Text>
    <Text kind="secondary">
      {repeats
        ? `${counted(repeats, 'site already has', 'sites already have')} this task open.`
        : 'One at each chosen site.'}
    </Text>
    {repeats > 0 && (
      <Chip
        title="Skip those sites"
        icon={skip ? 'checkbox' : 'square-outline'}
        selected={skip}
        onPress={() => setSkip(!skip)}
      />
    )}
    <Notice>
      {siteIds.length > LIMITS.bulkTasks && `At most ${counted(LIMITS.bulkTasks, 'task')} can be created at once.`}
    </Notice>
    <Button title="Choose other sites" look="secondary" onPress={onCancel} />
  </Card>
);

const TaskForm = ({ onBack, ...subject }) => {
  const { task } = subject;
  const { form, bulk, chooseSites, save, isPending, leaving } = useTaskForm(subject);
  const { control, setValue, getValues, formState } = form;
  const site = useInput(control, 'locationId');
  const assignee = useInput(control, 'assigneeId');
  const due = useInput(control, 'dueAt');
  const reminder = useInput(control, 'reminderOffsetMin');
  const people = useAssigneeOptions();
  const isTakenOver = task?.status === 'active' && assignee.value !== task.assigneeId;

  const reuse = ({ title, description }) => {
    setValue('title', title, { shouldDirty: true, shouldValidate: true });
    if (!getValues('description')) setValue('description', description, { shouldDirty: true });
  };

  return (
    <Page title={task ? 'Edit task' : bulk ? 'New tasks' : 'New task'} onBack={onBack}>
      <Field control={control} name="title" label="Title" />
      {!task && <TitleSuggestions control={control} onChoose={reuse} />}
      <Field control={control} name="description" label="Description" multiline />
      {bulk ? (
        <BulkPreview {...bulk} onCancel={() => chooseSites(undefined)} />
      ) : (
        <SiteField {...site} onChooseMany={task ? undefined : chooseSites} />
      )}
      <Select label="Assignee" options={people} {...assignee} />
      <Notice colour={colours.warning}>{isTakenOver && 'Reassigning an active task returns it to pending.'}</Notice>
      <DueField {...due} />
      {due.value ? <Select label="Reminder" options={REMINDERS} {...reminder} /> : null}
      <Notice>{Object.keys(formState.errors).length > 0 && 'Not saved yet. Check the fields above.'}</Notice>
      <Button title="Save task" busy={isPending} disabled={bulk?.siteIds.length === 0} onPress={() => save()} />
      {leaving && (
        <Confirm
          title="Discard your changes?"
          message="What you entered has not been saved."
          action="Discard"
          onConfirm={leaving.discard}
          onClose={leaving.stay}
        />
      )}
    </Page>
  );
};

const TaskFormScreen = ({ navigation, route }) => {
  const { id, locationId, locationIds } = route.params ?? {};
  // Edits are compared with the task as it was opened, so that they never undo what others changed meanwhile.
  const [task] = useState(useRecord('tasks', id));
  if (id && !task) return <TaskGone />;
  return <TaskForm task={task} locationId={locationId} locationIds={locationIds} onBack={navigation.goBack} />;
};

export default TaskFormScreen;
