import { formatCount } from '@field-service/rules';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import List from '../../components/List';
import Text from '../../components/Text';
import { colours, space, surfaces } from '../../theme';
import { ROWS_PER_PAGE, rowsOf } from '../../utils/tasks/task-list';
import TaskCard from './TaskCard';

const Heading = ({ id, heading, count }) => (
  <Text
    kind="strong"
    role="heading"
    colour={['urgent', 'overdue'].includes(id) ? colours.danger : undefined}
    style={styles.heading}
  >
    {`${heading} · ${formatCount(count)}`}
  </Text>
);

/** The groups of `useTaskList` as one scrolling list. */
const TaskRows = ({
  list: { groups, filters, chosenIds, toggle, older },
  isMine,
  maySelect,
  header,
  empty,
  footer,
}) => {
  const scroller = useRef(null);
  const [limit, setLimit] = useState(ROWS_PER_PAGE);
  const isSelecting = chosenIds !== null;
  const rows = useMemo(
    () => rowsOf(isSelecting ? { ...groups, done: [] } : groups, limit),
    [groups, isSelecting, limit],
  );
  useEffect(() => {
    setLimit(ROWS_PER_PAGE);
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const renderItem = ({ item }) => (
    <View style={styles.row}>
      {item.heading ? (
        <Heading {...item} />
      ) : (
        <TaskCard
          task={item}
          isOlder={older.tasks.includes(item)}
          isMine={isMine}
          selected={chosenIds?.has(item.id)}
          onToggle={maySelect ? toggle : undefined}
        />
      )}
    </View>
  );

  return (
    <List
      ref={scroller}
      data={rows}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ heading }) => (heading ? 'heading' : 'task')}
      onEndReached={() => setLimit(rows.length + ROWS_PER_PAGE)}
      onEndReachedThreshold={3}
      ListHeaderComponent={<View style={[styles.row, styles.header]}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer ? <View style={styles.row}>{footer}</View> : null}
    />
  );
};

const styles = StyleSheet.create({
  row: { ...surfaces.column, paddingHorizontal: space.gutter, paddingBottom: space.gap, gap: space.gap },
  header: { paddingTop: space.gap },
  heading: { paddingTop: space.tight },
});

export default TaskRows;
