import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import VisitRow from '../../components/VisitRow';
import { useCan, useNameOf, useRecord, useZone } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { colours } from '../../theme';
import { awaitsRebooking } from '../../utils/evidence/no-access';
import { formatWhen } from '../../utils/format';

/** A visit that could not get in. Rebook opens its task's form, or a new task's if it had none. */
const NoAccessCard = ({ visit }) => {
  const navigation = useNavigation();
  const { name } = useRecord('locations', visit.locationId) ?? {};
  const task = useRecord('tasks', visit.taskId);
  const detail = [task?.title, useNameOf(visit.userId), formatWhen(visit.at, useZone())].filter(Boolean).join(' · ');
  const description = ['No access last time', visit.note].filter(Boolean).join(': ');
  const rebook = () =>
    navigation.navigate('TaskForm', task ? { id: task.id } : { locationId: visit.locationId, description });
  return (
    <Card stripe={colours.warning}>
      <VisitRow visit={visit} title={name} detail={detail} isFirst />
      <Button title="Rebook" label={`Rebook ${name}`} icon="calendar-outline" look="secondary" onPress={rebook} />
    </Card>
  );
};

/** For the desk, the "No access" that awaits rebooking among the visits whose `field` has this id. */
export const Rebooking = ({ field, id }) => {
  const mayRebook = useCan('task.edit');
  const visit = useRecords(({ records }) => {
    const visits = mayRebook ? records.where('visits', field, id) : [];
    const latest = visits.reduce((found, one) => (found?.at > one.at ? found : one), null);
    return latest && awaitsRebooking(records, latest) ? latest : null;
  });
  return visit && <NoAccessCard visit={visit} />;
};

export default NoAccessCard;
