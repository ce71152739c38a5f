import { isOpen, DEFAULT_SEVERITY, VISIT_OUTCOMES, visitSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDraft } from '../../hooks/useDraft';
import { useMe } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { useRecords } from '../../stores/records.store';
import { completeTask, positionOf } from '../checklist/finishing';
import { attachPhotos, discardPhotos } from '../photos/PhotosField';
import { useVisitFix } from './useVisitFix';

const resolver = zodResolver(visitSchema);

export const visitDraftKeyOf = (locationId) => `visit:${locationId}`;

/** The task that a visit is most likely for: this person's only active one at the site, or else their only open one. */
const likelyTaskAt = (locationId, userId) => {
  const mine = useRecords
    .getState()
    .records.where('tasks', 'locationId', locationId)
    .filter((task) => task.assigneeId === userId && isOpen(task));
  const active = mine.filter(({ status }) => status === 'active');
  return [active, mine].find(({ length }) => length === 1)?.[0].id ?? null;
};

/** The form of a visit to the `site`. `save(completes)` logs it, perhaps completes its task, and sets `saved`. */
export const useVisitForm = (site, { locationId, taskId, outcome }) => {
  const navigation = useNavigation();
  const me = useMe();
  const { fix, currentFix } = useVisitFix();
  const { run, runMany } = useOperation();
  const [saved, setSaved] = useState(null);
  const [defaultValues] = useState(() => ({
    locationId,
    taskId: taskId ?? likelyTaskAt(locationId, me?.userId),
    outcome: VISIT_OUTCOMES.includes(outcome) ? outcome : 'done',
    note: '',
    severity: DEFAULT_SEVERITY,
    photoIds: [],
  }));
  const form = useForm({ resolver, defaultValues });
  const draft = useDraft(form, {
    key: visitDraftKeyOf(locationId),
    title: `Visit to ${site?.name}`,
    labels: { note: 'Note' },
  });

  const store = async (values, completes) => {
    const point = await currentFix();
    // The visit may have been discarded while the position was being found.
    if (!navigation.isFocused()) return;
    // Its task may have been given to someone else meanwhile, and the visit still took place.
    const task = useRecords.getState().records.get('tasks', values.taskId);
    const { severity, photoIds } = form.getValues();
    const details = { taskId: task?.id ?? null, ...positionOf(point), ...(values.outcome === 'issue' && { severity }) };
    const visit = await run('visit.create', { ...values, ...details });
    if (!visit) return;
    await attachPhotos(runMany, photoIds, { visitId: visit.id });
    draft.discard();
    const completed = completes && task && (await completeTask(run, task, point));
    tell(`Visit saved${visit.verified ? '' : ' as unverified'}${completed ? ', and its task completed' : ''}.`);
    setSaved(visit);
  };

  const discard = () => {
    discardPhotos(form.getValues('photoIds'));
    draft.discard();
  };
  const save = (completes) => form.handleSubmit((values) => store(values, completes))();
  return { form, draft, fix, saved, save, discard };
};
