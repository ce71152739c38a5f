import { counted, LIMITS, nowInstant } from '@field-service/rules';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import DiscardGuard from '../../components/DiscardGuard';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Select from '../../components/Select';
import { useInput } from '../../hooks/useInput';
import { useNow, useRecord } from '../../hooks/useLocal';
import { colours } from '../../theme';
import { fixTaskOf } from '../../utils/evidence/defects';
import { reminderProblem } from '../../utils/tasks/due';
import AssignmentWarning from '../access/AssignmentWarning';
import RepeatField from '../programmes/RepeatField';
import Unavailable, { NO_TASK } from '../shared/Unavailable';
import TemplateField from '../templates/TemplateField';
import AssigneeChooser from './AssigneeChooser';
import BulkPreview from './BulkPreview';
import DueField from './DueField';
import DurationField from './DurationField';
import ReminderField from './ReminderField';
import SiteField from './SiteField';
import TitleSuggestions from './TitleSuggestions';
import { useTaskForm } from './useTaskForm';
import { useAssigneeName } from './useTasks';

const AssigneeFields = ({ control, task, siteIds }) => {
  const assignee = useInput(control, 'assigneeId');
  const urgent = useInput(control, 'urgent');
  const chosen = { value: assignee.value, title: useAssigneeName(assignee.value) };
  const tasks = siteIds.filter(Boolean).map((locationId) => ({ locationId }));
  const isTakenOver = task?.status === 'active' && assignee.value !== task.assigneeId;
  return (
    <>
      <Row style={styles.assignee}>
        <View style={styles.fill}>
          <Select label="Assignee" options={[chosen]} Picker={AssigneeChooser} pickerProps={{ tasks }} {...assignee} />
        </View>
        <Chip
          title="Urgent"
          icon={urgent.value ? 'flash' : 'flash-outline'}
          selected={urgent.value}
          onPress={() => urgent.onChange(!urgent.value)}
        />
      </Row>
      <Notice colour={colours.warning}>{isTakenOver && 'Reassigning an active task returns it to pending.'}</Notice>
      <AssignmentWarning userId={assignee.value} siteIds={siteIds} />
    </>
  );
};

const DueFields = ({ control, task }) => {
  const due = useInput(control, 'dueAt');
  const reminder = useInput(control, 'reminderOffsetMin');
  // The clock redraws this twice a minute. A refused save does so at once, and the check is of that moment.
  useNow();
  const problem = reminderProblem({ dueAt: due.value, reminderOffsetMin: reminder.value }, task, nowInstant());
  return (
    <>
      <DueField {...due} />
      {due.value ? <ReminderField {...reminder} error={problem} /> : null}
    </>
  );
};

const TaskForm = ({ onBack, ...subject }) => {
  const { task } = subject;
  const { form, draft, bulk, chooseSites, save, isPending, isSaved } = useTaskForm(subject);
  const { control, setValue, getValues, formState } = form;
  const site = useInput(control, 'locationId');
  const duration = useInput(control, 'durationMin');
  const isCompleted = task?.status === 'completed';
  const isFix = Boolean(subject.defectId || task?.defectId);
  const isTiedToSite = isFix || Boolean(task?.checklistId || task?.programmeId);
  const scroller = useRef(null);
  const suggested = useRef('');

  // A suggestion replaces the description of the one before it, but never one that was typed.
  const reuse = ({ title, description }) => {
    setValue('title', title, { shouldDirty: true, shouldValidate: true });
    if (!['', suggested.current].includes(getValues('description'))) return;
    setValue('description', description, { shouldDirty: true });
    suggested.current = description;
  };
  const isInvalid = (name) => form.getFieldState(name).invalid;
  const saveOrShowErrors = async () => {
    await save();
    if (['title', 'locationId'].some(isInvalid)) {
      scroller.current?.scrollTo({ y: 0 });
    } else if (['dueAt', 'reminderOffsetMin'].some(isInvalid)) scroller.current?.scrollToEnd();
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
      <DraftNotice draft={draft} />
      <TemplateField form={form} task={task} />
      <Field control={control} name="title" label="Title" />
      {!task && <TitleSuggestions control={control} onChoose={reuse} />}
      {bulk && <BulkPreview {...bulk} onCancel={() => chooseSites(undefined)} />}
      {isCompleted ? (
        <Notice colour={colours.warning}>Reopen this task to change its site, assignee or due date.</Notice>
      ) : (
        <>
          {!bulk && !isTiedToSite && <SiteField {...site} onChooseMany={task ? undefined : chooseSites} />}
          <AssigneeFields control={control} task={task} siteIds={bulk?.sites.map(({ id }) => id) ?? [site.value]} />
          <DueFields control={control} task={task} />
          {!bulk && !isFix && <RepeatField control={control} task={task} />}
        </>
      )}
      <Field control={control} name="description" label="Description" multiline />
      <DurationField {...duration} />
      <DiscardGuard unsaved={formState.isDirty} isSaved={isSaved} onDiscard={draft.discard} />
    </Page>
  );
};

const TaskFormScreen = ({ navigation, route }) => {
  const { id, ...preset } = route.params ?? {};
  const held = useRecord('tasks', id);
  const defect = useRecord('defects', preset.defectId);
  // Edits are compared with the task as it was opened, so that they never undo what others changed meanwhile.
  const [task, setTask] = useState(held);
  if (held && !task) setTask(held);
  if (id && !task) return <Unavailable title="Task" reason={NO_TASK} onBack={navigation.goBack} />;
  return (
    <TaskForm key={defect?.id} task={task} {...preset} {...(defect && fixTaskOf(defect))} onBack={navigation.goBack} />
  );
};

const styles = StyleSheet.create({ assignee: { alignItems: 'flex-end' }, fill: { flex: 1 } });

export default TaskFormScreen;
