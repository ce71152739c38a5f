import { StyleSheet } from 'react-native';
import { colours, space } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** One fact, after its icon. `aside` is a short warning at its end. */
const Fact = ({ icon, aside, style, ...props }) => (
  <Row style={styles.fact}>
    <Icon name={icon} size={16} colour={props.colour ?? colours.meta} />
    <Text kind="secondary" style={[styles.words, style]} {...props} />
    {aside ? (
      <Text kind="caption" colour={colours.warning}>
        {aside}
      </Text>
    ) : null}
  </Row>
);

const styles = StyleSheet.create({ fact: { gap: space.tight }, words: { flex: 1 } });

export default Fact;
