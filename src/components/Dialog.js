import { useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colours, surfaces } from '../theme';
import Button from './Button';
import Header from './Header';
import Text from './Text';
import { DialogWarnings } from './Toasts';
import { useMarkUnsaved } from './unsaved-work';

// An iPhone otherwise turns upright for as long as a dialog is open.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A centred dialog, shown for as long as it is rendered. Its body scrolls, unless it is a list that will `fill` it.
 * While `unsaved` it asks before closing, and calls `onDiscard` if the user agrees.
 */
const Dialog = ({ title, fill, unsaved, onDiscard, onClose, children }) => {
  const [asking, setAsking] = useState(false);
  useMarkUnsaved(unsaved);
  const close = () => (unsaved ? setAsking(!asking) : onClose());
  const discard = () => {
    onDiscard?.();
    onClose();
  };
  // A phone shows one dialog at a time, so the question takes the form's place.
  const body = asking ? (
    <>
      <Text kind="secondary" role="alert">
        What you entered has not been saved.
      </Text>
      <Button title="Discard" look="danger" onPress={discard} />
      <Button title="Keep editing" look="secondary" onPress={close} />
    </>
  ) : (
    children
  );
  return (
    <Modal transparent supportedOrientations={ORIENTATIONS} onRequestClose={close} aria-label={title}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.dialog}>
          <Header title={title} onClose={close} />
          <DialogWarnings />
          {fill ? (
            <View style={[surfaces.list, styles.shrinks]}>{body}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={surfaces.list}>
              {body}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.scrim },
  dialog: { ...surfaces.card, borderColor: colours.controlEdge, width: '92%', maxWidth: 480, maxHeight: '85%' },
  shrinks: { flexShrink: 1 },
});

export default Dialog;
