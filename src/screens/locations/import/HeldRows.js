import Text from '../../../components/Text';
import { colours } from '../../../theme';
import ChangeLine from './ChangeLine';
import ListCard from './ListCard';
import TickRow from './TickRow';

const HeldRows = ({ rows, ticks }) => {
  const lineOf = ({ row, name, message, changes }) => (
    <TickRow
      key={row}
      label={`Apply row ${row}`}
      accessibilityHint={message}
      isTicked={ticks.has(row)}
      onPress={() => ticks.toggle(row)}
    >
      <Text kind="strong">{`Row ${row}: ${name}`}</Text>
      <Text kind="secondary" colour={colours.warning}>
        {message}
      </Text>
      {changes.map((change) => (
        <ChangeLine key={change.fieldId ?? change.field} change={change} />
      ))}
    </TickRow>
  );
  const hasAll = rows.every(({ row }) => ticks.has(row));
  return (
    <ListCard title="Held rows" hint="These are applied only if you tick them." items={rows} lineOf={lineOf}>
      {rows.length > 1 && (
        <TickRow label="Apply all held rows" isTicked={hasAll} onPress={() => ticks.setAll(!hasAll)}>
          <Text>Apply all held rows</Text>
        </TickRow>
      )}
    </ListCard>
  );
};

export default HeldRows;
