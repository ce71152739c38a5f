import { formatCount } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';

const FIRST_ITEMS = 8;
const MORE_ITEMS = 100;

/** A card that shows the `first` of a long list, under its children. `total` counts those that were not sent, too. */
const ListCard = ({ title, hint, items, total = items.length, first = FIRST_ITEMS, lineOf, children }) => {
  const [shown, setShown] = useState(first);
  if (!items.length) return null;
  const left = formatCount(total - Math.min(shown, items.length));
  return (
    <Card title={title}>
      {hint ? <Text kind="secondary">{hint}</Text> : null}
      {children}
      {items.slice(0, shown).map(lineOf)}
      {items.length > shown ? (
        <Button title={`Show more (${left} left)`} look="link" onPress={() => setShown(shown + MORE_ITEMS)} />
      ) : (
        total > items.length && <Text kind="caption">{`${left} more are not listed.`}</Text>
      )}
    </Card>
  );
};

export default ListCard;
