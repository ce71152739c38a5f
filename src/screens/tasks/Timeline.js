import { formatCount, noteSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DiscardGuard from '../../components/DiscardGuard';
import Failure from '../../components/Failure';
import Field from '../../components/Field';
import Skeleton from '../../components/Skeleton';
import { useDraft } from '../../hooks/useDraft';
import { useCan, useLocal, useMe } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { useWords } from '../../hooks/useWords';
import { fetchVisitsOfTask } from '../../services/api/history';
import { fetchUnderTask } from '../../services/api/older-records';
import { taskLineOf, timelineOf } from '../../utils/tasks/timeline';
import HistoryLine from '../history/HistoryLine';
import Photos from '../photos/Photos';

const STEP = 50;

const NoteForm = ({ task }) => {
  const { run, isPending } = useOperation();
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { taskId: task.id, text: '' } });
  const draft = useDraft(form, { key: `note:${task.id}`, title: `Note on ${task.title}`, labels: { text: 'Note' } });
  const add = form.handleSubmit(async (note) => {
    if (!(await run('note.create', note))) return;
    draft.discard();
    form.reset();
  });
  return (
    <>
      <Field control={form.control} name="text" label="Note" multiline />
      <Button title="Add note" look="secondary" busy={isPending} onPress={() => add()} />
      <DiscardGuard
        unsaved={form.formState.isDirty}
        title="Discard your note?"
        message="It has not been added to the task."
        onDiscard={draft.discard}
      />
    </>
  );
};

const Entries = ({ task, entries, mayNote }) => {
  const words = useWords();
  const userId = useMe()?.userId;
  const [count, setCount] = useState(STEP);
  const shown = entries.slice(-count);
  const earlier = entries.length - shown.length;
  const myLatestNote = shown.findLast(({ action, actorId }) => action === 'noted' && actorId === userId);
  return (
    <>
      {earlier > 0 && (
        <Button
          title={`Show earlier (${formatCount(earlier)})`}
          look="secondary"
          onPress={() => setCount(count + STEP)}
        />
      )}
      {shown.map((entry) => (
        <HistoryLine
          key={entry.id}
          id={entry.id}
          who={words.person(entry.actorId, task)}
          when={words.when(entry.at)}
          {...taskLineOf(entry, words)}
        >
          {entry.action === 'noted' && (
            <Photos
              target={{ taskId: task.id, noteId: entry.id }}
              name="the note"
              mayAdd={mayNote && entry === myLatestNote}
              compact
            />
          )}
          {entry.action === 'visited' && <Photos target={{ visitId: entry.id }} name="the visit" compact />}
        </HistoryLine>
      ))}
    </>
  );
};

const HeldEntries = ({ task, mayNote }) => {
  const entries = useLocal(['timeline', task.id], ['history', 'notes', 'visits', 'members'], (records) => {
    const under = (kind) => records.where(kind, 'taskId', task.id);
    return timelineOf(task, { history: under('history'), notes: under('notes'), visits: under('visits') });
  });
  return <Entries task={task} entries={entries} mayNote={mayNote} />;
};

const OlderEntries = ({ task }) => {
  const under = (kind) => fetchUnderTask(task.id, kind);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['older-timeline', task.id],
    queryFn: async () => {
      const [history, notes, visits] = await Promise.all([
        under('history'),
        under('notes'),
        fetchVisitsOfTask(task.id),
      ]);
      return timelineOf(task, { history, notes, visits });
    },
  });
  if (data) return <Entries task={task} entries={data} />;
  if (isFetching) return <Skeleton rows={2} />;
  return <Failure error={error} onRetry={refetch} />;
};

/** A task that `isOlder` than the device keeps has its timeline on the server, and takes no more notes. */
const Timeline = ({ task, isOlder }) => {
  const mayNote = useCan('task.work', task) && !isOlder;
  return (
    <Card key={task.id} title="Timeline">
      {isOlder ? <OlderEntries task={task} /> : <HeldEntries task={task} mayNote={mayNote} />}
      {mayNote && <NoteForm task={task} />}
    </Card>
  );
};

export default Timeline;
