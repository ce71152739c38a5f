import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useRecord } from '../../hooks/useLocal';
import { useOpenId } from '../../hooks/useOpenId';
import { openTasksIn } from '../../utils/tasks/task-list';
import SitesMap from '../map/SitesMap';
import { sitesOf } from './useTasks';

/**
 * The sites of a list's open tasks, or of its completed ones if it has no others. Drawing round sites calls `choose`
 * with their listed tasks, or `add` while Shift is held. It marks the selection, or else the task in the panel.
 */
const ListMap = memo(function ListMap({ groups, filters, chosen, choose, add }) {
  const navigation = useNavigation();
  const open = useMemo(() => openTasksIn(groups), [groups]);
  const listed = open.length ? open : groups.done;
  const siteIds = useMemo(() => sitesOf(listed), [listed]);
  const inPanel = useAfterPaint(useRecord('tasks', useOpenId('TaskDetail')));
  const selectedIds = useMemo(
    () => (chosen?.length ? sitesOf(chosen) : inPanel && new Set([inPanel.locationId])),
    [chosen, inPanel],
  );

  const select = (ids, { add: isAdding }) => {
    const inside = new Set(ids);
    (isAdding ? add : choose)(open.filter(({ locationId }) => inside.has(locationId)));
  };
  const openSite = ({ id }) => {
    const here = open.filter(({ locationId }) => locationId === id);
    if (here.length === 1) navigation.navigate('TaskDetail', { id: here[0].id });
    else navigation.navigate('LocationDetail', { id });
  };

  return (
    <SitesMap
      siteIds={siteIds}
      selectedIds={selectedIds}
      fitKey={filters}
      onSelect={choose && select}
      onPressSite={openSite}
      withTeammates
    />
  );
});

/** The map of a `useTaskList`. The table answers a key or a click first, and the map follows. */
const TaskMap = ({ list: { groups, filters, chosen, choose, add }, maySelect }) => {
  const current = useMemo(() => ({ groups, filters, chosen }), [groups, filters, chosen]);
  const shown = useAfterPaint(current, null);
  return shown && <ListMap {...shown} choose={maySelect ? choose : undefined} add={add} />;
};

export default TaskMap;
