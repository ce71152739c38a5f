import { SEVERITY_LABELS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import CellButton from '../../components/table/CellButton';
import Table from '../../components/table/Table';
import Text from '../../components/Text';
import { useZone } from '../../hooks/useLocal';
import { useOpenId } from '../../hooks/useOpenId';
import { formatDate } from '../../utils/format';
import { fixTaskLinkOf } from './DefectActions';
import { SEVERITY_COLOURS } from './DefectCard';

const Severity = ({ row: { severity } }) => (
  <Text kind="label" colour={SEVERITY_COLOURS[severity]}>
    {SEVERITY_LABELS[severity]}
  </Text>
);

const FixTask = ({ row }) => {
  const navigation = useNavigation();
  const { title, icon, to } = fixTaskLinkOf(row);
  return (
    <CellButton title={title} label={`${title}: ${row.text}`} icon={icon} onPress={() => navigation.navigate(...to)} />
  );
};

/** Defects at a desk, in the order given. Each has its `siteName`. */
const DefectTable = ({ defects, areOpen, empty, onCloseDefect }) => {
  const navigation = useNavigation();
  const zone = useZone();
  const columns = useMemo(() => {
    const day = (instant) => formatDate(instant, zone);
    const Close = ({ row }) => (
      <CellButton
        title="Close"
        label={`Close defect: ${row.text}`}
        icon="checkmark"
        onPress={() => onCloseDefect(row)}
      />
    );
    const actions = [
      { key: 'task', title: 'Task', width: 125, Cell: FixTask },
      { key: 'close', title: 'Close', width: 90, Cell: Close },
    ];
    const closure = [
      { key: 'closed', title: 'Closed', width: 110, text: (row) => day(row.closedAt) },
      { key: 'why', title: 'Reason', width: 160, grow: 1, text: (row) => row.closeReason ?? 'Its task was completed' },
    ];
    return [
      { key: 'severity', title: 'Severity', width: 110, Cell: Severity },
      { key: 'text', title: 'Defect', width: 200, grow: 3, text: (row) => row.text },
      { key: 'site', title: 'Site', width: 130, grow: 1, text: (row) => row.siteName },
      { key: 'reported', title: 'Reported', width: 110, text: (row) => day(row.createdAt) },
      ...(areOpen ? actions : closure),
    ].map((column) => ({ ...column, sortable: false }));
  }, [areOpen, zone, onCloseDefect]);

  return (
    <Table
      label="Defects"
      rows={defects}
      columns={columns}
      labelOf={(row) => `${SEVERITY_LABELS[row.severity]} defect: ${row.text}`}
      sort={null}
      onOpen={({ id }) => navigation.navigate('DefectDetail', { id })}
      openId={useOpenId('DefectDetail')}
      empty={empty}
    />
  );
};

export default DefectTable;
