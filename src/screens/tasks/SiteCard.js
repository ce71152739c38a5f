import { isOpen } from '@field-service/rules';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { navigateTo } from '../../services/platform/directions';
import { colours, space, surfaces } from '../../theme';

/** Where a task is, and the ways to get there and to record being there. */
const SiteCard = ({ site, task, navigation }) => (
  <Card>
    <Touch
      label={`Open ${site.name}`}
      style={surfaces.row}
      onPress={() => navigation.navigate('LocationDetail', { id: site.id })}
    >
      <Icon name="location" />
      <Text kind="strong" style={styles.fill}>
        {site.name}
      </Text>
      <Icon name="chevron-forward" size={16} colour={colours.meta} />
    </Touch>
    {site.address ? <Text kind="secondary">{site.address}</Text> : null}
    {site.notes ? (
      <Fact icon="information-circle-outline" numberOfLines={3}>
        {site.notes}
      </Fact>
    ) : null}
    <Row wrap style={styles.ways}>
      <Button title="Navigate" look="secondary" style={styles.grow} onPress={() => navigateTo(site)} />
      <Button
        title="Log visit"
        look="secondary"
        style={styles.grow}
        onPress={() => navigation.navigate('VisitLog', { locationId: site.id, taskId: task?.id })}
      />
      {task && isOpen(task) && (
        <Button
          title="No access"
          label="Report no access"
          look="secondary"
          style={styles.grow}
          onPress={() =>
            navigation.navigate('VisitLog', { locationId: site.id, taskId: task.id, outcome: 'no_access' })
          }
        />
      )}
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ways: { gap: space.tight },
  grow: { flexGrow: 1, paddingHorizontal: space.tight },
});

export default SiteCard;
