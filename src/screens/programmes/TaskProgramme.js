import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import MenuRow from '../../components/MenuRow';
import { useCan } from '../../hooks/useLocal';
import { useProgramme } from '../../hooks/useProgrammes';
import { describeInterval } from '../../utils/programmes/words';

/** Says which programme a task belongs to, if any. A viewer's device holds no programmes, and so cannot name it. */
const TaskProgramme = ({ task }) => {
  const navigation = useNavigation();
  const programme = useProgramme(task.programmeId);
  const maySee = useCan('programme.see');
  if (task.programmeId && !maySee) return <Fact icon="repeat">From a programme of repeating work</Fact>;
  if (!programme) return null;
  return (
    <Card>
      <MenuRow
        title={`Programme: ${programme.title}`}
        detail={programme.paused ? 'Paused' : describeInterval(programme.every)}
        icon="repeat"
        onPress={() => navigation.navigate('ProgrammeDetail', { id: programme.id })}
      />
    </Card>
  );
};

export default TaskProgramme;
