import { formatCount } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Page from '../../components/Page';
import { findMe } from '../../services/position/position';
import { usePosition } from '../../stores/position.store';
import { countOpen, openTasksIn } from '../../utils/tasks/task-list';
import NextJob from '../planning/NextJob';
import { useDayOrder } from '../planning/useDayOrder';
import BulkBar from './BulkBar';
import MoreMenu from './MoreMenu';
import TaskFilters from './TaskFilters';
import TaskRows from './TaskRows';
import TaskTiles from './TaskTiles';
import TodaysRoute from './TodaysRoute';

const AskForPosition = () =>
  usePosition(({ access }) => access === 'unasked') && (
    <Button title="Show distances" icon="locate-outline" look="link" onPress={() => findMe()} />
  );

const SelectionActions = ({ list: { groups, chosen, hiddenCount, add, start, stop } }) => {
  const listed = countOpen(groups);
  const hasAll = chosen.length > 0 && chosen.length - hiddenCount === listed;
  return (
    <>
      <Button
        title={hasAll ? 'Select none' : 'Select all'}
        look="link"
        onPress={() => (hasAll ? start() : add(openTasksIn(groups)))}
      />
      <Button title="Stop selecting" icon="close" iconOnly look="secondary" onPress={stop} />
    </>
  );
};

const EditorActions = ({ list: { groups, start } }) => {
  const navigation = useNavigation();
  return (
    <>
      <Button
        title="Select tasks"
        icon="checkmark-done"
        iconOnly
        look="secondary"
        disabled={!countOpen(groups)}
        onPress={start}
      />
      <Button title="Add task" icon="add" iconOnly onPress={() => navigation.navigate('TaskForm')} />
    </>
  );
};

/** A `useTaskList` on a phone: its filters and counts over its cards. */
const TaskCards = ({ title, list, mayEdit, isMine, empty, footer }) => {
  const { filters, setFilters, chosen, hasTasks } = list;
  const listInDayOrder = useDayOrder(list, isMine);
  const header = hasTasks && (
    <>
      {!chosen && isMine && <NextJob />}
      <TaskFilters filters={filters} onChange={setFilters} />
      <TaskTiles list={list} />
      {!chosen && isMine && <TodaysRoute />}
      {!chosen && isMine && <AskForPosition />}
    </>
  );
  const actions = (
    <>
      <MoreMenu />
      {mayEdit && <EditorActions list={list} />}
    </>
  );

  return (
    <Page
      tab
      fill
      title={chosen ? `${formatCount(chosen.length)} selected` : title}
      actions={chosen ? <SelectionActions list={list} /> : actions}
      ownActionsOnly={Boolean(chosen)}
    >
      <TaskRows list={listInDayOrder} {...{ isMine, header, empty, footer }} maySelect={mayEdit} />
      {chosen && <BulkBar list={list} />}
    </Page>
  );
};

export default TaskCards;
