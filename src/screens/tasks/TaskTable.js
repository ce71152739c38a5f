import { isOpen } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import Table from '../../components/table/Table';
import { useOpenId } from '../../hooks/useOpenId';
import { useRecords } from '../../stores/records.store';
import { tableRowsOf } from '../../utils/tasks/task-order';
import RowEditor from './RowEditor';
import { EditCellContext } from './task-cells';

const labelOf = ({ title, locationId, locationName = 'an unknown site' }) =>
  `${title} at ${useRecords.getState().records.get('locations', locationId)?.name ?? locationName}`;

/** The groups of a `useTaskList` as one table with these `columns`. */
const TaskTable = ({ list, columns, mayEdit, empty, footer }) => {
  const navigation = useNavigation();
  const [sort, setSort] = useState(null);
  const [editing, setEditing] = useState(null);
  const order = columns.find(({ key }) => key === sort?.key)?.order;
  const rows = useMemo(() => tableRowsOf(list.groups, order, sort?.descending), [list.groups, order, sort]);
  const open = (task) =>
    navigation.navigate('TaskDetail', { id: task.id, ...(list.older.tasks.includes(task) && { older: task }) });

  return (
    <EditCellContext value={mayEdit ? setEditing : null}>
      <Table
        label="Tasks"
        {...{ rows, columns, labelOf, sort, empty, footer }}
        onSort={setSort}
        selection={mayEdit ? list : undefined}
        canSelect={isOpen}
        openId={useOpenId('TaskDetail')}
        onOpen={open}
        resetKey={list.filters}
      />
      {mayEdit && editing && <RowEditor {...editing} onClose={() => setEditing(null)} />}
    </EditCellContext>
  );
};

export default TaskTable;
