import { LIMITS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useCan } from '../../hooks/useLocal';
import { navigateTo } from '../../services/directions';
import { tell, warn } from '../../services/toast';
import { addStops, useBasket } from '../../stores/basket.store';

const SiteActions = ({ site }) => {
  const navigation = useNavigation();
  const mayAddTask = useCan('task.edit');
  const isOnRoute = useBasket(({ stopIds }) => stopIds.includes(site.id));
  const here = { locationId: site.id };
  const secondary = { look: 'secondary', style: styles.action };

  const addToRoute = () =>
    addStops([site.id]) ? tell('Added to the route') : warn(`A route has at most ${LIMITS.maxStops} stops.`);
  const openRoute = () => navigation.navigate('Tabs', { screen: 'Route' }, { pop: true });

  return (
    <Row wrap>
      <Button
        title="Log visit"
        icon="checkmark-circle-outline"
        style={styles.action}
        onPress={() => navigation.navigate('VisitLog', here)}
      />
      <Button title="Navigate" icon="navigate-outline" {...secondary} onPress={() => navigateTo(site)} />
      {mayAddTask && (
        <Button title="Add task" icon="add" {...secondary} onPress={() => navigation.navigate('TaskForm', here)} />
      )}
      <Button
        title={isOnRoute ? 'View route' : 'Add to route'}
        icon="git-branch-outline"
        {...secondary}
        onPress={isOnRoute ? openRoute : addToRoute}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: '45%' } });

export default SiteActions;
