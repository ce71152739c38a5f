import { distanceM, writePoint } from '@field-service/rules';
import Text from '../../../components/Text';
import { formatDistance } from '../../../utils/format';
import { FIELD_LABELS } from './field-labels';

const wordsOf = (value) => (value?.lat === undefined ? String(value ?? '') || '(blank)' : writePoint(value));

/** One field of a site, from what it is to what the file says. */
const ChangeLine = ({ change: { field, fieldId, from, to } }) => {
  const moved = from?.lat === undefined ? '' : ` (${formatDistance(distanceM(from, to))})`;
  return (
    <Text kind="secondary">
      {`${fieldId ? field : (FIELD_LABELS[field] ?? 'Position')}: ${wordsOf(from)} → `}
      <Text kind="label">{wordsOf(to)}</Text>
      {moved}
    </Text>
  );
};

export default ChangeLine;
