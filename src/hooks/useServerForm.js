import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form whose `action` needs the server. Its failure shows beside the field it names, or else as `problem`. */
export const useServerForm = (schema, defaultValues, action) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const submit = form.handleSubmit(async (values) => {
    try {
      await action(values);
    } catch ({ message, fields = {} }) {
      form.setError(Object.keys(fields).find((field) => field in defaultValues) ?? 'root', { message });
    }
  });
  return {
    control: form.control,
    submit,
    busy: form.formState.isSubmitting,
    unsaved: form.formState.isDirty && !form.formState.isSubmitting,
    problem: form.formState.errors.root?.message,
  };
};
