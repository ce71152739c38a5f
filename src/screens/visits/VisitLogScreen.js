import { isOpen, movesFor, visitSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useCan, useMe, useNow, useRecord, useZone } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { useRecords } from '../../stores/records.store';
import { space } from '../../theme';
import { formatWhen } from '../../utils/format';
import { NO_SITE } from '../shared/Unavailable';
import PositionNotice from './PositionNotice';
import { useVisitFix } from './useVisitFix';
import VisitFields from './VisitFields';

const resolver = zodResolver(visitSchema);

/** The task that a visit is most likely for: this person's only active one at the site, or else their only open one. */
const likelyTaskAt = (locationId, userId) => {
  const mine = useRecords
    .getState()
    .records.where('tasks', 'locationId', locationId)
    .filter((task) => task.assigneeId === userId && isOpen(task));
  const active = mine.filter(({ status }) => status === 'active');
  return [active, mine].find(({ length }) => length === 1)?.[0].id ?? null;
};

const VisitLogScreen = ({ navigation, route }) => {
  const { locationId } = route.params;
  const me = useMe();
  const [suggestedId] = useState(() => route.params.taskId ?? likelyTaskAt(locationId, me?.userId));
  const site = useRecord('locations', locationId);
  const mayAddTask = useCan('task.edit');
  const when = formatWhen(useNow(), useZone());
  const { fix, currentFix } = useVisitFix();
  const { run } = useOperation();
  const [saved, setSaved] = useState(null);

  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { locationId, taskId: suggestedId, outcome: 'done', note: '' },
  });
  const { isDirty, isSubmitting } = formState;
  const unsaved = (isDirty || isSubmitting) && !saved;
  const offersFollowUp = saved?.outcome === 'issue' && mayAddTask && !site?.deleted;
  const finished = Boolean(saved) && !offersFollowUp;
  const [outcome, chosenId] = useWatch({ control, name: ['outcome', 'taskId'] });
  const task = useRecord('tasks', chosenId);
  const mayComplete = outcome === 'done' && task && movesFor(me, task).some(({ to }) => to === 'completed');
  const close = () => navigation.isFocused() && navigation.goBack();

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const store = async (values, completes) => {
    const point = await currentFix();
    // The visit may have been discarded while the position was being found.
    if (!navigation.isFocused()) return;
    // Its task may have been given to someone else meanwhile, and the visit still took place.
    const taskId = useRecords.getState().records.get('tasks', values.taskId)?.id ?? null;
    const visit = await run('visit.create', { ...values, taskId, lat: point?.lat ?? null, lng: point?.lng ?? null });
    if (!visit) return;
    const completed = completes && (await run('task.status', { id: task.id, status: 'completed', from: task.status }));
    // A refused completion has its own toast, which this one would replace.
    if (completed !== null)
      tell(`Visit saved${visit.verified ? '' : ' as unverified'}${completed ? ', and its task completed' : ''}.`);
    setSaved(visit);
  };
  const saving = (completes) => ({
    busy: isSubmitting,
    disabled: finished,
    onPress: handleSubmit((values) => store(values, completes)),
  });

  const footer = site && !offersFollowUp && (
    <Row>
      <Button title="Save visit" look={mayComplete ? 'secondary' : 'main'} style={styles.grow} {...saving(false)} />
      {mayComplete && <Button title="Save and complete task" style={styles.rest} {...saving(true)} />}
    </Row>
  );

  return (
    <Sheet title="Log visit" held={unsaved} footer={footer} onClose={close}>
      {!site && <EmptyState {...NO_SITE} />}
      {site && !offersFollowUp && (
        <>
          <View>
            <Text kind="section">{site.name}</Text>
            <Text kind="secondary">{when}</Text>
          </View>
          <PositionNotice fix={fix} site={site} />
          <VisitFields control={control} locationId={locationId} />
        </>
      )}
      {site && offersFollowUp && (
        <EmptyState icon="construct-outline" title="Issue recorded" hint="Add a task so that someone deals with it.">
          <Button
            title="Add follow-up task"
            onPress={() => navigation.replace('TaskForm', { locationId, description: saved.note })}
          />
          <Button title="Not now" look="secondary" onPress={close} />
        </EmptyState>
      )}
      <DiscardGuard unsaved={unsaved} title="Discard this visit?" />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  rest: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.gap },
});

export default VisitLogScreen;
