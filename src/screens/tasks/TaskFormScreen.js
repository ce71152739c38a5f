import { counted, LIMITS } from '@field-service/rules';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Select from '../../components/Select';
import { useCan, useNameOf, useRecord } from '../../hooks/useLocal';
import { colours } from '../../theme';
import Unavailable, { NO_TASK, NOT_ALLOWED } from '../shared/Unavailable';
import AssigneeChooser from './AssigneeChooser';
import BulkPreview from './BulkPreview';
import DueField from './DueField';
import ReminderField from './ReminderField';
import SiteField from './SiteField';
import TitleSuggestions from './TitleSuggestions';
import { useTaskForm } from './useTaskForm';

const useInput = (control, name) => {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
};

const TaskForm = ({ onBack, ...subject }) => {
  const { task } = subject;
  const { form, bulk, chooseSites, save, isPending, isSaved } = useTaskForm(subject);
  const { control, setValue, getValues, formState } = form;
  const site = useInput(control, 'locationId');
  const assignee = useInput(control, 'assigneeId');
  const due = useInput(control, 'dueAt');
  const reminder = useInput(control, 'reminderOffsetMin');
  const chosenPerson = { value: assignee.value, title: useNameOf(assignee.value) ?? 'Unassigned' };
  const isTakenOver = task?.status === 'active' && assignee.value !== task.assigneeId;
  const scroller = useRef(null);
  const suggested = useRef('');

  // A suggestion replaces the description of the one before it, but never one that was typed.
  const reuse = ({ title, description }) => {
    setValue('title', title, { shouldDirty: true, shouldValidate: true });
    if (!['', suggested.current].includes(getValues('description'))) return;
    setValue('description', description, { shouldDirty: true });
    suggested.current = description;
  };
  const saveOrShowErrors = async () => {
    await save();
    if (['title', 'locationId'].some((name) => form.getFieldState(name).invalid)) {
      scroller.current?.scrollTo({ y: 0 });
    }
  };

  const count = bulk?.sites.length;
  const footer = (
    <Button
      title={bulk ? `Create ${counted(count, 'task')}` : 'Save task'}
      busy={isPending}
      disabled={count === 0 || count > LIMITS.bulkTasks}

      onPress={saveOrShowErrors}
    />
  );

  return (
    <Page
      title={task ? 'Edit task' : bulk ? 'New tasks' : 'New task'}
      onBack={onBack}
      footer={footer}
      scrollRef={scroller}
    >
      <Field control={control} name="title" label="Title" />
      {!task && <TitleSuggestions control={control} onChoose={reuse} />}
      {bulk ? (
        <BulkPreview {...bulk} onCancel={() => chooseSites(undefined)} />
      ) : (
        <SiteField {...site} onChooseMany={task ? undefined : chooseSites} />
      )}
      <Select label="Assignee" options={[chosenPerson]} Picker={AssigneeChooser} {...assignee} />
      <Notice colour={colours.warning}>{isTakenOver && 'Reassigning an active task returns it to pending.'}</Notice>
      <DueField {...due} />
      {due.value ? <ReminderField {...reminder} /> : null}
      <Field control={control} name="description" label="Description" multiline />
      <DiscardGuard unsaved={formState.isDirty} isSaved={isSaved} />
    </Page>
  );
};

const TaskFormScreen = ({ navigation, route }) => {
  const { id, ...preset } = route.params ?? {};
  const mayEdit = useCan('task.edit');
  const held = useRecord('tasks', id);
  // Edits are compared with the task as it was opened, so that they never undo what others changed meanwhile.
  const [task, setTask] = useState(held);
  if (held && !task) setTask(held);
  if (!mayEdit) return <Unavailable title="Task" reason={NOT_ALLOWED} onBack={navigation.goBack} />;
  if (id && !task) return <Unavailable title="Task" reason={NO_TASK} onBack={navigation.goBack} />;
  return <TaskForm task={task} {...preset} onBack={navigation.goBack} />;
};

export default TaskFormScreen;
