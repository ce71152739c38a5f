import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useDraft } from './useDraft';

/**
 * A form whose `action(values, changes)` needs the server. `changes` has only the fields that were edited, so that
 * sending it undoes nobody else's edit. A failure shows beside the field it names, or else as `problem`. `drafting`
 * is the options of `useDraft`, which every form must give.
 */
export const useServerForm = (schema, defaultValues, action, drafting) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const draft = useDraft(form, drafting);
  const { dirtyFields, errors, isDirty, isSubmitting } = form.formState;
  // The Enter key submits even while the button is busy.
  const sending = useRef(null);
  const send = async (values) => {
    try {
      await action(values, Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name])));
      draft.discard();
    } catch ({ message, fields = {} }) {
      form.setError(Object.keys(fields).find((field) => field in defaultValues) ?? 'root', { message });
    }
  };
  const submit = () =>
    (sending.current ??= form
      .handleSubmit(send)()
      .finally(() => (sending.current = null)));
  return {
    control: form.control,
    submit,
    draft,
    busy: isSubmitting,
    unsaved: isDirty && !isSubmitting,
    problem: errors.root?.message,
  };
};
