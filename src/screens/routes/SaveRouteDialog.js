import { routeSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import { useDraft } from '../../hooks/useDraft';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';

const resolver = zodResolver(routeSchema.pick({ name: true }));

const SaveRouteDialog = ({ origin, startLocationId, stops, onClose }) => {
  const { run, isPending } = useOperation();
  const form = useForm({ resolver, defaultValues: { name: '' } });
  const { control, handleSubmit, formState } = form;
  const draft = useDraft(form, { key: 'route:new', title: 'Route name', labels: { name: 'Name' } });
  const save = handleSubmit(async ({ name }) => {
    const route = {
      name,
      startLat: origin.lat,
      startLng: origin.lng,
      startLocationId,
      stopIds: stops.map(({ id }) => id),
    };
    if (!(await run('route.create', route))) return;
    draft.discard();
    tell('Route saved.');
    onClose();
  });
  return (
    <Dialog title="Name this route" unsaved={formState.isDirty} onDiscard={draft.discard} onClose={onClose}>
      <DraftNotice draft={draft} />
      <Field control={control} name="name" label="Route name" autoFocus onSubmitEditing={save} />
      <Button title="Save" busy={isPending} onPress={save} />
    </Dialog>
  );
};

export default SaveRouteDialog;
