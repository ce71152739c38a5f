import { byUrgency, isOpen, VISIT_OUTCOMES } from '@field-service/rules';
import { useController } from 'react-hook-form';
import Chip from '../../components/Chip';
import Field from '../../components/Field';
import Row from '../../components/Row';
import Select from '../../components/Select';
import SheetInput from '../../components/SheetInput';
import { useLocal } from '../../hooks/useLocal';
import { OUTCOME_LABELS } from '../../utils/format';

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
      <Row wrap role="radiogroup" aria-label="Outcome">
        {VISIT_OUTCOMES.map((value) => (
          <Chip
            key={value}
            role="radio"
            title={OUTCOME_LABELS[value]}
            selected={outcome.value === value}
            onPress={() => outcome.onChange(value)}
          />
        ))}
      </Row>
      {(options.length > 0 || task.value !== null) && (
        <Select
          label="Task"
          options={[{ value: null, title: 'No task' }, ...options]}
          value={task.value}
          onChange={task.onChange}
        />
      )}
      <Field control={control} name="note" label="Note" multiline Input={SheetInput} />
    </>
  );
};

export default VisitFields;
