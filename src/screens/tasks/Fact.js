import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colours, space } from '../../theme';

/** One line about a task, after its icon. `aside` is a short warning at its end. */
const Fact = ({ icon, aside, ...props }) => (
  <Row style={styles.fact}>
    <Icon name={icon} size={16} colour={props.colour ?? colours.meta} />
    <Text kind="secondary" style={styles.words} {...props} />
    {aside ? (
      <Text kind="caption" colour={colours.warning}>
        {aside}
      </Text>
    ) : null}
  </Row>
);

const styles = StyleSheet.create({ fact: { gap: space.tight }, words: { flex: 1 } });

export default Fact;
