import { useState } from 'react';
import Card from '../../components/Card';
import { sortRows } from '../../utils/tasks/task-order';
import PerUserList from './PerUserList';
import PerUserTable from './PerUserTable';
import { useShownFigures } from './useShownFigures';

/** Each person's figures, sorted by any of them. `onOpen(figure, userId)` shows the records behind one. */
const PerUser = ({ report, isWide, onOpen }) => {
  const [users, shown] = [report.perUser, useShownFigures(report)];
  const [sort, setSort] = useState(null);
  const order = sort && { keyOf: (user) => user[sort.key], isText: sort.key === 'name' };
  const Layout = isWide ? PerUserTable : PerUserList;
  return (
    <Card title="Per user">
      <Layout
        users={sort ? sortRows(users, order, sort.descending) : users}
        {...{ shown, sort, onOpen }}
        onSort={setSort}
      />
    </Card>
  );
};

export default PerUser;
