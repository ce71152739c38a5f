import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Failure from '../../components/Failure';
import List from '../../components/List';
import Skeleton from '../../components/Skeleton';
import { space, surfaces } from '../../theme';
import CheckCard from './CheckCard';

const NEEDS_SIGNAL = { message: 'A finished task’s answers are on the server, so they need a connection.' };

/**
 * The body of a task's screen: the `checklist` of `useChecklist`, with what goes `above` and `below` it. `holdUp` is
 * what last stopped a completion: the list goes to its check, and marks all that are missing.
 */
const Checklist = ({ task, checklist, holdUp, above, below }) => {
  const { rows, missing, earlierReadings, mayAnswer } = checklist;
  const list = useRef(null);
  const index = rows.findIndex(({ check }) => check.id === holdUp?.checkId);
  useEffect(() => {
    if (index >= 0) list.current.scrollToIndex({ index, animated: true, viewPosition: 0.3 });
  }, [holdUp, index]);

  const renderRow = ({ item: { check, answer, isRetired } }) => (
    <View style={styles.row}>
      <CheckCard
        key={check.id}
        {...{ check, answer, earlierReadings }}
        taskId={task.id}
        taskTitle={task.title}
        checklistId={checklist.id}
        mayAnswer={mayAnswer && !isRetired}
        isMissed={Boolean(holdUp) && check.required && !answer}
      />
    </View>
  );
  const header = (
    <View style={styles.above}>
      {above}
      {missing &&
        (missing.isFetching ? <Skeleton rows={3} /> : <Failure error={NEEDS_SIGNAL} onRetry={missing.refetch} />)}
    </View>
  );

  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={({ check }) => check.id}
      getItemType={({ check }) => check.kind}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={styles.below}>{below}</View>}
    />
  );
};

const styles = StyleSheet.create({
  above: { ...surfaces.content, paddingBottom: space.gap },
  row: { ...surfaces.column, paddingHorizontal: space.gutter, paddingVertical: space.tight },
  below: { ...surfaces.content, paddingTop: space.gap },
});

export default Checklist;
