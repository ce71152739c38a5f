import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colours, space, surfaces } from '../theme';
import Dialog from './Dialog';
import Icon from './Icon';
import SearchBox from './SearchBox';
import Text from './Text';
import Touch from './Touch';

const MOST_WITHOUT_SEARCH = 7;

/**
 * A dialog of the items that `find(search)` returns. `optionOf(item)` gives each one's `{value, title, detail?}` as it
 * is drawn, and the one with this `value` is ticked. Choosing an item closes the dialog.
 */
const SearchDialog = ({ title, find, optionOf = (item) => item, value, onChoose, onClose }) => {
  const [search, setSearch] = useState('');
  const sought = useDeferredValue(search);
  const items = useMemo(() => find(sought), [find, sought]);
  const choose = (item) => {
    onClose();
    onChoose(item);
  };
  const renderItem = ({ item }) => {
    const option = optionOf(item);
    return (
      <Touch label={option.title} accessibilityHint={option.detail} style={styles.option} onPress={() => choose(item)}>
        <View style={styles.words}>
          <Text>{option.title}</Text>
          {option.detail ? <Text kind="caption">{option.detail}</Text> : null}
        </View>
        {option.value === value && <Icon name="checkmark" />}
      </Touch>
    );
  };
  const isSearchable = Boolean(search || sought) || items.length > MOST_WITHOUT_SEARCH;
  return (
    <Dialog fill title={title} onClose={onClose}>
      {isSearchable && <SearchBox label="Search" value={search} onChange={setSearch} />}
      <FlatList
        data={items}
        keyExtractor={(item) => String(optionOf(item).value)}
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

export default SearchDialog;
