import { DEFAULT_DURATION_MIN, nowInstant, taskSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDraft } from '../../hooks/useDraft';
import { useLocal, useRecord, useZone } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { repeatOf } from '../../utils/programmes/repeats';
import { reminderProblem } from '../../utils/tasks/due';
import { sitesWithOpenTask } from '../../utils/tasks/task-list';
import { changesSomething, taskEdit } from './task-edit';
import { useBulkEdit } from './useBulkEdit';
import { useTitles } from './useTasks';

const bulkSchema = taskSchema.omit({ locationId: true });

const BLANK = {
  title: '',
  description: '',
  locationId: null,
  assigneeId: null,
  urgent: false,
  dueAt: null,
  reminderOffsetMin: null,
  durationMin: DEFAULT_DURATION_MIN,
  templateId: null,
  repeat: null,
};

const valuesOf = (source) => Object.fromEntries(Object.keys(BLANK).map((name) => [name, source[name] ?? BLANK[name]]));

/** The sites of a bulk action: those chosen that still exist, less any skipped for having the task already. */
const useBulk = (chosenIds, title) => {
  const titles = useTitles();
  const { siteOf } = useLocal(['tasks', 'sites'], ['locations'], (records) => ({
    siteOf: (id) => records.get('locations', id),
  }));
  const [skip, setSkip] = useState(true);
  return useMemo(() => {
    if (!chosenIds) return null;
    const live = [...new Set(chosenIds)].map(siteOf).filter((site) => site && !site.deleted);
    const taken = sitesWithOpenTask(titles, title);
    const free = live.filter(({ id }) => !taken.has(id));
    return { sites: skip ? free : live, repeats: live.length - free.length, skip, setSkip };
  }, [chosenIds, siteOf, titles, title, skip]);
};

const useTaskDraft = (form, task, { locationId, defectId }) => {
  const site = useRecord('locations', task?.locationId ?? locationId);
  return useDraft(form, {
    key: `task:${task?.id ?? `new:${defectId ?? locationId ?? ''}`}`,
    title: [task?.title ?? 'New task', site?.name].filter(Boolean).join(' at '),
    labels: { title: 'Title', description: 'Description' },
  });
};

/**
 * Edits `task`, or creates one task, or one at each of `locationIds`. A new task starts from any of the form's values
 * in `preset`, and is the fix for its `defectId`.
 */
export const useTaskForm = ({ task, locationIds, ...preset }) => {
  const navigation = useNavigation();
  const { run, runMany, isPending } = useOperation();
  const round = useBulkEdit();
  const zone = useZone();
  const [chosenIds, chooseSites] = useState(locationIds);
  const saved = useRef(false);
  const form = useForm({
    resolver: zodResolver(chosenIds ? bulkSchema : taskSchema),
    defaultValues: valuesOf(task ?? preset),
  });
  const bulk = useBulk(chosenIds, useWatch({ control: form.control, name: 'title' }));
  const draft = useTaskDraft(form, task, preset);

  const store = (values) => {
    // The server skips too, since it may know of tasks that this device does not.
    if (bulk) return round.createAt(bulk.sites, { ...values, unlessOpen: bulk.skip });
    if (!task) return run('task.create', { ...values, defectId: preset.defectId ?? null });
    const edit = taskEdit(task, values);
    return !changesSomething(edit) || runMany('task.update', [edit]);
  };

  const save = form.handleSubmit(async (values) => {
    // The screen still takes taps while it slides away.
    if (saved.current) return;
    const message = reminderProblem(values, task, nowInstant());
    if (message) return form.setError('reminderOffsetMin', { message });
    const repeat = !bulk && form.getValues('repeat');
    if (repeat && !values.dueAt) return form.setError('dueAt', { message: 'A task that repeats needs a due date.' });
    const stored = await store({ ...values, reminderOffsetMin: values.dueAt ? values.reminderOffsetMin : null });
    if (!stored) return;
    saved.current = true;
    if (repeat) await run('programme.create', repeatOf({ ...values, id: (task ?? stored).id }, repeat, zone));
    // The screen that it returns to may not show the new task. A round says so itself.
    if (!task && !bulk) tell('Task saved');
    draft.discard();
    navigation.goBack();
  });

  return {
    form,
    draft,
    bulk,
    chooseSites,
    save,
    isPending: isPending || round.isPending,
    isSaved: () => saved.current,
  };
};
