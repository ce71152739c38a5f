import { byUrgency, isOpen, OUTCOME_LABELS, VISIT_OUTCOMES } from '@field-service/rules';
import { useController } from 'react-hook-form';
import ChipField from '../../components/ChipField';
import Fact from '../../components/Fact';
import Field from '../../components/Field';
import Select from '../../components/Select';
import SheetInput from '../../components/SheetInput';
import { useLocal } from '../../hooks/useLocal';
import SeverityField, { SEEN_BY_ALL } from '../defects/SeverityField';
import PhotosField from '../photos/PhotosField';
import { visitDraftKeyOf } from './useVisitForm';

const OUTCOMES = VISIT_OUTCOMES.map((value) => ({ value, title: OUTCOME_LABELS[value] }));

const REASONS = ['Gate locked', 'No key or code', 'Nobody there', 'Way blocked', 'Unsafe to enter', 'Bad weather'];

/** One-tap reasons for a "No access". The chosen one begins the note, before anything that was typed. */
const Reasons = ({ control }) => {
  const { field: note } = useController({ control, name: 'note' });
  const chosen = REASONS.find((reason) => note.value.startsWith(reason));
  const rest = note.value.slice(chosen?.length).replace(/^[.\s]+/, '');
  return (
    <ChipField
      label="Why could you not get in?"
      choices={REASONS.map((value) => ({ value, title: value }))}
      value={chosen}
      onChange={(reason) => note.onChange(rest ? `${reason}. ${rest}` : reason)}
    />
  );
};

const VisitFields = ({ form, locationId }) => {
  const { control } = form;
  const { field: severity } = useController({ control, name: 'severity' });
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
      {outcome.value === 'no_access' && <Reasons control={control} />}
      {(options.length > 0 || task.value !== null) && (
        <Select
          label="Task"
          options={[{ value: null, title: 'No task' }, ...options]}
          value={options.some(({ value }) => value === task.value) ? task.value : null}
          onChange={task.onChange}
        />
      )}
      <Field control={control} name="note" label="Note" multiline Input={SheetInput} />
      {outcome.value === 'issue' && (
        <>
          <SeverityField value={severity.value} onChange={severity.onChange} />
          <Fact icon="people-outline">{`Your note becomes a defect. ${SEEN_BY_ALL}`}</Fact>
        </>
      )}
      <PhotosField form={form} draftKey={visitDraftKeyOf(locationId)} name="the visit" />
    </>
  );
};

export default VisitFields;
