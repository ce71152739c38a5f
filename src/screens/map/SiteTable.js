import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState } from 'react';
import Table from '../../components/table/Table';
import { useOpenId } from '../../hooks/useOpenId';
import { inColumnOrder, oneSection, rowsOf } from '../../utils/sites/site-order';
import NoMatches from './NoMatches';

const nameOf = ({ name }) => name;

/** The sites that pass `test`. Until a column is sorted, those with urgent work come first and the rest by name. */
const SiteTable = ({ sites, test, columns, choice }) => {
  const navigation = useNavigation();
  const [sort, setSort] = useState(null);
  const sections = useMemo(() => {
    const column = columns.find(({ key }) => key === sort?.key);
    if (column) return oneSection(inColumnOrder(sites.byName(), column, sort.descending));
    return oneSection(sites.byName(), { urgentFirst: true });
  }, [sites, columns, sort]);
  const { rows } = useMemo(() => rowsOf(sections, sites, test), [sections, sites, test]);
  const open = useCallback(({ id }) => navigation.navigate('LocationDetail', { id }), [navigation]);

  return (
    <Table
      label="Sites"
      rows={rows}
      columns={columns}
      labelOf={nameOf}
      sort={sort}
      onSort={setSort}
      selection={choice}
      openId={useOpenId('LocationDetail')}
      onOpen={open}
      resetKey={test}
      empty={<NoMatches />}
    />
  );
};

export default memo(SiteTable);
