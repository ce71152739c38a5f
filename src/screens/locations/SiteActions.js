import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useCanAt } from '../../hooks/useAccess';
import { navigateTo } from '../../services/platform/directions';
import { useBasket } from '../../stores/basket.store';
import { space } from '../../theme';
import { addToRoute, openTab } from '../map/site-actions';

const SiteActions = ({ site }) => {
  const navigation = useNavigation();
  const mayAddTask = useCanAt('task.edit', site.id);
  const isOnRoute = useBasket(({ stopIds }) => stopIds.includes(site.id));
  const here = { locationId: site.id };
  const secondary = { look: 'secondary', style: styles.action };

  return (
    <Row wrap>
      <Button
        title="Log visit"
        icon="clipboard-outline"
        style={styles.action}
        onPress={() => navigation.navigate('VisitLog', here)}
      />
      <Button title="Navigate" icon="navigate-outline" {...secondary} onPress={() => navigateTo(site)} />
      {mayAddTask && (
        <Button title="Add task" icon="add" {...secondary} onPress={() => navigation.navigate('TaskForm', here)} />
      )}
      {mayAddTask && (
        <Button
          title="Dispatch a fault"
          icon="flash-outline"
          {...secondary}
          onPress={() => navigation.navigate('Dispatch', here)}
        />
      )}
      <Button
        title={isOnRoute ? 'View route' : 'Add to route'}
        icon="git-branch-outline"
        {...secondary}
        onPress={() => (isOnRoute ? openTab(navigation, 'Route') : addToRoute(site))}
      />
      <Button
        title="Report a defect"
        icon="warning-outline"
        {...secondary}
        onPress={() => navigation.navigate('DefectForm', here)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: space.tight, gap: space.tight },
});

export default SiteActions;
