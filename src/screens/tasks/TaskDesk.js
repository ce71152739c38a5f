import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import { canShowMap } from '../../components/map/map-support';
import Page from '../../components/Page';
import ColumnChooser from '../../components/table/ColumnChooser';
import { colours, sizes, space, surfaces } from '../../theme';
import NextJob from '../planning/NextJob';
import { useDayOrder } from '../planning/useDayOrder';
import EscapeKey from '../shared/EscapeKey';
import BulkBar from './BulkBar';
import TaskFilters from './TaskFilters';
import TaskMap from './TaskMap';
import TaskTable from './TaskTable';
import TaskTiles from './TaskTiles';
import TodaysRoute from './TodaysRoute';
import { useTaskColumns } from './useTaskColumns';

// The map's width follows the window's alone. A panel takes its room from the table, and leaves the map's view as it is.
const mapWidthAt = (windowWidth) => Math.round(windowWidth * (windowWidth < sizes.wideDesk ? 0.25 : 0.29));

/** A `useTaskList` at a desk: its table and its map, with one filter and one selection. */
const TaskDesk = ({ title, list, mayEdit, isMine, empty, footer }) => {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const listInDayOrder = useDayOrder(list, isMine);
  const columns = useTaskColumns(mayEdit);

  const actions = (
    <>
      <View style={styles.tiles}>
        <TaskTiles list={list} />
      </View>
      <ColumnChooser {...columns.chooser} />
      {mayEdit && (
        <Button
          title="Add task"
          icon="add"
          iconOnly={width < sizes.wideDesk}
          style={styles.button}
          onPress={() => navigation.navigate('TaskForm')}
        />
      )}
    </>
  );

  return (
    <Page tab fill width="100%" title={title} actions={actions}>
      {isMine && <NextJob style={styles.nextJob} />}
      <View style={styles.filters}>
        <TaskFilters inLine filters={list.filters} onChange={list.setFilters} />
        {isMine && <TodaysRoute iconOnly={mayEdit} style={styles.route} />}
      </View>
      <View style={styles.panes}>
        <TaskTable
          list={listInDayOrder}
          {...{ mayEdit, empty }}
          columns={columns.shown}
          footer={footer && <View style={surfaces.list}>{footer}</View>}
        />
        {canShowMap() && (
          <View style={[styles.map, { width: mapWidthAt(width) }]}>
            <TaskMap list={list} maySelect={mayEdit} />
          </View>
        )}
      </View>
      {list.chosen?.length > 0 && <BulkBar list={list} />}
      {list.chosen && <EscapeKey onPress={list.stop} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  tiles: { width: 320, marginVertical: -space.tight },
  button: { minHeight: sizes.target },
  filters: {
    ...surfaces.row,
    flexWrap: 'wrap',
    gap: space.tight,
    paddingVertical: space.gap,
    paddingHorizontal: space.gutter,
  },
  route: { minHeight: sizes.target, marginLeft: 'auto' },
  nextJob: { maxWidth: sizes.column, marginTop: space.gap, marginHorizontal: space.gutter },
  panes: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colours.edge },
  map: { borderLeftWidth: 1, borderLeftColor: colours.controlEdge },
});

export default TaskDesk;
