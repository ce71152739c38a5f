import { counted, LIMITS } from '@field-service/rules';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colours } from '../../theme';

const NAMED = 3;

const describe = (sites) => {
  const names = sites.slice(0, NAMED).map(({ name }) => name);
  const more = sites.length > NAMED ? ` and ${counted(sites.length - NAMED, 'more site')}` : '';
  return `At ${names.join(', ')}${more}.`;
};

/** What a bulk action is about to create, and the choice to skip the sites that have that task already. */
const BulkPreview = ({ sites, repeats, skip, setSkip, onCancel }) => (
  <Card stripe={colours.cream}>
    <Row>
      <Text kind="strong" aria-live="polite" style={styles.fill}>
        {counted(sites.length, 'task')} will be created
      </Text>
      <Button title="Choose other sites" icon="close" iconOnly look="secondary" onPress={onCancel} />
    </Row>
    {sites.length > 0 && (
      <Text kind="secondary" numberOfLines={3}>
        {describe(sites)}
      </Text>
    )}
    {repeats > 0 && (
      <>
        <Text kind="secondary" colour={colours.warning}>
          {counted(repeats, 'site already has', 'sites already have')} this task open.
        </Text>
        <Row>
          <Chip
            title="Skip those sites"
            icon={skip ? 'checkbox' : 'square-outline'}
            selected={skip}
            onPress={() => setSkip(!skip)}
          />
        </Row>
      </>
    )}
    <Notice>
      {sites.length > LIMITS.bulkTasks && `At most ${counted(LIMITS.bulkTasks, 'task')} can be created at once.`}
    </Notice>
  </Card>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default BulkPreview;
