import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';

const FileCard = ({ name, onReplace, children }) => (
  <Card>
    <Row>
      <Icon name="document-text" size={28} />
      <Text kind="strong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Button title="Choose another file" icon="folder-open-outline" iconOnly look="secondary" onPress={onReplace} />
    </Row>
    {children}
  </Card>
);

const styles = StyleSheet.create({ name: { flex: 1 } });

export default FileCard;
