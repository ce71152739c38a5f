import { STATUS_LABELS } from '@field-service/rules';
import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import ChipStrip from '../../components/ChipStrip';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Select from '../../components/Select';
import { useCan, useChoices, useMe } from '../../hooks/useLocal';
import { space } from '../../theme';
import { NONE } from '../../utils/filters';
import { DUE_LABELS, NO_FILTERS } from '../../utils/tasks/task-list';
import { useAssignees } from './useTasks';

const optionsOf = (any, entries) => [[null, any], ...entries].map(([value, title]) => ({ value, title }));

const BleedingStrip = (props) => <ChipStrip bleed {...props} />;

/** The search and the filters, on two lines unless they stand `inLine`, in a row that wraps. */
const TaskFilters = ({ inLine, filters, onChange }) => {
  const myId = useMe()?.userId;
  const seesAll = useCan('task.edit');
  const regions = useChoices('regions').map(({ id, name }) => [id, name]);
  const people = useAssignees().map(({ userId, name }) => [userId, name]);
  const bind = (name) => ({ value: filters[name], onChange: (value) => onChange({ ...filters, [name]: value }) });
  const assignee = bind('assigneeId');
  const isFiltering = Object.keys(NO_FILTERS).some((name) => name !== 'search' && filters[name]);
  // A mouse cannot swipe a strip along.
  const Chips = inLine ? Fragment : BleedingStrip;
  return (
    <>
      <Row style={[styles.tight, inLine && styles.inLine]}>
        <SearchBox label="Search tasks" style={styles.search} {...bind('search')} />
        {seesAll && <Chip title="All" selected={!assignee.value} onPress={() => assignee.onChange(null)} />}
        {seesAll && <Chip title="Mine" selected={assignee.value === myId} onPress={() => assignee.onChange(myId)} />}
      </Row>
      <Chips>
        {isFiltering && (
          <Chip title="Clear" label="Clear filters" icon="close" role="button" onPress={() => onChange(NO_FILTERS)} />
        )}
        {filters.chosenOnly && <Chip title="Selected" selected onPress={() => bind('chosenOnly').onChange(false)} />}
        {seesAll && (
          <Select
            chip
            label="Assignee"
            options={optionsOf('Anyone', [[NONE, 'Unassigned'], ...people])}
            {...assignee}
          />
        )}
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
      </Chips>
    </>
  );
};

const styles = StyleSheet.create({
  tight: { gap: space.tight },
  inLine: { width: 350 },
  search: { flex: 1 },
});

export default memo(TaskFilters);
