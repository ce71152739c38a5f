import { counted } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useRecord } from '../../hooks/useLocal';
import { useMyDay, useToday } from '../../hooks/useMyDay';
import { navigateTo } from '../../services/platform/directions';
import { colours } from '../../theme';
import { goesFirst } from '../../utils/planning/today';
import { formatMinutes } from '../../utils/tasks/due';
import StatusButtons from '../tasks/StatusButtons';

/** The job in hand, or else the next one, for someone whose day is planned. */
const NextJob = ({ style }) => {
  const navigation = useNavigation();
  const [tasks, today] = [useMyDay(), useToday()];
  const task = tasks.find((one) => goesFirst(one, today) || one.status === 'active') ?? tasks[0];
  const site = useRecord('locations', task?.locationId);
  if (!site || !tasks.some(({ plannedOn }) => plannedOn === today)) return null;
  const title = task.status === 'active' ? 'Current job' : 'Next job';
  const facts = [
    task.urgent && 'Urgent',
    formatMinutes(task.durationMin),
    `${counted(tasks.length, 'job')} left today`,
  ];
  return (
    <Card title={title} stripe={task.urgent ? colours.danger : undefined} style={style}>
      <Touch
        label={`${title}: ${task.title} at ${site.name}`}
        onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
      >
        <Text kind="section">{site.name}</Text>
        <Text>{task.title}</Text>
        <Text kind="secondary">{facts.filter(Boolean).join(' · ')}</Text>
      </Touch>
      <Row wrap>
        <Button
          title="Navigate"
          icon="navigate-outline"
          look="secondary"
          style={styles.half}
          onPress={() => navigateTo(site)}
        />
        <StatusButtons task={task} style={styles.half} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 130 } });

export default NextJob;
