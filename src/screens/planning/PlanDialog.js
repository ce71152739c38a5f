import { counted, formatCount, LIMITS } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipField from '../../components/ChipField';
import Dialog from '../../components/Dialog';
import Labelled from '../../components/Labelled';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import { useChoices } from '../../hooks/useLocal';
import { formatDay, shortDay } from '../../utils/planning/days';
import { tasksMatching } from './UnplannedTasks';
import { isTechnician } from './useBoard';
import { usePropose } from './usePropose';

const idsOf = (rows) => rows.map(({ member }) => member.userId);

const usualCrew = (rows) => {
  const technicians = rows.filter(({ member }) => isTechnician(member));
  return idsOf(technicians.length ? technicians : rows);
};

const TaskFilter = ({ filter, onChange }) => {
  const regions = useChoices('regions').map(({ id, name }) => ({ value: id, title: name }));
  return (
    <>
      <SearchBox
        label="Task title or site"
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
      />
      {regions.length > 0 && (
        <ChipField
          label="Region"
          choices={[{ value: null, title: 'All regions' }, ...regions]}
          value={filter.regionId}
          onChange={(regionId) => onChange({ ...filter, regionId })}
        />
      )}
    </>
  );
};

const obstacleTo = ({ userIds, days, tasks }) => {
  if (!userIds.length) return 'Choose who to plan for.';
  if (!days.length) return 'None of these people has working hours left then.';
  return tasks.length ? null : 'There are no unplanned tasks for these people.';
};

const scopeOf = ({ userIds, days, tasks }) => {
  const from =
    tasks.length > LIMITS.plannedTasks
      ? `the ${formatCount(LIMITS.plannedTasks)} most pressing tasks`
      : counted(tasks.length, 'unplanned task');
  return `Plans ${counted(days.length, 'day')} for ${counted(userIds.length, 'person', 'people')} from ${from}. Nothing changes until you accept.`;
};

/** Asks for a proposal for one day or, if it `isWeek`, for each working day in view. */
const PlanDialog = ({ view: { rows, unplanned, siteOf, today, ...view }, isWeek, onProposed, onClose }) => {
  const [day, setDay] = useState(view.day);
  const [userIds, setUserIds] = useState(() => usualCrew(rows));
  const [filter, setFilter] = useState(null);
  const { propose, isPending, error, dayInHand } = usePropose(onProposed);

  const people = rows.filter(({ member }) => userIds.includes(member.userId));
  const isWorked = (at) => people.some(({ cells }) => cells[at].availableS > 0);
  const isWanted = (task) =>
    (!task.assigneeId || userIds.includes(task.assigneeId)) &&
    (!filter?.regionId || siteOf(task)?.regionId === filter.regionId);
  const request = {
    userIds: idsOf(people),
    days: view.days.filter((one, at) => (isWeek || one === day) && isWorked(at)),
    tasks: tasksMatching(unplanned.filter(isWanted), filter?.search ?? '', siteOf),
  };
  const obstacle = obstacleTo(request);
  const hasAll = people.length === rows.length;
  const toggle = (id) => setUserIds(userIds.includes(id) ? userIds.filter((other) => other !== id) : [...userIds, id]);

  return (
    <Dialog title={isWeek ? 'Plan the week' : 'Plan the day'} onClose={onClose}>
      {!isWeek && (
        <ChipField
          label="Day"
          choices={view.days.map((value) => ({ value, title: shortDay(value, today) }))}
          value={day}
          onChange={setDay}
        />
      )}
      <Labelled label="People">
        <Row wrap>
          <Chip title="Everyone" selected={hasAll} onPress={() => setUserIds(hasAll ? [] : idsOf(rows))} />
          {rows.map(({ member: { userId, name } }) => (
            <Chip key={userId} title={name} selected={userIds.includes(userId)} onPress={() => toggle(userId)} />
          ))}
        </Row>
      </Labelled>
      {filter ? (
        <TaskFilter filter={filter} onChange={setFilter} />
      ) : (
        <Button title="Filter the tasks" look="link" onPress={() => setFilter({ search: '', regionId: null })} />
      )}
      <Text kind="secondary" aria-live="polite">
        {isPending && dayInHand ? `Planning ${formatDay(dayInHand)}…` : (obstacle ?? scopeOf(request))}
      </Text>
      <Notice>{error?.message}</Notice>
      <Button title="Propose a plan" busy={isPending} disabled={Boolean(obstacle)} onPress={() => propose(request)} />
    </Dialog>
  );
};

export default PlanDialog;
