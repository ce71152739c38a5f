import { counted, LIMITS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { warn } from '../../services/platform/toast';
import { addStops } from '../../stores/basket.store';

/** Puts the sites of urgent, overdue and today's tasks in the route basket, in that order, as far as they fit. */
const TodaysRoute = ({ groups: { urgent, overdue, today }, ...look }) => {
  const navigation = useNavigation();
  if (!urgent.length && !overdue.length && !today.length) return null;
  const plan = () => {
    const siteIds = new Set(urgent.concat(overdue, today).map((task) => task.locationId));
    const left = [...siteIds].filter((id) => !addStops([id])).length;
    if (left) warn(`A route holds ${LIMITS.maxStops} stops, so ${counted(left, 'site was', 'sites were')} left out.`);
    navigation.navigate('Route');
  };
  return (
    <Button title="Add today's sites to route" icon="navigate-outline" look="secondary" onPress={plan} {...look} />
  );
};

export default TodaysRoute;
