import { INTERVAL_UNITS } from '@field-service/rules';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import ChipField from '../../components/ChipField';
import DayInput from '../../components/DayInput';
import Field from '../../components/Field';
import Labelled from '../../components/Labelled';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useInput } from '../../hooks/useInput';
import { useSiteFields } from '../../hooks/useSiteFields';
import { capitalised } from '../../utils/field-words';

const UNITS = Object.keys(INTERVAL_UNITS).map((value) => ({ value, title: `${capitalised(value)}s` }));
const COUNTED_FROM = [
  { value: 'completion', title: 'From the day it was done' },
  { value: 'calendar', title: 'On fixed dates' },
];

export const IntervalField = ({ control }) => {
  const problem = useFormState({ control }).errors.every;
  return (
    <>
      <Row style={styles.pair}>
        <View style={styles.half}>
          <Field
            control={control}
            name="every.count"
            label="Repeat every"
            keyboardType="number-pad"
            selectTextOnFocus
          />
        </View>
        <View style={styles.half}>
          <Select label="Unit" options={UNITS} {...useInput(control, 'every.unit')} />
        </View>
      </Row>
      <Notice>{problem?.message ?? problem?.root?.message}</Notice>
    </>
  );
};

/** Hidden until the sites have a field of dates. */
export const LastDoneField = ({ control }) => {
  const input = useInput(control, 'lastDoneFieldId');
  const options = useSiteFields()
    .filter(({ kind }) => kind === 'date')
    .map(({ id, label }) => ({ value: id, title: label }));
  if (!options.length) return null;
  return (
    <Select
      label="Take the last date done from"
      options={[{ value: null, title: 'No site field' }, ...options]}
      {...input}
    />
  );
};

export const TimingFields = ({ control }) => {
  const { error, ...start } = useInput(control, 'startOn');
  return (
    <>
      <Labelled label="Start on" error={error}>
        <DayInput label="Start on" {...start} />
        <Text kind="caption">Sites that were never done are spread over the first interval, neighbours together.</Text>
      </Labelled>
      <ChipField label="Next due" choices={COUNTED_FROM} {...useInput(control, 'from')} />
      <Field
        control={control}
        name="leadDays"
        label="Days before it is due that a task appears"
        keyboardType="number-pad"
      />
    </>
  );
};

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
