import { formatCount } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';

const FIRST_ROWS = 10;
const MORE_ROWS = 100;

const RejectedRows = ({ rows }) => {
  const [shown, setShown] = useState(FIRST_ROWS);
  if (!rows.length) return null;
  return (
    <Card title="Rejected rows">
      <Text kind="caption">These are skipped. Correct them and import the file again: no site is added twice.</Text>
      {rows.slice(0, shown).map(({ row, message }) => (
        <Text key={row} kind="secondary">{`Row ${row}: ${message}`}</Text>
      ))}
      {rows.length > shown && (
        <Button
          title={`Show more (${formatCount(rows.length - shown)} left)`}
          look="link"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
};

export default RejectedRows;
