import { StyleSheet, View } from 'react-native';
import List from '../../components/List';
import { space, surfaces } from '../../theme';

const InColumn = ({ children }) => <View style={styles.item}>{children}</View>;

/** A long list of cards in the page's column, with a `header` above it and `empty` in its place. */
const CardList = ({ records, cardOf, header, empty }) => (
  <List
    data={records}
    keyExtractor={({ id }) => id}
    renderItem={({ item }) => <InColumn>{cardOf(item)}</InColumn>}
    contentContainerStyle={styles.list}
    ListHeaderComponent={header ? <InColumn>{header}</InColumn> : null}
    ListEmptyComponent={<InColumn>{empty}</InColumn>}
  />
);

const styles = StyleSheet.create({
  list: { paddingTop: space.gutter },
  item: { ...surfaces.column, paddingHorizontal: space.gutter, paddingBottom: space.gap },
});

export default CardList;
