import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Fact from '../../components/Fact';
import Failure from '../../components/Failure';
import List from '../../components/List';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { usePagedList } from '../../hooks/usePagedList';
import { useWords } from '../../hooks/useWords';
import { fetchRemovedTasks, restoreTask } from '../../services/api/history';
import { tell, warn } from '../../services/platform/toast';
import { space, surfaces } from '../../theme';

const RemovedTask = ({ task, busy, onRestore }) => {
  const words = useWords();
  const removal = task.removedBy ? `${words.person(task.removedBy)} removed it` : 'Removed';
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.facts}>
          <Text kind="strong">{task.title}</Text>
          <Fact icon="location-outline">{words.name('locations', task.locationId)}</Fact>
          <Fact icon="person-outline">{task.assigneeId ? words.person(task.assigneeId) : 'Unassigned'}</Fact>
          <Text kind="caption">{`${removal} on ${words.when(task.updatedAt)}`}</Text>
        </View>
        <Button title="Restore" label={`Restore ${task.title}`} look="secondary" busy={busy} onPress={onRestore} />
      </Row>
    </Card>
  );
};

const RemovedTasksScreen = ({ navigation }) => {
  const list = usePagedList(['removed-tasks'], fetchRemovedTasks, { refetchOnMount: 'always' });
  const restoring = useMutation({
    mutationFn: restoreTask,
    onSuccess: ({ id }) =>
      tell('Task restored', { action: { label: 'Open', onPress: () => navigation.navigate('TaskDetail', { id }) } }),
    onError: ({ message }) => warn(message),
    onSettled: () => list.refetch(),
  });
  const busyId = restoring.isPending && restoring.variables;
  const empty = (
    <EmptyState
      icon="trash-outline"
      title="No removed tasks"
      hint="A task that is removed is kept here with its notes and history, and can be restored."
    />
  );
  const footer = (
    <View style={styles.footer}>
      {list.isPending && <Skeleton />}
      <Failure error={list.error} onRetry={list.refetch} />
      {list.hasNextPage && (
        <Button title="Show older" look="secondary" busy={list.isFetching} onPress={() => list.fetchNextPage()} />
      )}
    </View>
  );
  return (
    <Page fill title="Removed tasks" onBack={navigation.goBack}>
      <List
        data={list.data ?? []}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <RemovedTask task={item} busy={item.id === busyId} onRestore={() => restoring.mutate(item.id)} />
        )}
        ListEmptyComponent={list.data ? empty : null}
        ListFooterComponent={footer}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  list: { ...surfaces.column, padding: space.gutter },
  card: { marginBottom: space.gap },
  facts: { flex: 1, gap: space.tight },
  footer: { gap: space.gap },
});

export default RemovedTasksScreen;
