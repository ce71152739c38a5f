import Text from '../../../components/Text';
import ListCard from './ListCard';

const lineOf = ({ row, message }) => <Text key={row} kind="secondary">{`Row ${row}: ${message}`}</Text>;

const RejectedRows = ({ rows }) => (
  <ListCard
    title="Rejected rows"
    hint="These are skipped. Correct them and import the file again: no site is added twice."
    items={rows}
    lineOf={lineOf}
  />
);

export default RejectedRows;
