import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { space } from '../../theme';
import PendingBadge from '../shared/PendingBadge';

/** A record in a list, with a button to edit it and, given `onDelete`, one to delete it. */
const EditableCard = ({ id, name, detail, stripe, onEdit, onDelete }) => (
  <Card stripe={stripe}>
    <Row>
      <View style={styles.words}>
        <Text kind="strong">{name}</Text>
        <Text kind="secondary">{detail}</Text>
        <PendingBadge id={id} />
      </View>
      <Button title={`Edit ${name}`} icon="create-outline" iconOnly look="secondary" onPress={onEdit} />
      {onDelete && <Button title={`Delete ${name}`} icon="trash-outline" iconOnly look="danger" onPress={onDelete} />}
    </Row>
  </Card>
);

const styles = StyleSheet.create({ words: { flex: 1, alignItems: 'flex-start', gap: space.tight } });

export default EditableCard;
