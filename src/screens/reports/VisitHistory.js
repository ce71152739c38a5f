import { formatCount } from '@field-service/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useZone } from '../../hooks/useLocal';
import { fetchVisitHistory } from '../../services/reports';
import { colours, space } from '../../theme';
import { formatWhen, OUTCOME_LABELS } from '../../utils/format';
import useReportQuery from './useReportQuery';

const STEP = 25;
const MOST_SHOWN = 500;
const OUTCOME_COLOURS = { done: colours.completed, issue: colours.danger, no_access: colours.warning };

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
        <View key={visit.id} style={[styles.visit, index > 0 && styles.later]}>
          <Row>
            <Text kind="strong" style={styles.site}>
              {visit.location}
            </Text>
            <Badge title={OUTCOME_LABELS[visit.outcome]} colour={OUTCOME_COLOURS[visit.outcome]} />
          </Row>
          <Text kind="caption">{[formatWhen(visit.at, zone), visit.user, visit.task].filter(Boolean).join(' · ')}</Text>
          {visit.note ? <Text kind="secondary">{visit.note}</Text> : null}
        </View>
      ))}
      <Notice>{error?.message}</Notice>
      {error && <Button title="Try again" look="secondary" onPress={() => refetch()} />}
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

const styles = StyleSheet.create({
  visit: { gap: space.tight },
  later: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colours.edge },
  site: { flex: 1, minWidth: 0 },
});

export default VisitHistory;
