import { formatCount } from '@field-service/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Failure from '../../components/Failure';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import VisitRow from '../../components/VisitRow';
import { useZone } from '../../hooks/useLocal';
import { fetchVisitHistory } from '../../services/api/reports';
import { formatWhen } from '../../utils/format';
import useReportQuery from './useReportQuery';

const STEP = 25;
const MOST_SHOWN = 500;

const VisitHistory = ({ filter, total }) => {
  const zone = useZone();
  const [limit, setLimit] = useState(STEP);
  const { data, error, refetch, isPlaceholderData } = useReportQuery(
    ['visits', filter, limit],
    () => fetchVisitHistory(filter, limit),
    { placeholderData: keepPreviousData },
  );
  const hasMore = data?.length < total;
  return (
    <Card title="Visit history">
      {!data && !error && <Skeleton rows={2} />}
      {data?.map((visit, index) => (
        <VisitRow
          key={visit.id}
          visit={visit}
          title={visit.location}
          detail={[formatWhen(visit.at, zone), visit.user, visit.task].filter(Boolean).join(' · ')}
          isFirst={!index}
        />
      ))}
      <Failure error={error} onRetry={refetch} />
      {hasMore && (
        <Text kind="caption" centred>
          {`The newest ${data.length} of ${formatCount(total)}.${limit < MOST_SHOWN ? '' : ' Narrow the filter to see others.'}`}
        </Text>
      )}
      {hasMore && !error && limit < MOST_SHOWN && (
        <Button title="Show more" look="secondary" busy={isPlaceholderData} onPress={() => setLimit(limit + STEP)} />
      )}
    </Card>
  );
};

export default VisitHistory;
