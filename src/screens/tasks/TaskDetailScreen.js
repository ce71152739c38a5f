import { isOpen, movesFor } from '@field-service/rules';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import Later from '../../components/Later';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Row from '../../components/Row';
import { useCanAt, useMeAt } from '../../hooks/useAccess';
import { useMe, useRecord } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { findMe } from '../../services/position/position';
import { useRecords } from '../../stores/records.store';
import { colours } from '../../theme';
import Checklist from '../checklist/Checklist';
import ChecklistProgress from '../checklist/ChecklistProgress';
import { unansweredIn } from '../checklist/finishing';
import TaskFindings from '../checklist/TaskFindings';
import TaskSummary from '../checklist/TaskSummary';
import { useChecklist } from '../checklist/useChecklist';
import { Rebooking } from '../defects/NoAccessCard';
import OpenDefects from '../defects/OpenDefects';
import { useReadOnOpening } from '../inbox/useInbox';
import SiteWarnings from '../locations/SiteWarnings';
import LeaveProgramme from '../programmes/LeaveProgramme';
import TaskProgramme from '../programmes/TaskProgramme';
import Unavailable, { NO_TASK } from '../shared/Unavailable';
import AssigneeChooser from './AssigneeChooser';
import ReopenOlder from './ReopenOlder';
import SiteCard from './SiteCard';
import StatusButtons from './StatusButtons';
import Timeline from './Timeline';
import { useBulkEdit } from './useBulkEdit';

const QUIET = { iconOnly: true, look: 'secondary' };

const DeskActions = ({ task, navigation }) => {
  const { id } = task;
  const { run } = useOperation();
  const { reassign } = useBulkEdit();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const remove = async () => {
    close();
    if (!(await run('task.delete', { id }))) return;
    tell('Task removed', { action: { label: 'Undo', onPress: () => run('task.restore', { id }) } });
    navigation.goBack();
  };
  return (
    <>
      {isOpen(task) && (
        <LeaveProgramme task={task}>
          <Button title="Remove task" icon="trash-outline" {...QUIET} onPress={() => setAsking('remove')} />
        </LeaveProgramme>
      )}
      {isOpen(task) && (
        <Button title="Reassign task" icon="swap-horizontal" {...QUIET} onPress={() => setAsking('who')} />
      )}
      <Button
        title="Edit task"
        icon="create-outline"
        {...QUIET}
        onPress={() => navigation.navigate('TaskForm', { id })}
      />
      {asking === 'who' && (
        <AssigneeChooser
          tasks={[task]}
          title="Assign this task to"
          except={task.assigneeId}
          onChoose={(userId) => reassign([task], userId)}
          onClose={close}
        />
      )}
      {asking === 'remove' && (
        <Confirm
          title="Remove this task?"
          message="It leaves everyone's lists, with its notes. An editor can restore it."
          action="Remove"
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
};

/** Tells the desk that an urgent task has been seen, and has a position ready for when a checklist is completed. */
const useOwnTask = (task, hasChecks) => {
  const isOwn = task.assigneeId === useMe()?.userId && isOpen(task);
  const { run } = useOperation();
  const wasUnseen = useRef(false);
  useEffect(() => {
    const isUnseen = isOwn && task.urgent && !task.openedAt;
    if (isUnseen && !wasUnseen.current) run('task.open', { id: task.id });
    wasUnseen.current = isUnseen;
  });
  const isUnderWay = isOwn && hasChecks && task.status === 'active';
  useEffect(() => void (isUnderWay && findMe()), [isUnderWay]);
};

const TaskPage = ({ task, isOlder, navigation }) => {
  const site = useRecord('locations', task.locationId);
  const mayEdit = useCanAt('task.edit', task.locationId) && !isOlder;
  const checklist = useChecklist(task);
  const [holdUp, setHoldUp] = useState(null);
  const stillToAnswer = useRecords(({ records }) => holdUp && isOpen(task) && unansweredIn(records, task)?.message);
  useOwnTask(task, checklist.hasChecks);

  const Moves = isOlder ? ReopenOlder : StatusButtons;
  const footer = movesFor(useMeAt(task.locationId), task).length > 0 && (
    <>
      <Notice colour={colours.warning}>{stillToAnswer}</Notice>
      {isOpen(task) && checklist.hasChecks && <ChecklistProgress rows={checklist.rows} />}
      <Row>
        <Moves task={task} style={styles.grow} onHoldUp={setHoldUp} />
      </Row>
    </>
  );
  const above = (
    <>
      <SiteWarnings site={site} />
      <OpenDefects
        locationId={task.locationId}
        fixedId={task.defectId}
        isAnswering={checklist.hasChecks && checklist.mayAnswer}
      />
      <TaskSummary task={task} site={site} />
      <TaskProgramme task={task} />
      <Rebooking field="taskId" id={task.id} />
      {site && !site.deleted && <SiteCard site={site} task={isOlder ? undefined : task} navigation={navigation} />}
    </>
  );
  const below = (
    <>
      <TaskFindings task={task} isOlder={isOlder} onHoldUp={setHoldUp} />
      <Timeline task={task} isOlder={isOlder} />
    </>
  );

  return (
    <Page
      title="Task"
      fill={checklist.hasChecks}
      onBack={navigation.goBack}
      actions={mayEdit && <DeskActions task={task} navigation={navigation} />}
      footer={footer}
    >
      {checklist.hasChecks ? (
        <Checklist {...{ task, checklist, holdUp, above, below }} />
      ) : (
        <>
          {above}
          <Later>{below}</Later>
        </>
      )}
    </Page>
  );
};

/** Takes the task's `id`, and as `older` the task itself when it is too old for the device to hold. */
const TaskDetailScreen = ({ navigation, route }) => {
  const { id, older } = route.params;
  const held = useRecord('tasks', id);
  const task = held ?? older;
  useReadOnOpening(id);
  useEffect(() => {
    if (held && older) navigation.setParams({ older: undefined });
  }, [navigation, held, older]);
  if (!task || task.deleted) return <Unavailable title="Task" reason={NO_TASK} onBack={navigation.goBack} />;
  return <TaskPage key={id} task={task} isOlder={!held} navigation={navigation} />;
};

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

export default TaskDetailScreen;
