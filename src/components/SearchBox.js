import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colours, sizes, surfaces, type } from '../theme';
import Button from './Button';
import Icon from './Icon';

const SearchBox = ({ label, value, onChange, style, ...input }) => {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && surfaces.ringed, style]}>
      <Icon name="search" colour={colours.meta} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.meta}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...input}
      />
      {value ? <Button title="Clear search" icon="close" iconOnly look="link" onPress={() => onChange('')} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { ...surfaces.card, ...surfaces.row, paddingLeft: 12, borderColor: colours.inputEdge },
  input: { ...type.body, ...surfaces.unringed, flex: 1, minWidth: 0, minHeight: sizes.target },
});

export default SearchBox;
