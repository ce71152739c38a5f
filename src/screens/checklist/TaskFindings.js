import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { useCan, useRecord } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import Photos from '../photos/Photos';
import { readyChecklist } from './finishing';

/** A task's own photos, and the ways to say that something is wrong. One that `isOlder` than the device holds takes none. */
const TaskFindings = ({ task, isOlder, onHoldUp }) => {
  const navigation = useNavigation();
  const { run } = useOperation();
  const mayAdd = useCan('task.work', task) && !isOlder;
  const { id: taskId, locationId } = task;
  const isSiteInScope = Boolean(useRecord('locations', locationId));
  const photos = <Photos target={{ taskId }} name="the task" mayAdd={mayAdd} />;
  if (!mayAdd) return photos;

  const finishWithIssue = async () => {
    const holdUp = await readyChecklist(run, task);
    if (holdUp) onHoldUp(holdUp);
    else navigation.navigate('VisitLog', { locationId, taskId, outcome: 'issue' });
  };
  const secondary = { look: 'secondary', style: styles.grow };
  return (
    <Card title="Photos and findings">
      {photos}
      {isSiteInScope && (
        <Row wrap>
          <Button
            title="Report a defect"
            icon="warning-outline"
            {...secondary}
            onPress={() => navigation.navigate('DefectForm', { locationId })}
          />
          {task.status === 'active' && (
            <Button title="Finish with an issue" icon="flag-outline" {...secondary} onPress={finishWithIssue} />
          )}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

export default TaskFindings;
