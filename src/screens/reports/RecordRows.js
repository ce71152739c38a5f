import { REPORT_FIGURES } from '@field-service/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Failure from '../../components/Failure';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { fetchRecordsBehind } from '../../services/api/reports';
import RecordRow from './RecordRow';
import useReportQuery from './useReportQuery';

const STEP = 25;
const MOST_SHOWN = 500;

/** The newest of the records behind a figure, as the contents of a card. */
const RecordRows = ({ figure, filter }) => {
  const [limit, setLimit] = useState(STEP);
  const { data, error, refetch, isPlaceholderData } = useReportQuery(
    [figure, filter, limit],
    () => fetchRecordsBehind(figure, filter, limit + 1),
    { placeholderData: keepPreviousData },
  );
  const hasMore = data?.length > limit || isPlaceholderData;
  return (
    <>
      {!data && !error && <Skeleton rows={2} />}
      {data?.length === 0 && <Text kind="secondary">There are none. Choose other dates or filters to see more.</Text>}
      {data?.slice(0, limit).map((row, index) => (
        <RecordRow key={row.id} kind={REPORT_FIGURES[figure].kind} row={row} isFirst={!index} />
      ))}
      <Failure error={error} onRetry={refetch} />
      {hasMore && !error && limit < MOST_SHOWN && (
        <Button title="Show more" look="secondary" busy={isPlaceholderData} onPress={() => setLimit(limit + STEP)} />
      )}
      {hasMore && limit >= MOST_SHOWN && (
        <Text kind="caption" centred>
          {`These are the newest ${MOST_SHOWN}. Narrow the filter to see others.`}
        </Text>
      )}
    </>
  );
};

export default RecordRows;
