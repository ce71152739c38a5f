import { visitSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import EmptyState from '../../components/EmptyState';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useCan, useNow, useRecord, useZone } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/toast';
import { formatWhen } from '../../utils/format';
import PositionNotice from './PositionNotice';
import { useVisitFix } from './useVisitFix';
import VisitFields from './VisitFields';

const resolver = zodResolver(visitSchema);

const VisitLogScreen = ({ navigation, route }) => {
  const { locationId, taskId = null } = route.params;
  const site = useRecord('locations', locationId);
  const mayAddTask = useCan('task.edit');
  const when = formatWhen(useNow(), useZone());
  const { fix, currentFix } = useVisitFix();
  const { run } = useOperation();
  const [saved, setSaved] = useState(null);
  const [leaving, setLeaving] = useState(null);
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { locationId, taskId, outcome: 'done', note: '' },
  });
  const { isDirty, isSubmitting } = formState;
  const unsaved = (isDirty || isSubmitting) && !saved;
  const offersFollowUp = saved?.outcome === 'issue' && mayAddTask && !site?.deleted;
  const finished = Boolean(saved) && !offersFollowUp;
  const close = () => navigation.isFocused() && navigation.goBack();

  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const save = handleSubmit(async (values) => {
    const point = await currentFix();
    // The visit may have been discarded while the position was being found.
    if (!navigation.isFocused()) return;
    const visit = await run('visit.create', { ...values, lat: point?.lat ?? null, lng: point?.lng ?? null });
    if (!visit) return;
    tell(visit.verified ? 'Visit saved.' : 'Visit saved as unverified.');
    setSaved(visit);
  });

  return (
    <Sheet title="Log visit" held={unsaved} onClose={close}>
      {!site && (
        <EmptyState icon="location-outline" title="Site not found" hint="Close this and choose another site." />
      )}
      {site && !offersFollowUp && (
        <>
          <Text kind="section">{site.name}</Text>
          <Text kind="secondary">{when}</Text>
          <PositionNotice fix={fix} site={site} />
          <VisitFields control={control} locationId={locationId} />
          <Button title="Save visit" busy={isSubmitting} disabled={finished} onPress={save} />
        </>
      )}
      {site && offersFollowUp && (
        <EmptyState icon="construct-outline" title="Issue recorded" hint="Add a task so that someone deals with it.">
          <Button title="Add follow-up task" onPress={() => navigation.replace('TaskForm', { locationId })} />
          <Button title="Not now" look="secondary" onPress={close} />
        </EmptyState>
      )}
      {leaving && unsaved && (
        <Confirm
          title="Discard this visit?"
          message="It has not been saved."
          action="Discard"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Sheet>
  );
};

export default VisitLogScreen;
