import { authorNameOf, noteSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DiscardGuard from '../../components/DiscardGuard';
import Failure from '../../components/Failure';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useCan, useLocal, useZone } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { fetchUnderTask } from '../../services/api/older-records';
import { colours, radii, space } from '../../theme';
import { formatWhen } from '../../utils/format';
import { timelineOf } from '../../utils/tasks/timeline';
import PendingBadge from '../shared/PendingBadge';

const Entry = ({ entry, zone }) => (
  <Row style={styles.entry}>
    <View style={styles.disc}>
      <Icon name={entry.icon} size={16} />
    </View>
    <View style={styles.words}>
      <Text kind="secondary" colour={!entry.text && colours.cream}>
        {entry.sentence}
      </Text>
      {entry.text ? (
        <Text selectable style={styles.note}>
          {entry.text}
        </Text>
      ) : null}
      <Row wrap>
        <Text kind="caption">{formatWhen(entry.at, zone)}</Text>
        {entry.text ? <PendingBadge id={entry.id} /> : null}
      </Row>
    </View>
  </Row>
);

const NoteForm = ({ taskId }) => {
  const { run, isPending } = useOperation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { taskId, text: '' },
  });
  const add = handleSubmit(async (note) => (await run('note.create', note)) && reset());
  return (
    <>
      <Field control={control} name="text" label="Note" multiline />
      <Button title="Add note" look="secondary" busy={isPending} onPress={() => add()} />
      <DiscardGuard
        unsaved={formState.isDirty}
        title="Discard your note?"
        message="It has not been added to the task."
      />
    </>
  );
};

/** Shows the `history` and `notes` that `read(records, kind)` gives. `source` names where it finds them. */
const Entries = ({ task, source, read }) => {
  const zone = useZone();
  const entries = useLocal(
    ['timeline', task.id, source, zone],
    ['history', 'notes', 'members', 'locations'],
    (records) =>
      timelineOf(task, read(records, 'history'), read(records, 'notes'), {
        person: (userId) => authorNameOf(records, userId),
        site: (id) => records.get('locations', id)?.name ?? 'another site',
        zone,
      }),
  );
  return entries.map((entry) => <Entry key={entry.id} entry={entry} zone={zone} />);
};

const OlderEntries = ({ task }) => {
  const get = (kind) => fetchUnderTask(task.id, kind);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['older-timeline', task.id],
    queryFn: async () => {
      const [history, notes] = await Promise.all([get('history'), get('notes')]);
      return { history, notes };
    },
  });
  if (data) return <Entries task={task} source="server" read={(_, kind) => data[kind]} />;
  if (isFetching) return <Skeleton rows={2} />;
  return <Failure error={error} onRetry={refetch} />;
};

/** A task that `isOlder` than the device keeps has its timeline on the server, and takes no more notes. */
const Timeline = ({ task, isOlder }) => {
  const mayNote = useCan('task.work', task);
  return (
    <Card title="Timeline">
      {isOlder ? (
        <OlderEntries task={task} />
      ) : (
        <Entries task={task} source="device" read={(records, kind) => records.where(kind, 'taskId', task.id)} />
      )}
      {mayNote && !isOlder && <NoteForm key={task.id} taskId={task.id} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start', paddingBottom: space.tight },
  disc: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.edge,
  },
  note: { padding: space.gap, borderRadius: radii.tile, backgroundColor: colours.edge, overflow: 'hidden' },
  words: { flex: 1, gap: 2 },
});

export default Timeline;
