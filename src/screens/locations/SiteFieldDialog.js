import { SITE_FIELD_KINDS, siteFieldClash, siteFieldSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Dialog from '../../components/Dialog';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Labelled from '../../components/Labelled';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { useDraft } from '../../hooks/useDraft';
import { editOf, useOperation } from '../../hooks/useOperation';
import { useRecords } from '../../stores/records.store';

/** Edits a site field, or creates it when it has no id yet. */
const SiteFieldDialog = ({ field, onClose }) => {
  const { id, label, kind: firstKind, warning: wasWarning, used } = field;
  const defaultValues = { label, kind: firstKind, warning: wasWarning };
  const form = useForm({ resolver: zodResolver(siteFieldSchema), defaultValues });
  const { control } = form;
  const title = id ? `Edit ${label}` : 'New site field';
  const draft = useDraft(form, { key: `siteField:${id ?? 'new'}`, title, labels: { label: 'Label' } });
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: warning } = useController({ control, name: 'warning' });
  const { run, isPending } = useOperation();
  const submit = form.handleSubmit(async (values) => {
    const clash = siteFieldClash(useRecords.getState().records, id, values.label);
    if (clash) return form.setError('label', { message: clash.message });
    if (!(await (id ? run('siteField.update', ...editOf(field, values)) : run('siteField.create', values)))) return;
    draft.discard();
    onClose();
  });
  const kinds = Object.keys(SITE_FIELD_KINDS).filter((one) => !used || one === 'text' || one === firstKind);
  return (
    <Dialog title={title} unsaved={form.formState.isDirty} onDiscard={draft.discard} onClose={onClose}>
      <DraftNotice draft={draft} />
      <Field control={control} name="label" label="Label" placeholder="For example, voltage" onSubmitEditing={submit} />
      {kinds.length > 1 && (
        <Labelled label="Holds">
          <Row wrap role="radiogroup" aria-label="Holds">
            {kinds.map((one) => (
              <Chip
                key={one}
                title={SITE_FIELD_KINDS[one]}
                role="radio"
                selected={one === kind.value}
                onPress={() => kind.onChange(one)}
              />
            ))}
          </Row>
        </Labelled>
      )}
      <SwitchRow
        label="Show as a warning"
        icon="warning-outline"
        selected={warning.value}
        onPress={() => warning.onChange(!warning.value)}
      />
      <Text kind="caption">Where it is filled in, a warning tops the site, its tasks and the visit sheet.</Text>
      <Button title="Save site field" busy={isPending} onPress={submit} />
    </Dialog>
  );
};

export default SiteFieldDialog;
