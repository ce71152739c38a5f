import { counted, formatCount, LIMITS } from '@field-service/rules';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipField from '../../components/ChipField';
import Dialog from '../../components/Dialog';
import DraftNotice from '../../components/DraftNotice';
import Labelled from '../../components/Labelled';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useDraft } from '../../hooks/useDraft';
import { useChoices } from '../../hooks/useLocal';
import { recordsNow } from '../../stores/records.store';
import { space } from '../../theme';
import { toggled } from '../../utils/lists';
import { formatDay, shortDay } from '../../utils/planning/days';
import { taskIndexOf } from '../../utils/tasks/task-index';
import { tasksOpenTo } from '../../utils/tasks/task-list';
import { useAssignees } from '../tasks/useTasks';
import { isTechnician } from './useBoard';
import { usePropose } from './usePropose';

// With no `chosenIds`, the plan is for the usual crew.
const NO_CHOICES = { chosenIds: null, search: '', regionId: null };

const idsOf = (rows) => rows.map(({ member }) => member.userId);

const usualCrew = (rows) => {
  const technicians = rows.filter(({ member }) => isTechnician(member));
  return idsOf(technicians.length ? technicians : rows);
};

/** Most plans are for the usual crew, so their names stay folded away until they are asked for. */
const PeopleField = ({ rows, userIds, isChosen, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  const people = useAssignees().filter(({ userId }) => idsOf(rows).includes(userId));
  const hasAll = rows.every(({ member }) => userIds.includes(member.userId));
  const toggle = (id) => onChange(toggled(userIds, id));
  if (!isOpen && !isChosen) {
    const detail = hasAll ? 'Everyone' : counted(userIds.length, 'technician');
    return <MenuRow title="Choose people" icon="people-outline" detail={detail} onPress={() => setOpen(true)} />;
  }
  return (
    <Labelled label="People">
      <Row wrap>
        <Chip title="Everyone" selected={hasAll} onPress={() => onChange(hasAll ? [] : idsOf(rows))} />
        {people.map(({ userId, name }) => (
          <Chip key={userId} title={name} selected={userIds.includes(userId)} onPress={() => toggle(userId)} />
        ))}
      </Row>
    </Labelled>
  );
};

const isNarrowing = ({ search, regionId }) => Boolean(search || regionId);

const TaskFilter = ({ filter, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  const regions = useChoices('regions').map(({ id, name }) => ({ value: id, title: name }));
  if (!isOpen && !isNarrowing(filter)) {
    return (
      <MenuRow
        title="Filter the tasks"
        icon="funnel-outline"
        detail="All that are unplanned"
        onPress={() => setOpen(true)}
      />
    );
  }
  const change = (name) => (value) => {
    setOpen(true);
    onChange(name, value);
  };
  return (
    <>
      <SearchBox label="Task title or site" value={filter.search} onChange={change('search')} />
      {regions.length > 0 && (
        <ChipField
          label="Region"
          choices={[{ value: null, title: 'All regions' }, ...regions]}
          value={filter.regionId}
          onChange={change('regionId')}
        />
      )}
    </>
  );
};

/** The unplanned tasks that pass the filter, and that these people could be given. */
const tasksFor = (userIds, filter, unplannedMatching) =>
  tasksOpenTo(taskIndexOf(recordsNow()), unplannedMatching(filter), userIds);

const obstacleTo = ({ userIds, days, tasks }, isFiltered) => {
  if (!userIds.length) return 'Choose who to plan for.';
  if (!days.length) return 'None of these people has working hours left then.';
  if (tasks.length) return null;
  return isFiltered ? 'No unplanned task matches this filter.' : 'There are no unplanned tasks for these people.';
};

const describeRequest = ({ userIds, days, tasks }) => {
  const from =
    tasks.length > LIMITS.plannedTasks
      ? `the ${formatCount(LIMITS.plannedTasks)} most pressing tasks`
      : counted(tasks.length, 'unplanned task');
  return `Plans ${counted(days.length, 'day')} for ${counted(userIds.length, 'person', 'people')} from ${from}. Nothing changes until you accept.`;
};

/** Asks for a proposal for one day or, if it `isWeek`, for each working day in view. */
const PlanDialog = ({ view: { rows, unplannedMatching, today, ...view }, isWeek, onProposed, onClose }) => {
  const [day, setDay] = useState(view.day);
  const form = useForm({ defaultValues: NO_CHOICES });
  const { chosenIds, search, regionId } = useWatch({ control: form.control });
  const draft = useDraft(form, { key: 'plan', title: 'Choices for a plan' });
  const choose = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const userIds = useMemo(() => chosenIds ?? usualCrew(rows), [chosenIds, rows]);
  const filter = useMemo(() => ({ search, regionId }), [search, regionId]);
  const { propose, isPending, error, dayInHand } = usePropose((firstDay) => {
    draft.discard();
    onProposed(firstDay);
  });

  const people = rows.filter(({ member }) => userIds.includes(member.userId));
  const isWorked = (at) => people.some(({ cells }) => cells[at].availableS > 0);
  // The box answers a key first, and the count follows.
  const counting = useAfterPaint(filter);
  const tasks = useMemo(() => tasksFor(userIds, counting, unplannedMatching), [userIds, counting, unplannedMatching]);
  const request = {
    userIds: idsOf(people),
    days: view.days.filter((one, at) => (isWeek || one === day) && isWorked(at)),
    tasks,
  };
  const obstacle = obstacleTo(request, isNarrowing(counting));
  const send = () => propose({ ...request, tasks: tasksFor(userIds, filter, unplannedMatching) });

  return (
    <Dialog
      fill
      title={isWeek ? 'Plan the week' : 'Plan the day'}
      unsaved={Boolean(chosenIds) || isNarrowing(filter)}
      onDiscard={draft.discard}
      onClose={onClose}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.choices}>
        <DraftNotice draft={draft} />
        {!isWeek && (
          <ChipField
            label="Day"
            choices={view.days.map((value) => ({ value, title: shortDay(value, today) }))}
            value={day}
            onChange={setDay}
          />
        )}
        <PeopleField
          rows={rows}
          userIds={userIds}
          isChosen={Boolean(chosenIds)}
          onChange={(ids) => choose('chosenIds', ids)}
        />
        <TaskFilter filter={filter} onChange={choose} />
      </ScrollView>
      <Text kind="secondary" aria-live="polite">
        {isPending && dayInHand ? `Planning ${formatDay(dayInHand)}…` : (obstacle ?? describeRequest(request))}
      </Text>
      <Notice>{error?.message}</Notice>
      <Button title="Propose a plan" busy={isPending} disabled={Boolean(obstacle)} onPress={send} />
    </Dialog>
  );
};

const styles = StyleSheet.create({ choices: { gap: space.gap } });

export default PlanDialog;
