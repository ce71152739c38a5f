import { formatCount } from '@field-service/rules';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Fact from '../../components/Fact';
import Failure from '../../components/Failure';
import Page from '../../components/Page';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useNameOf, useZone } from '../../hooks/useLocal';
import { usePagedList } from '../../hooks/usePagedList';
import { fetchImports } from '../../services/api/imports';
import { formatWhen } from '../../utils/format';
import UndoImport, { undoSummaryOf } from './import/UndoImport';

const PAGE_IMPORTS = 20;

const ImportCard = ({ run }) => {
  const [name, zone] = [useNameOf(run.userId), useZone()];
  return (
    <Card>
      <Text kind="strong">{run.fileName ?? 'A file sent through the API'}</Text>
      <Fact icon="time-outline">{[formatWhen(run.at, zone), name].filter(Boolean).join(' · ')}</Fact>
      <Fact icon="location-outline">{`${formatCount(run.created)} added, ${formatCount(run.updated)} updated`}</Fact>
      {run.undoneAt && (
        <Fact icon="arrow-undo-outline">{`Undone ${formatWhen(run.undoneAt, zone)}: ${undoSummaryOf(run)}`}</Fact>
      )}
      {run.canUndo && <UndoImport importId={run.id} counts={run} />}
    </Card>
  );
};

const PastImportsScreen = ({ navigation }) => {
  const {
    data: runs,
    error,
    isPending,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  } = usePagedList(['imports'], (after) => fetchImports({ limit: PAGE_IMPORTS, after }));
  return (
    <Page title="Past imports" onBack={navigation.goBack}>
      {isPending && <Skeleton />}
      {runs?.length === 0 && (
        <EmptyState
          icon="time-outline"
          title="No imports yet"
          hint="Each import is listed here for a year, and can be undone."
        />
      )}
      {runs?.map((run) => (
        <ImportCard key={run.id} run={run} />
      ))}
      <Failure error={error} onRetry={refetch} />
      {hasNextPage && (
        <Button title="Show older" look="link" busy={isFetchingNextPage} onPress={() => fetchNextPage()} />
      )}
    </Page>
  );
};

export default PastImportsScreen;
