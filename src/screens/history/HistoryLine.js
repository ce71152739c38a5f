import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colours, radii, space } from '../../theme';
import PendingBadge from '../shared/PendingBadge';

/** One thing that `who` did to a task or a site, with any `text` that goes with it. */
const HistoryLine = ({ id, icon, who, deed, text, when, children }) => (
  <Row style={styles.line}>
    <View style={styles.disc}>
      <Icon name={icon} size={16} />
    </View>
    <View style={styles.words}>
      <Text kind="secondary" colour={!text && colours.cream}>{`${who} ${deed}`}</Text>
      {text ? (
        <Text selectable style={styles.text}>
          {text}
        </Text>
      ) : null}
      {children}
      <Row wrap>
        <Text kind="caption">{when}</Text>
        {text ? <PendingBadge id={id} /> : null}
      </Row>
    </View>
  </Row>
);

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', paddingBottom: space.tight },
  disc: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.edge,
  },
  text: { padding: space.gap, borderRadius: radii.tile, backgroundColor: colours.edge, overflow: 'hidden' },
  words: { flex: 1, gap: 2 },
});

export default HistoryLine;
