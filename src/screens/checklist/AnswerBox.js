import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { discardDraft, keepDraft, useDrafts } from '../../stores/drafts.store';
import { colours, sizes, space, surfaces, type } from '../../theme';

/**
 * A box that shows the `saved` text until something else is typed. That is a draft until the box is left, and then
 * goes to `onSave`: a reading saved at each key would be out of its limits on the way, and would alarm the desk.
 */
const AnswerBox = ({ label, draftKey, draftTitle, saved, unit, problemWith, onSave, ...props }) => {
  const typed = useDrafts((drafts) => drafts[draftKey]?.text);
  const [isFocused, setFocused] = useState(false);
  const input = useRef(null);
  const problem = typed !== undefined && !isFocused && problemWith?.(typed);
  const change = (text) => (text === saved ? discardDraft(draftKey) : keepDraft(draftKey, { title: draftTitle, text }));
  const leave = () => {
    setFocused(false);
    onSave();
  };
  // A box that scrolls away, or whose screen closes, is not told that it was left.
  const unsaved = useRef(null);
  useEffect(() => {
    unsaved.current = isFocused && typed !== undefined ? onSave : null;
  });
  useEffect(() => () => void unsaved.current?.(), []);

  return (
    <>
      <View style={[styles.box, isFocused && surfaces.ringed]}>
        <TextInput
          ref={input}
          aria-label={label}
          value={typed ?? saved}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          placeholderTextColor={colours.secondary}
          style={[styles.input, props.multiline && styles.tall]}
          {...props}
        />
        {unit ? <Text kind="secondary">{unit}</Text> : null}
        {typed !== undefined && (
          <Button
            title={`Save ${label}`}
            icon="checkmark"
            iconOnly
            onPress={() => (isFocused ? input.current.blur() : onSave())}
          />
        )}
      </View>
      {problem ? (
        <Text kind="secondary" role="alert" colour={colours.danger}>
          {problem}
        </Text>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  box: { ...surfaces.row, ...surfaces.input, paddingLeft: 12, paddingRight: space.gap },
  input: { ...type.body, ...surfaces.unringed, flex: 1, minWidth: 0, minHeight: sizes.control + space.tight },
  tall: { paddingVertical: 12, textAlignVertical: 'top' },
});

export default AnswerBox;
