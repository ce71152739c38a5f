import { REGION_COLOURS, regionClash, regionSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useDraft } from '../../hooks/useDraft';
import { editOf, useOperation } from '../../hooks/useOperation';
import { useRecords } from '../../stores/records.store';
import { colours, sizes } from '../../theme';

/** Renames and recolours a region, or creates it when it has no id yet. */
const RegionDialog = ({ region, onClose }) => {
  const defaultValues = { name: region.name, colour: region.colour };
  const form = useForm({ resolver: zodResolver(regionSchema), defaultValues });
  const { control, handleSubmit, formState } = form;
  const draft = useDraft(form, {
    key: `region:${region.id ?? 'new'}`,
    title: region.id ? `Changes to the region ${region.name}` : 'New region',
    labels: { name: 'Region name' },
  });
  const { field } = useController({ control, name: 'colour' });
  const { run, isPending } = useOperation();
  const submit = handleSubmit(async (values) => {
    const clash = regionClash(useRecords.getState().records, region, values.name);
    if (clash) return form.setError('name', { message: clash.message });
    if (!(await (region.id ? run('region.update', ...editOf(region, values)) : run('region.create', values)))) return;
    draft.discard();
    onClose();
  });
  return (
    <Dialog
      title={region.id ? 'Edit region' : 'New region'}
      unsaved={formState.isDirty}
      onDiscard={draft.discard}
      onClose={onClose}
    >
      <DraftNotice draft={draft} />
      <Field control={control} name="name" label="Region name" autoFocus onSubmitEditing={submit} />
      <Text kind="secondary">Colour</Text>
      <Row wrap role="radiogroup" aria-label="Colour">
        {REGION_COLOURS.map((colour, index) => (
          <Touch
            key={colour}
            label={`Colour ${index + 1}`}
            role="radio"
            aria-checked={colour === field.value}
            style={[styles.swatch, { backgroundColor: colour }]}
            onPress={() => field.onChange(colour)}
          >
            {colour === field.value && <Icon name="checkmark" colour={colours.onCream} />}
          </Touch>
        ))}
      </Row>
      <Button title="Save region" busy={isPending} onPress={submit} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  swatch: { borderRadius: sizes.target / 2, alignItems: 'center', justifyContent: 'center' },
});

export default RegionDialog;
