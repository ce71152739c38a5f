import Select from '../../components/Select';
import { useRecord } from '../../hooks/useLocal';
import { describeTemplate, useTemplates } from './useTemplates';

/** Chooses a template by its id, and gives `onChange` the id and the template. Hidden until there is one. */
const TemplatePicker = ({ value, onChange }) => {
  const live = useTemplates();
  const chosen = useRecord('templates', value);
  const templates = chosen?.deleted ? [chosen, ...live] : live;
  if (!templates.length) return null;
  const options = templates.map((one) => ({ value: one.id, title: one.title, detail: describeTemplate(one) }));
  const choose = (id) =>
    onChange(
      id,
      templates.find((one) => one.id === id),
    );
  return (
    <Select
      label="Template"
      options={[{ value: null, title: 'No template' }, ...options]}
      value={value ?? null}
      onChange={choose}
    />
  );
};

export default TemplatePicker;
