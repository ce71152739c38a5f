import { reportFilterSchema } from '@field-service/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Field from '../../components/Field';
import Row from '../../components/Row';
import Select from '../../components/Select';
import { useAll, useCan } from '../../hooks/useLocal';
import { byName } from '../../utils/format';

const DAY_FORMAT = 'YYYY-MM-DD';

const optionsOf = (anyTitle, records, idField) => [
  { value: null, title: anyTitle },
  ...[...records].sort(byName).map((record) => ({
    value: record[idField],
    title: record.removedAt ? `${record.name} (removed)` : record.name,
  })),
];

/** Typed dates take effect as soon as they make a valid range. */
const ReportFilters = ({ filter, quickRanges, onChange }) => {
  const regions = useAll('regions').filter((region) => !region.deleted);
  const members = useAll('members');
  const seesOthers = useCan('report.perUser');
  const { control, getValues, setValue, reset, trigger, clearErrors } = useForm({
    resolver: zodResolver(reportFilterSchema),
    defaultValues: { from: filter.from, to: filter.to },
  });

  const chooseRange = (range) => {
    reset(range);
    onChange(range);
  };
  const typeDay = async (name, text) => {
    setValue(name, text);
    const range = getValues();
    if (text.length < DAY_FORMAT.length) clearErrors(name);
    else if (await trigger()) onChange(range);
  };
  const dayField = (name, label) => (
    <View style={styles.day}>
      <Field
        control={control}
        name={name}
        label={label}
        placeholder={DAY_FORMAT}
        maxLength={DAY_FORMAT.length}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onChangeText={(text) => typeDay(name, text)}
        onBlur={() => trigger()}
      />
    </View>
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
      <Row wrap>
        {Object.entries(quickRanges).map(([title, range]) => (
          <Chip
            key={title}
            title={title}
            selected={range.from === filter.from && range.to === filter.to}
            onPress={() => chooseRange(range)}
          />
        ))}
        {choice('Region', 'regionId', optionsOf('All regions', regions, 'id'))}
        {seesOthers && choice('User', 'userId', optionsOf('Everyone', members, 'userId'))}
      </Row>
      <Row>
        {dayField('from', 'From')}
        {dayField('to', 'To')}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ day: { flex: 1, alignSelf: 'flex-start' } });

export default ReportFilters;
