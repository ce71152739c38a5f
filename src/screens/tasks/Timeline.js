import { noteSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useCan, useIsPending, useLocal, useZone } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { colours, space } from '../../theme';
import { formatWhen } from '../../utils/format';
import { timelineOf } from '../../utils/timeline';

const Entry = ({ entry, zone }) => {
  const isPending = useIsPending(entry.id) && Boolean(entry.text);
  return (
    <Row style={styles.entry}>
      <View style={styles.disc}>
        <Icon name={entry.icon} size={16} />
      </View>
      <View style={styles.words}>
        <Text kind="secondary">{entry.sentence}</Text>
        {entry.text ? <Text selectable>{entry.text}</Text> : null}
        <Row wrap>
          <Text kind="caption">{formatWhen(entry.at, zone)}</Text>
          {isPending && <Badge title="Pending sync" colour={colours.warning} />}
        </Row>
      </View>
    </Row>
  );
};

const NoteForm = ({ taskId }) => {
  const navigation = useNavigation();
  const { run, isPending } = useOperation();
  const [leaving, setLeaving] = useState(null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { taskId, text: '' },
  });
  usePreventRemove(formState.isDirty, ({ data }) => setLeaving(data.action));
  const add = handleSubmit(async (note) => (await run('note.create', note)) && reset());
  const discard = () => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };
  return (
    <>
      <Field control={control} name="text" label="Note" multiline />
      <Button title="Add note" look="secondary" busy={isPending} onPress={() => add()} />
      {leaving && (
        <Confirm
          title="Discard your note?"
          message="It has not been added to the task."
          action="Discard"
          onConfirm={discard}
          onClose={() => setLeaving(null)}
        />
      )}
    </>
  );
};

const Timeline = ({ task }) => {
  const zone = useZone();
  const mayNote = useCan('task.work', task);
  const entries = useLocal(['timeline', task.id, zone], ['history', 'notes', 'members', 'locations'], (records) =>
    timelineOf(task, records.where('history', 'taskId', task.id), records.where('notes', 'taskId', task.id), {
      person: (userId) => records.where('members', 'userId', userId)[0]?.name ?? 'A former member',
      site: (id) => records.get('locations', id)?.name ?? 'another site',
      zone,
    }),
  );
  return (
    <Card title="Timeline">
      {entries.map((entry) => (
        <Entry key={entry.id} entry={entry} zone={zone} />
      ))}
      {mayNote && <NoteForm key={task.id} taskId={task.id} />}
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
  words: { flex: 1, gap: 2 },
});

export default Timeline;
