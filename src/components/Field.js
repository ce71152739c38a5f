import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colours, sizes, surfaces, type } from '../theme';
import Icon from './Icon';
import Labelled from './Labelled';
import Touch from './Touch';

/** A form's text input, with its label above and its error below. With `icon` it is solid cream, as at sign-in. */
const Field = ({ control, name, label, icon, secret, onBlur, Input = TextInput, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const [shown, setShown] = useState(false);
  const [focused, setFocused] = useState(false);
  const blur = () => {
    setFocused(false);
    field.onBlur();
    onBlur?.();
  };
  const ink = icon ? colours.onCream : colours.cream;
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <View style={[styles.box, icon && styles.solid, focused && surfaces.ringed]}>
        {icon && <Icon name={icon} colour={ink} />}
        <Input
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={blur}
          placeholderTextColor={icon ? colours.hintOnCream : colours.secondary}
          {...(secret && { secureTextEntry: !shown, autoCapitalize: 'none', autoCorrect: false })}
          style={[styles.input, { color: ink }, props.multiline && styles.tall]}
          {...props}
        />
        {secret && (
          <Touch label={shown ? 'Hide password' : 'Show password'} onPress={() => setShown(!shown)} style={styles.eye}>
            <Icon name={shown ? 'eye-off-outline' : 'eye-outline'} colour={ink} />
          </Touch>
        )}
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  box: { ...surfaces.row, ...surfaces.input, paddingHorizontal: 12 },
  solid: { backgroundColor: colours.cream, borderRadius: 12 },
  input: { ...type.body, ...surfaces.unringed, flex: 1, minWidth: 0, minHeight: sizes.control },
  tall: { minHeight: 90, paddingVertical: 12, textAlignVertical: 'top' },
  eye: { alignItems: 'center', justifyContent: 'center' },
});

export default Field;
