import { counted, dayOf, dayStart } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import MenuRow from '../../components/MenuRow';
import Text from '../../components/Text';
import { useLocal, useNow, useReady, useRecord, useZone } from '../../hooks/useLocal';
import { workOfDay } from '../../utils/map/teammate-day';
import FirstSync from '../shared/FirstSync';
import CallButton from './CallButton';

const MOST_LISTED = 4;

const TaskLine = ({ task, onOpen }) => (
  <MenuRow
    title={useRecord('locations', task.locationId)?.name ?? 'Unknown site'}
    detail={task.urgent ? `Urgent: ${task.title}` : task.title}
    icon={task.status === 'active' ? 'play' : task.urgent ? 'flash' : 'time-outline'}
    onPress={() => onOpen(task)}
  />
);

const TaskLines = ({ title, tasks, none, onOpen }) => (
  <>
    <Text kind="label" role="heading">
      {title}
    </Text>
    {tasks.slice(0, MOST_LISTED).map((task) => (
      <TaskLine key={task.id} task={task} onOpen={onOpen} />
    ))}
    {tasks.length > MOST_LISTED && (
      <Text kind="secondary">{`And ${counted(tasks.length - MOST_LISTED, 'more task')}`}</Text>
    )}
    {!tasks.length && <Text kind="secondary">{none}</Text>}
  </>
);

const TeammateDay = ({ teammate: { member, seen }, onOpen, onZoom }) => {
  const [ready, zone] = [useReady(), useZone()];
  const today = dayOf(useNow(), zone);
  const { active, waiting, doneCount } = useLocal(['teammate-day', member.userId, today, zone], ['tasks'], (records) =>
    workOfDay(
      records.where('tasks', 'assigneeId', member.userId),
      today,
      dayStart(today, zone),
      dayStart(today, zone, 1),
    ),
  );
  return (
    <>
      <Text kind="secondary">{`Seen ${seen}`}</Text>
      <CallButton member={member} />
      {ready ? (
        <>
          <TaskLines title="Working on" tasks={active} none="No task is started." onOpen={onOpen} />
          <TaskLines
            title={`Today: ${doneCount} done, ${waiting.length} to come`}
            tasks={waiting}
            none="Nothing else is planned or due."
            onOpen={onOpen}
          />
        </>
      ) : (
        <FirstSync />
      )}
      <Button title="Zoom to their position" icon="locate" look="secondary" onPress={onZoom} />
    </>
  );
};

/** A teammate's current task, their day and a way to call them. Of several on one marker, it first asks which. */
const TeammateDialog = ({ teammates, onZoom, onClose }) => {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(teammates.length === 1 ? teammates[0] : null);
  const open = ({ id }) => {
    onClose();
    navigation.navigate('TaskDetail', { id });
  };
  const zoom = () => {
    onClose();
    onZoom(chosen ? [chosen] : teammates);
  };
  return (
    <Dialog title={chosen?.name ?? `${teammates.length} teammates here`} onClose={onClose}>
      {chosen ? (
        <TeammateDay teammate={chosen} onOpen={open} onZoom={zoom} />
      ) : (
        <>
          <Button title="Zoom to them" icon="locate" look="secondary" onPress={zoom} />
          {teammates.map((teammate) => (
            <MenuRow
              key={teammate.id}
              title={teammate.name}
              detail={`Seen ${teammate.seen}`}
              onPress={() => setChosen(teammate)}
            >
              <Avatar name={teammate.name} />
            </MenuRow>
          ))}
        </>
      )}
    </Dialog>
  );
};

export default TeammateDialog;
