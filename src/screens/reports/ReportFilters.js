import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import DayInput from '../../components/DayInput';
import Labelled from '../../components/Labelled';
import Row from '../../components/Row';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useAll, useCan, useChoices, useRecord } from '../../hooks/useLocal';
import { space } from '../../theme';
import { byName } from '../../utils/format';
import SiteChooser from '../shared/SiteChooser';

const optionsOf = (anyTitle, records, idField) => [
  { value: null, title: anyTitle },
  ...[...records].sort(byName).map((record) => ({
    value: record[idField],
    title: record.removedAt ? `${record.name} (removed)` : record.name,
    detail: record.email,
  })),
];

const SitePicker = ({ onChoose, ...props }) => (
  <SiteChooser noneTitle="All sites" onChoose={(site) => onChoose(site?.id)} {...props} />
);

const ReportFilters = ({ filter, quickRanges, isWide, onChange }) => {
  const site = useRecord('locations', filter.locationId);
  const regions = useChoices('regions');
  const members = useAll('members');
  const seesOthers = useCan('report.perUser');

  const day = (label, field) => (
    <Labelled label={label} style={styles.day}>
      <DayInput label={label} value={filter[field]} onChange={(value) => onChange({ [field]: value })} />
    </Labelled>
  );
  const choice = (label, field, options, Picker) => (
    <Select
      chip
      label={label}
      options={options}
      Picker={Picker}
      value={filter[field] ?? null}
      onChange={(id) => onChange({ [field]: id ?? undefined })}
    />
  );

  return (
    <View style={[styles.filters, isWide && styles.inLine]}>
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
      <Row style={isWide && styles.days}>
        {day('From', 'from')}
        {day('To', 'to')}
      </Row>

      <Row wrap style={styles.chips}>
        {choice('Region', 'regionId', optionsOf('All regions', regions, 'id'))}
        {seesOthers && choice('User', 'userId', optionsOf('Everyone', members, 'userId'))}
        {choice('Site', 'locationId', site ? [{ value: site.id, title: site.name }] : [], SitePicker)}
      </Row>
      {!seesOthers && <Text kind="secondary">These are your own visits and tasks.</Text>}
    </View>
  );
};

const styles = StyleSheet.create({
  filters: { gap: space.gutter },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  chips: { gap: space.tight, maxWidth: '100%' },
  days: { width: 340 },
  day: { flex: 1 },
});

export default ReportFilters;
