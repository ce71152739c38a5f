import { counted, LIMITS } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Chooser from '../../components/Chooser';
import { useIsDesk } from '../../hooks/useDesk';
import { useCan, useChoices, useReady } from '../../hooks/useLocal';
import { tell, warn } from '../../services/platform/toast';
import { space } from '../../theme';
import { NO_REGION } from '../../utils/sites/site-search';
import AssigneeChooser from '../tasks/AssigneeChooser';
import { useBulkEdit } from '../tasks/useBulkEdit';
import { addAllToRoute } from './site-actions';
import { useSetRegion } from './useSetRegion';

const isTooMany = (records, noun) => {
  const isOver = records.length > LIMITS.bulkTasks;
  if (isOver) warn(`At most ${counted(LIMITS.bulkTasks, noun)} can be changed at once. Select fewer sites.`);
  return isOver;
};

/** What can be done with the selected `sites`: add a task, assign their open tasks, set their region, or route them. */
const SelectionActions = ({ sites, onAddTask }) => {
  const [isDesk, canAssign, canEdit] = [useIsDesk(), useCan('task.edit'), useCan('location.edit')];
  const ready = useReady();
  const regions = useChoices('regions');
  const { reassign } = useBulkEdit();
  const setRegion = useSetRegion();
  const [asking, setAsking] = useState(null);
  const stopAsking = () => setAsking(null);

  const openTasks = () => sites.flatMap(({ tasks }) => tasks);
  const askWho = () => {
    if (!ready) tell('Tasks are still loading. Try again when the pins have their colours.');
    else if (!openTasks().length) tell('These sites have no open tasks. Add a task first.');
    else if (!isTooMany(openTasks(), 'task')) setAsking('assignee');
  };
  const askWhere = () => isTooMany(sites, 'site') || setAsking('region');
  const action = (title, label, icon, onPress) => (
    <Chip {...{ title, label, onPress }} role="button" icon={isDesk ? icon : undefined} disabled={!sites.length} />
  );

  return (
    <View style={[styles.actions, !isDesk && styles.ownLine]}>
      {canAssign && action('Add task', 'Add task to these', 'add', onAddTask)}
      {canAssign && action('Assign', 'Assign open tasks', 'person-outline', askWho)}
      {canEdit && action('Set region', 'Set region', 'flag-outline', askWhere)}
      {action('Route', 'Add to route', 'navigate-outline', () => addAllToRoute(sites))}
      {asking === 'assignee' && (
        <AssigneeChooser
          tasks={openTasks()}
          title={`Assign ${counted(openTasks().length, 'open task')} to`}
          onChoose={(assigneeId) => reassign(openTasks(), assigneeId)}
          onClose={stopAsking}
        />
      )}
      {asking === 'region' && (
        <Chooser
          title={`Put ${counted(sites.length, 'site')} in`}
          options={[...regions, NO_REGION].map(({ id, name }) => ({ value: id, title: name }))}
          onChoose={(id) =>
            setRegion(
              sites,
              regions.find((region) => region.id === id),
            )
          }
          onClose={stopAsking}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.tight },
  ownLine: { width: '100%', paddingBottom: space.gap, paddingLeft: space.tight },
});

export default SelectionActions;
