import { holdsTaskAt, isRepeatingTask } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import { useCan, useRecord } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { useProgramme } from '../../hooks/useProgrammes';
import { tell } from '../../services/platform/toast';

const wayOutOf = (programme, site) =>
  isRepeatingTask(programme)
    ? {
        title: 'Stop repeating',
        message: 'This task is removed, and no more are made. Finished ones stay.',
        action: 'Stop and remove',
        operation: ['programme.delete', { id: programme.id }],
        done: 'The task no longer repeats.',
      }
    : {
        title: 'Exclude this site',
        message: `${site.name} leaves ${programme.title}, and this task is removed. Edit the programme to include it again.`,
        action: 'Exclude',
        operation: ['programme.exclude', { id: programme.id, locationId: site.id }],
        done: `${site.name} excluded.`,
      };

/** Stands in for its children, a task's Remove button, while a programme would make that task again. */
const LeaveProgramme = ({ task, children }) => {
  const navigation = useNavigation();
  const programme = useProgramme(task.programmeId);
  const site = useRecord('locations', task.locationId);
  const mayManage = useCan('programme.manage');
  const { run } = useOperation();
  const [isAsking, setAsking] = useState(false);
  if (!programme || !site || !holdsTaskAt(programme, site)) return children;
  if (!mayManage) return null;

  const { title, operation, done, ...words } = wayOutOf(programme, site);
  const leave = async () => {
    setAsking(false);
    if (!(await run(...operation)) || !(await run('task.delete', { id: task.id }))) return;
    tell(done);
    navigation.goBack();
  };
  return (
    <>
      <Button title={title} icon="remove-circle-outline" iconOnly look="secondary" onPress={() => setAsking(true)} />
      {isAsking && <Confirm title={`${title}?`} {...words} onConfirm={leave} onClose={() => setAsking(false)} />}
    </>
  );
};

export default LeaveProgramme;
