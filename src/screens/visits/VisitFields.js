import { byUrgency, isOpen, OUTCOME_LABELS, VISIT_OUTCOMES } from '@field-service/rules';
import { useController } from 'react-hook-form';
import ChipField from '../../components/ChipField';
import Field from '../../components/Field';
import Select from '../../components/Select';
import SheetInput from '../../components/SheetInput';
import { useLocal } from '../../hooks/useLocal';

const OUTCOMES = VISIT_OUTCOMES.map((value) => ({ value, title: OUTCOME_LABELS[value] }));

const VisitFields = ({ control, locationId }) => {
  const { field: outcome } = useController({ control, name: 'outcome' });
  const { field: task } = useController({ control, name: 'taskId' });
  const tasks = useLocal(['visit-tasks', locationId], ['tasks'], (records) =>
    records.where('tasks', 'locationId', locationId).sort(byUrgency),
  );
  const options = tasks
    .filter((one) => isOpen(one) || one.id === task.value)
    .map(({ id, title }) => ({ value: id, title }));
  return (
    <>
      <ChipField label="Outcome" choices={OUTCOMES} value={outcome.value} onChange={outcome.onChange} />
      {(options.length > 0 || task.value !== null) && (
        <Select
          label="Task"
          options={[{ value: null, title: 'No task' }, ...options]}
          value={options.some(({ value }) => value === task.value) ? task.value : null}
          onChange={task.onChange}
        />
      )}
      <Field control={control} name="note" label="Note" multiline Input={SheetInput} />
    </>
  );
};

export default VisitFields;
