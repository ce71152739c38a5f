import { EXAMPLE_TILE_URL, mapLayerSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import { useDraft } from '../../hooks/useDraft';
import { editOf, useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { colours } from '../../theme';

const LABELS = { name: 'Layer name', url: 'Tile address', credit: 'Credit' };
const AS_ADDRESS = { autoCapitalize: 'none', autoCorrect: false, inputMode: 'url', placeholder: EXAMPLE_TILE_URL };

/** Edits or removes a tile address, or adds it when it has no id yet. */
const MapLayerDialog = ({ layer, onClose }) => {
  const defaultValues = { name: layer.name, url: layer.url, credit: layer.credit };
  const form = useForm({ resolver: zodResolver(mapLayerSchema), defaultValues });
  const title = layer.id ? 'Edit map layer' : 'New map layer';
  const draft = useDraft(form, { key: `mapLayer:${layer.id ?? 'new'}`, title, labels: LABELS });
  const { run, isPending } = useOperation();
  const finish = () => {
    draft.discard();
    onClose();
  };
  const save = form.handleSubmit(async (values) => {
    if (await (layer.id ? run('mapLayer.update', ...editOf(layer, values)) : run('mapLayer.create', values))) finish();
  });
  const remove = async () => {
    if (!(await run('mapLayer.delete', { id: layer.id }))) return;
    finish();
    tell(`${layer.name} removed`, { action: { label: 'Undo', onPress: () => run('mapLayer.create', defaultValues) } });
  };
  const fieldOf = (name) => ({ control: form.control, name, label: LABELS[name] });

  return (
    <Dialog title={title} unsaved={form.formState.isDirty} onDiscard={draft.discard} onClose={onClose}>
      <DraftNotice draft={draft} />
      <Field {...fieldOf('name')} placeholder="Aerial pictures" autoFocus />
      <Field {...fieldOf('url')} {...AS_ADDRESS} />
      <Notice colour={colours.warning}>
        {form.watch('url').startsWith('http:') &&
          'Phones, and browsers on an HTTPS server, show only tiles whose address starts with https.'}
      </Notice>
      <Field {...fieldOf('credit')} placeholder="As the tiles’ licence asks" onSubmitEditing={save} />
      <Button title="Save layer" busy={isPending} onPress={save} />
      {layer.id && <Button title="Remove layer" look="danger" disabled={isPending} onPress={remove} />}
    </Dialog>
  );
};

export default MapLayerDialog;
