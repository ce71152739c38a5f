import { StyleSheet } from 'react-native';
import { colours, radii, space, tint } from '../theme';
import Button from './Button';
import Row from './Row';
import Text from './Text';

/** Says that a form has opened with the `draft` of `useDraft`, and offers to drop it. */
const DraftNotice = ({ draft }) =>
  draft.isRestored ? (
    <Row style={styles.notice}>
      <Text kind="secondary" colour={colours.cream} style={styles.words}>
        This is your unsaved draft.
      </Text>
      <Button title="Start again" look="link" onPress={draft.startAgain} />
    </Row>
  ) : null;

const styles = StyleSheet.create({
  notice: { paddingLeft: space.gap, borderRadius: radii.tile, backgroundColor: tint(colours.active) },
  words: { flex: 1 },
});

export default DraftNotice;
