import { fold } from '@field-service/rules';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colours, space, surfaces } from '../theme';
import Dialog from './Dialog';
import Icon from './Icon';
import SearchBox from './SearchBox';
import Text from './Text';
import Touch from './Touch';

/** A searchable dialog of `options`, each `{value, title, detail?}`. Choosing one closes it. */
const Chooser = ({ title, options, value, onChoose, onClose }) => {
  const [search, setSearch] = useState('');
  const texts = useMemo(() => options.map((option) => fold(`${option.title} ${option.detail ?? ''}`)), [options]);
  const wanted = fold(search.trim());
  const choose = (option) => {
    onClose();
    onChoose(option.value);
  };
  const renderItem = ({ item }) => (
    <Touch label={item.title} accessibilityHint={item.detail} style={styles.option} onPress={() => choose(item)}>
      <View style={styles.words}>
        <Text>{item.title}</Text>
        {item.detail ? <Text kind="caption">{item.detail}</Text> : null}
      </View>
      {item.value === value && <Icon name="checkmark" />}
    </Touch>
  );
  return (
    <Dialog fill title={title} onClose={onClose}>
      {options.length > 7 && <SearchBox label="Search" value={search} onChange={setSearch} />}
      <FlatList
        data={options.filter((_, index) => texts[index].includes(wanted))}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        renderItem={renderItem}
        ListEmptyComponent={<Text kind="secondary">Nothing matches.</Text>}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  option: { ...surfaces.row, paddingVertical: space.gap, borderBottomWidth: 1, borderBottomColor: colours.edge },
  words: { flex: 1 },
});

export default Chooser;
