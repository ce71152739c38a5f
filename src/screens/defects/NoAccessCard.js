import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import VisitRow from '../../components/VisitRow';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useCan, useRecord, useZone } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { colours } from '../../theme';
import { awaitsRebooking } from '../../utils/evidence/no-access';
import { formatWhen } from '../../utils/format';

/** Opens the form of the visit's task, or of a new task if it had none. */
const RebookButton = ({ visit: { taskId, locationId, note }, ...props }) => {
  const navigation = useNavigation();
  const description = ['No access last time', note].filter(Boolean).join(': ');
  const rebook = () => navigation.navigate('TaskForm', taskId ? { id: taskId } : { locationId, description });
  return <Button title="Rebook" icon="calendar-outline" look="secondary" onPress={rebook} {...props} />;
};

const NoAccessCard = ({ visit }) => {
  const { name } = useRecord('locations', visit.locationId) ?? {};
  const task = useRecord('tasks', visit.taskId);
  const detail = [task?.title, useAuthorName(visit.userId), formatWhen(visit.at, useZone())]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card stripe={colours.warning}>
      <VisitRow visit={visit} title={name} detail={detail} isFirst />
      <RebookButton visit={visit} label={`Rebook ${name}`} />
    </Card>
  );
};

/** For the desk, the "No access" that awaits rebooking among the visits whose `field` has this id. */
export const Rebooking = ({ field, id }) => {
  const mayRebook = useCan('task.edit');
  const zone = useZone();
  const visit = useRecords(({ records }) => {
    const visits = mayRebook ? records.where('visits', field, id) : [];
    const latest = visits.reduce((found, one) => (found?.at > one.at ? found : one), null);
    return latest && awaitsRebooking(records, latest) ? latest : null;
  });
  if (!visit) return null;
  return (
    <Card stripe={colours.warning}>
      <Text>{[`No access on ${formatWhen(visit.at, zone)}`, visit.note].filter(Boolean).join('. ')}</Text>
      <RebookButton visit={visit} />
    </Card>
  );
};

export default NoAccessCard;
