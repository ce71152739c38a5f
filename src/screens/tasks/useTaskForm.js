import { counted, taskSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLocal } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { sitesWithOpenTask } from '../../utils/tasks/task-list';
import { changesSomething, taskEdit } from './task-edit';
import { useTitles } from './useTasks';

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

/** Edits `task`, or creates one task, or one at each of `locationIds`. */
export const useTaskForm = ({ task, locationId, locationIds, description }) => {
  const navigation = useNavigation();
  const { run, runMany, isPending } = useOperation();
  const [chosenIds, chooseSites] = useState(locationIds);
  const saved = useRef(false);
  const form = useForm({
    resolver: zodResolver(chosenIds ? bulkSchema : taskSchema),
    defaultValues: valuesOf(task ?? { locationId, description }),
  });
  const bulk = useBulk(chosenIds, useWatch({ control: form.control, name: 'title' }));

  const store = (values) => {
    if (bulk)
      return runMany(
        'task.create',
        bulk.sites.map(({ id }) => ({ payload: { locationId: id } })),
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

  return { form, bulk, chooseSites, save, isPending, isSaved: () => saved.current };
};
