import { counted, taskSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/toast';
import { sitesWithOpenTask } from '../../utils/task-list';
import { changesSomething, taskEdit } from './task-edit';
import { useChoices, useTasks } from './useTasks';

const bulkSchema = taskSchema.omit({ locationId: true });

const valuesOf = ({
  title = '',
  description = '',
  locationId = null,
  assigneeId = null,
  dueAt = null,
  reminderOffsetMin = null,
}) => ({
  title,
  description,
  locationId,
  assigneeId,
  dueAt,
  reminderOffsetMin,
});

/** The sites of a bulk action: those chosen that still exist, less any skipped for having the task already. */
const useBulk = (chosenIds, title) => {
  const sites = useChoices('locations');
  const tasks = useTasks();
  const [skip, setSkip] = useState(true);
  return useMemo(() => {
    if (!chosenIds) return null;
    const chosen = new Set(chosenIds);
    const liveIds = sites.map(({ id }) => id).filter((id) => chosen.has(id));
    const taken = sitesWithOpenTask(tasks, title);
    const freeIds = liveIds.filter((id) => !taken.has(id));
    return { siteIds: skip ? freeIds : liveIds, repeats: liveIds.length - freeIds.length, skip, setSkip };
  }, [chosenIds, sites, tasks, title, skip]);
};

/** Edits `task`, or creates one task, or one at each of `locationIds`. */
export const useTaskForm = ({ task, locationId, locationIds }) => {
  const navigation = useNavigation();
  const { run, runMany, isPending } = useOperation();
  const [chosenIds, chooseSites] = useState(locationIds);
  const [leaving, setLeaving] = useState(null);
  const saved = useRef(false);
  const form = useForm({
    resolver: zodResolver(chosenIds ? bulkSchema : taskSchema),
    defaultValues: valuesOf(task ?? { locationId }),
  });
  const bulk = useBulk(chosenIds, useWatch({ control: form.control, name: 'title' }));

  usePreventRemove(form.formState.isDirty, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  const store = (values) => {
    if (bulk)
      return runMany(
        'task.create',
        bulk.siteIds.map((id) => ({ payload: { locationId: id } })),
        values,
      );
    if (!task) return run('task.create', values);
    const edit = taskEdit(task, values);
    return !changesSomething(edit) || runMany('task.update', [edit]);
  };

  const save = form.handleSubmit(async (values) => {
    // The screen still takes taps while it slides away.
    if (saved.current) return;
    const result = await store({ ...values, reminderOffsetMin: values.dueAt ? values.reminderOffsetMin : null });
    if (!result) return;
    saved.current = true;
    if (bulk) tell(`${counted(result.length, 'task')} created`);
    navigation.goBack();
  });

  const discard = () => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };

  return { form, bulk, chooseSites, save, isPending, leaving: leaving && { discard, stay: () => setLeaving(null) } };
};
