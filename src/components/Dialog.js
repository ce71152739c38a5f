import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { colours, space, surfaces } from '../theme';
import Button from './Button';
import Row from './Row';
import Text from './Text';

/** A centred dialog, shown for as long as it is rendered. */
const Dialog = ({ title, onClose, children }) => (
  <Modal transparent onRequestClose={onClose} aria-label={title}>
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={styles.dialog}>
        <Row>
          <Text kind="section" role="heading" style={styles.title}>
            {title}
          </Text>
          <Button title="Close" icon="close" iconOnly look="link" onPress={onClose} />
        </Row>
        {children}
      </View>
    </KeyboardAvoidingView>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.scrim },
  dialog: { ...surfaces.card, width: '92%', maxWidth: 480, maxHeight: '85%', padding: space.dialog, gap: space.gap },
  title: { flex: 1 },
});

export default Dialog;
