import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colours, radii, sizes, space, surfaces, type } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

/** A form's text input, with its label above and its error below. With `icon` it is solid cream, as at sign-in. */
const Field = ({ control, name, label, icon, secret, Input = TextInput, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const [shown, setShown] = useState(false);
  const ink = icon ? colours.onCream : colours.cream;
  return (
    <View style={styles.field}>
      <Text kind="secondary">{label}</Text>
      <View style={[styles.box, icon && styles.solid]}>
        {icon && <Icon name={icon} colour={ink} />}
        <Input
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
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
      {fieldState.error && (
        <Text kind="secondary" role="alert" colour={colours.danger}>
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.tight },
  box: {
    ...surfaces.row,
    paddingHorizontal: 12,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colours.inputEdge,
    backgroundColor: colours.edge,
  },
  solid: { backgroundColor: colours.cream, borderRadius: 12 },
  input: { ...type.body, flex: 1, minWidth: 0, minHeight: sizes.control },
  tall: { minHeight: 90, paddingVertical: 12, textAlignVertical: 'top' },
  eye: { alignItems: 'center', justifyContent: 'center' },
});

export default Field;
