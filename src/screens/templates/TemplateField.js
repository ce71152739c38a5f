import { DEFAULT_DURATION_MIN } from '@field-service/rules';
import { useController } from 'react-hook-form';
import { useRecord } from '../../hooks/useLocal';
import TemplatePicker from './TemplatePicker';

const BLANK = { title: '', description: '', durationMin: DEFAULT_DURATION_MIN };

/** The `templateId` of a task's `form`. Choosing a template fills in each field that the user has not set. */
const TemplateField = ({ form: { control, getValues, setValue }, task }) => {
  const { field } = useController({ control, name: 'templateId' });
  const former = useRecord('templates', field.value);
  const choose = (id, template) => {
    field.onChange(id);
    for (const [name, blank] of Object.entries(BLANK)) {
      const isUntouched = [blank, former?.[name]].includes(getValues(name));
      const options = { shouldDirty: true, shouldValidate: Boolean(template) };
      if (isUntouched && (template || !task)) setValue(name, template?.[name] ?? blank, options);
    }
  };
  return task?.checklistId || task?.completedAt ? null : <TemplatePicker value={field.value} onChange={choose} />;
};

export default TemplateField;
