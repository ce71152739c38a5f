import { counted, LIMITS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { warn } from '../../services/platform/toast';
import { addStops } from '../../stores/basket.store';

/** Puts the sites of overdue and today's tasks in the route basket, the most urgent first, as far as they fit. */
const TodaysRoute = ({ groups: { overdue, today } }) => {
  const navigation = useNavigation();
  if (!overdue.length && !today.length) return null;
  const plan = () => {
    const siteIds = new Set(overdue.concat(today).map((task) => task.locationId));
    const left = [...siteIds].filter((id) => !addStops([id])).length;
    if (left) warn(`A route holds ${LIMITS.maxStops} stops, so ${counted(left, 'site was', 'sites were')} left out.`);
    navigation.navigate('Route');
  };
  return <Button title="Add today's sites to route" icon="navigate-outline" look="secondary" onPress={plan} />;
};

export default TodaysRoute;
