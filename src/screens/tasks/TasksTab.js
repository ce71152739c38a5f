import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsShown } from '../../hooks/useIsShown';
import { useMe, useNow } from '../../hooks/useLocal';
import { colours } from '../../theme';
import { countOverdue } from '../../utils/tasks/task-list';
import TaskListScreen from './TaskListScreen';
import { useLateCount } from './useLateCount';

const MOST_ON_BADGE = 99;

const OverdueBadge = ({ navigation }) => {
  const userId = useMe()?.userId;
  const now = useNow();
  const count = useLateCount(useCallback((records) => countOverdue(records, userId, now), [userId, now]));
  useEffect(() => {
    const tabBarBadge = count > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : count || undefined;
    navigation.setOptions({ tabBarBadge, tabBarBadgeStyle: styles.badge });
  }, [navigation, count]);
  return null;
};

/** Mounted at start-up for its badge. The list, and the index behind it, wait until the tab is first opened. */
const TasksTab = ({ navigation, route }) => {
  const isShown = useIsShown();
  const [opened, setOpened] = useState(isShown);
  if (isShown && !opened) setOpened(true);
  return (
    <>
      <OverdueBadge navigation={navigation} />
      {opened && <TaskListScreen navigation={navigation} route={route} />}
    </>
  );
};

const styles = StyleSheet.create({ badge: { end: -12, backgroundColor: colours.danger, color: colours.onCream } });

export default TasksTab;
