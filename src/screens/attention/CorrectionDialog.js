import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import { useDraft } from '../../hooks/useDraft';
import { useWords } from '../../hooks/useWords';
import { capitalised } from '../../utils/field-words';
import { describeEntry } from '../../utils/outbox-words';
import CorrectionField from './CorrectionField';
import { changesIn, correctableIn } from './corrections';

/** A form for a refused entry of any kind. `onSend(changes)` rejects with the refusal that it would still meet. */
const CorrectionDialog = ({ entry, reason, onSend, onClose }) => {
  const words = useWords();
  const fields = useMemo(() => correctableIn(entry), [entry]);
  const title = describeEntry(entry);
  const form = useForm({ defaultValues: Object.fromEntries(fields.map(({ name, value }) => [name, value])) });
  const typed = fields.filter(({ input }) => input === 'text');
  const labels = Object.fromEntries(typed.map(({ name }) => [name, capitalised(words.field(name))]));
  const draft = useDraft(form, { key: `correction:${entry.id}`, title, labels });
  const { errors, isDirty, isSubmitting, isSubmitted } = form.formState;

  const send = form.handleSubmit(async (values) => {
    try {
      await onSend(changesIn(fields, values));
      draft.discard();
      onClose();
    } catch (error) {
      const wrong = fields.filter(({ name }) => error.fields?.[name]);
      wrong.forEach(({ name }) => form.setError(name, { message: error.fields[name] }, { shouldFocus: true }));
      if (!wrong.length) form.setError('root', { message: error.message });
    }
  });

  return (
    <Dialog title={title} unsaved={isDirty} onDiscard={draft.discard} onClose={onClose}>
      <Notice>{!isSubmitted && reason}</Notice>
      {fields.map(({ name, input }) => (
        <CorrectionField key={name} op={entry.op} control={form.control} name={name} input={input} />
      ))}
      <Notice>{errors.root?.message}</Notice>
      <Button title="Save and send" busy={isSubmitting} onPress={() => send()} />
    </Dialog>
  );
};

export default CorrectionDialog;
