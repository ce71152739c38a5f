import { counted, LIMITS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { useMyDay } from '../../hooks/useMyDay';
import { useFillRoute } from '../../hooks/useRouteProgress';
import { warn } from '../../services/platform/toast';

/** Puts the sites of today's work on the route, in order, in place of the stops that are finished. */
const TodaysRoute = (look) => {
  const navigation = useNavigation();
  const [tasks, fill] = [useMyDay(), useFillRoute()];
  if (!tasks.length) return null;
  const plan = () => {
    const left = fill(tasks.map(({ locationId }) => locationId));
    if (left) warn(`A route holds ${LIMITS.maxStops} stops, so ${counted(left, 'site was', 'sites were')} left out.`);
    navigation.navigate('Route');
  };
  return (
    <Button title="Add today's sites to route" icon="navigate-outline" look="secondary" onPress={plan} {...look} />
  );
};

export default TodaysRoute;
