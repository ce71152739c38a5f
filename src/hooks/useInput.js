import { useController } from 'react-hook-form';

/** A form's field as the `value`, `onChange` and `error` that a control takes. */
export const useInput = (control, name) => {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
};
