import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import SearchBox from '../../components/SearchBox';
import Select from '../../components/Select';
import { useCan, useMe } from '../../hooks/useLocal';
import { space } from '../../theme';
import { STATUS_LABELS } from '../../utils/format';
import { DUE_LABELS, NONE } from '../../utils/task-list';
import { useChoices } from './useTasks';

const optionsOf = (any, entries) => [[null, any], ...entries].map(([value, title]) => ({ value, title }));

const TaskFilters = ({ filters, onChange }) => {
  const myId = useMe()?.userId;
  const seesAll = useCan('task.edit');
  const regions = useChoices('regions').map(({ id, name }) => [id, name]);
  const people = useChoices('members').map(({ userId, name }) => [userId, name]);
  const bind = (name) => ({ value: filters[name], onChange: (value) => onChange({ ...filters, [name]: value }) });
  const assignee = bind('assigneeId');
  return (
    <>
      <SearchBox label="Search tasks" {...bind('search')} />
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
        {seesAll && <Chip title="All" selected={!assignee.value} onPress={() => assignee.onChange(null)} />}
        {seesAll && <Chip title="Mine" selected={assignee.value === myId} onPress={() => assignee.onChange(myId)} />}
        <Select
          chip
          label="Status"
          options={optionsOf('Any status', Object.entries(STATUS_LABELS))}
          {...bind('status')}
        />
        <Select chip label="Due" options={optionsOf('Any date', Object.entries(DUE_LABELS))} {...bind('due')} />
        <Select
          chip
          label="Region"
          options={optionsOf('Any region', [...regions, [NONE, 'No region']])}
          {...bind('regionId')}
        />
        {seesAll && (
          <Select
            chip
            label="Assignee"
            options={optionsOf('Anyone', [[NONE, 'Unassigned'], ...people])}
            {...assignee}
          />
        )}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({ chips: { gap: space.tight } });

export default TaskFilters;
