import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import DayInput from '../../components/DayInput';
import Labelled from '../../components/Labelled';
import Row from '../../components/Row';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useAll, useCan, useChoices } from '../../hooks/useLocal';
import { space } from '../../theme';
import { byName } from '../../utils/format';

const optionsOf = (anyTitle, records, idField) => [
  { value: null, title: anyTitle },
  ...[...records].sort(byName).map((record) => ({
    value: record[idField],
    title: record.removedAt ? `${record.name} (removed)` : record.name,
    detail: record.email,
  })),
];

const ReportFilters = ({ filter, quickRanges, onChange }) => {
  const regions = useChoices('regions');
  const members = useAll('members');
  const seesOthers = useCan('report.perUser');

  const day = (label, field) => (
    <Labelled label={label} style={styles.day}>
      <DayInput label={label} value={filter[field]} onChange={(value) => onChange({ [field]: value })} />
    </Labelled>
  );
  const choice = (label, field, options) => (
    <Select
      chip
      label={label}
      options={options}
      value={filter[field] ?? null}
      onChange={(id) => onChange({ [field]: id ?? undefined })}
    />
  );

  return (
    <>
      <Row wrap style={styles.chips}>
        {Object.entries(quickRanges).map(([title, range]) => (
          <Chip
            key={title}
            title={title}
            selected={range.from === filter.from && range.to === filter.to}
            onPress={() => onChange(range)}
          />
        ))}
      </Row>
      <Row>
        {day('From', 'from')}
        {day('To', 'to')}
      </Row>

      <Row wrap style={styles.chips}>
        {choice('Region', 'regionId', optionsOf('All regions', regions, 'id'))}
        {seesOthers && choice('User', 'userId', optionsOf('Everyone', members, 'userId'))}
      </Row>
      {!seesOthers && <Text kind="secondary">These are your own visits and tasks.</Text>}
    </>
  );
};

const styles = StyleSheet.create({ chips: { gap: space.tight }, day: { flex: 1 } });

export default ReportFilters;
