import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colours, space, surfaces } from '../theme';
import { HAS_MOUSE } from '../theme/pointer';
import Dialog from './Dialog';
import Icon from './Icon';
import SearchBox from './SearchBox';
import Text from './Text';
import Touch from './Touch';

const MOST_WITHOUT_SEARCH = 7;
const STEPS = { ArrowUp: -1, ArrowDown: 1 };

/**
 * A dialog of the items that `find(search)` returns. `optionOf(item)` gives each one's `value` and `title` as it is
 * drawn, with any of the texts `remarks`, `detail` and `warning`, and a button as its `action`. The one with this `value`
 * is ticked. Choosing an item closes the dialog. At a keyboard, the arrows move among the items and Enter chooses. With
 * `prompt` the dialog starts as a search, and says this until it is used.
 */
const SearchDialog = ({ title, find, optionOf = (item) => item, value, prompt, onChoose, onClose }) => {
  const list = useRef(null);
  const [markedAt, setMarkedAt] = useState(-1);
  const [search, setSearch] = useState('');
  const sought = useDeferredValue(search);
  const items = useMemo(() => find(sought), [find, sought]);
  const choose = (item) => {
    onClose();
    onChoose(item);
  };
  const type = (text) => {
    setSearch(text);
    setMarkedAt(HAS_MOUSE && text ? 0 : -1);
  };
  const move = (event) => {
    const index = markedAt + STEPS[event.nativeEvent.key];
    if (!items[index]) return;
    event.preventDefault();
    setMarkedAt(index);
    list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };
  const chooseMarked = () => {
    // The list may be a keystroke behind.
    const item = find(search)[markedAt];
    if (item) choose(item);
  };
  const renderItem = ({ item, index }) => {
    const option = optionOf(item);
    return (
      <View style={styles.line}>
        <Touch
          label={option.title}
          accessibilityHint={[option.remarks, option.detail, option.warning].filter(Boolean).join('. ') || undefined}
          style={[styles.option, index === markedAt && styles.marked]}
          onPress={() => choose(item)}
        >
          <View style={styles.words}>
            <Text>{option.title}</Text>
            {option.remarks ? <Text kind="secondary">{option.remarks}</Text> : null}
            {option.detail ? <Text kind="caption">{option.detail}</Text> : null}
            {option.warning ? (
              <Text kind="caption" colour={colours.warning}>
                {option.warning}
              </Text>
            ) : null}
          </View>
          {option.value === value && <Icon name="checkmark" />}
        </Touch>
        {option.action}
      </View>
    );
  };
  const isSearchable = Boolean(prompt || search || sought) || items.length > MOST_WITHOUT_SEARCH;
  return (
    <Dialog fill title={title} onClose={onClose}>
      {isSearchable && (
        <SearchBox
          label="Search"
          value={search}
          autoFocus={HAS_MOUSE || Boolean(prompt)}
          blurOnSubmit={!HAS_MOUSE}
          onChange={type}
          onKeyPress={move}
          onSubmitEditing={chooseMarked}
        />
      )}
      <FlatList
        ref={list}
        data={items}
        extraData={markedAt}
        style={prompt && styles.steady}
        onScrollToIndexFailed={() => list.current.scrollToEnd({ animated: false })}
        keyExtractor={(item) => String(optionOf(item).value)}
        keyboardShouldPersistTaps="handled"
        renderItem={renderItem}
        ListEmptyComponent={<Text kind="secondary">{(!sought.trim() && prompt) || 'Nothing matches.'}</Text>}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  line: { ...surfaces.row, borderBottomWidth: 1, borderBottomColor: colours.edge },
  option: { ...surfaces.row, flex: 1, padding: space.gap },
  marked: { backgroundColor: colours.chosen },
  steady: { flexBasis: 480 },
  words: { flex: 1 },
});

export default SearchDialog;
