import { StyleSheet, View } from 'react-native';
import Avatar from './Avatar';
import Row from './Row';
import Text from './Text';

/** A person's initial and full name, over one `detail`. */
const Person = ({ name, detail }) => (
  <Row>
    <Avatar name={name} />
    <View style={styles.words}>
      <Text kind="section">{name}</Text>
      <Text kind="secondary" selectable>
        {detail}
      </Text>
    </View>
  </Row>
);

const styles = StyleSheet.create({ words: { flex: 1 } });

export default Person;
