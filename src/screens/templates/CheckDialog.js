import { CHECK_KIND_LABELS, checkSchema, numberBetween } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import Button from '../../components/Button';
import ChipField from '../../components/ChipField';
import Dialog from '../../components/Dialog';
import Field from '../../components/Field';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { useDraft } from '../../hooks/useDraft';
import { typedNumber } from '../../utils/typed-number';

const KINDS = Object.entries(CHECK_KIND_LABELS).map(([value, title]) => ({ value, title }));

const valuesOf = ({ unit = '', min = '', max = '', options = [], ...check }, place) => ({
  ...check,
  unit,
  min: String(min),
  max: String(max),
  options: options.join('\n'),
  place: String(place + 1),
});

// What was typed for another kind is out of sight, so it must not stand in the way.
const checkOf = ({ unit, min, max, options, ...check }) => ({
  ...check,
  ...(check.kind === 'number' && { unit, min: typedNumber(min), max: typedNumber(max) }),
  ...(check.kind === 'choice' && { options: options.split('\n').filter((line) => line.trim()) }),
});

// Each problem is shown on its box, and one box holds all the options.
const schemaFor = (count) =>
  z.any().superRefine((values, context) => {
    const place = z.object({ place: numberBetween('Position', 1, count).int('Position must be a whole number.') });
    const results = [checkSchema.safeParse(checkOf(values)), place.safeParse({ place: typedNumber(values.place) })];
    for (const { path, message } of results.flatMap(({ error }) => error?.issues ?? [])) {
      context.addIssue({ code: 'custom', path: path.slice(0, 1), message });
    }
  });

/** Edits the `check` at a `place` among `count`. `onSave` gets the check and its new place. */
const CheckDialog = ({ check, place, count, onSave, onRemove, onClose }) => {
  const form = useForm({ resolver: zodResolver(schemaFor(count)), defaultValues: valuesOf(check, place) });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: required } = useController({ control, name: 'required' });
  const draft = useDraft(form, {
    key: `check:${check.id}`,
    title: `The check ${check.label}`,
    labels: { label: 'Check', options: 'Options' },
  });
  const closeAfter = (change) => {
    draft.discard();
    change();
    onClose();
  };
  const save = form.handleSubmit((values) =>
    closeAfter(() => onSave(checkSchema.parse(checkOf(values)), typedNumber(values.place) - 1)),
  );

  return (
    <Dialog title="Edit check" unsaved={form.formState.isDirty} onDiscard={draft.discard} onClose={onClose}>
      <Field control={control} name="label" label="Check" />
      <ChipField label="Answered with" choices={KINDS} value={kind.value} onChange={kind.onChange} />
      {kind.value === 'number' && (
        <>
          <Field control={control} name="unit" label="Unit" autoCapitalize="none" />
          <Field control={control} name="min" label="Lowest good reading" />
          <Field control={control} name="max" label="Highest good reading" />
          <Text kind="caption">A reading outside these limits opens a defect.</Text>
        </>
      )}
      {kind.value === 'choice' && <Field control={control} name="options" label="Options, one a line" multiline />}
      <SwitchRow
        label="Required"
        icon="alert-circle-outline"
        selected={required.value}
        onPress={() => required.onChange(!required.value)}
      />
      <Field control={control} name="place" label="Position in the list" keyboardType="number-pad" />
      <Button title="Done" onPress={() => save()} />
      <Button title="Remove check" look="danger" onPress={() => closeAfter(onRemove)} />
    </Dialog>
  );
};

export default CheckDialog;
