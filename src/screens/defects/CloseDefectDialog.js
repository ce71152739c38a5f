import { OPERATIONS } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Field from '../../components/Field';
import Text from '../../components/Text';
import { useDraft } from '../../hooks/useDraft';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';

const resolver = zodResolver(OPERATIONS.get('defect.close').schema);

const CloseDefectDialog = ({ defect, onClose }) => {
  const { run, isPending } = useOperation();
  const form = useForm({ resolver, defaultValues: { id: defect.id, reason: '' } });
  const draft = useDraft(form, {
    key: `close-defect:${defect.id}`,
    title: 'Why a defect is closed',
    labels: { reason: 'Reason' },
  });
  const save = form.handleSubmit(async (values) => {
    if (!(await run('defect.close', values))) return;
    draft.discard();
    tell('Defect closed');
    onClose();
  });
  return (
    <Dialog title="Close this defect" unsaved={form.formState.isDirty} onDiscard={draft.discard} onClose={onClose}>
      <Text numberOfLines={4}>{defect.text}</Text>
      {defect.fixTaskId && <Text kind="secondary">Its task stays open until it is completed or removed.</Text>}
      <Field control={form.control} name="reason" label="Reason" multiline />
      <Button title="Close defect" busy={isPending} onPress={() => save()} />
    </Dialog>
  );
};

export default CloseDefectDialog;
