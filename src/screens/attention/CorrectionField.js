import { nowInstant, OPERATIONS } from '@field-service/rules';
import { useController } from 'react-hook-form';
import DateTimeInput from '../../components/DateTimeInput';
import DayInput from '../../components/DayInput';
import Field from '../../components/Field';
import Labelled from '../../components/Labelled';
import Select from '../../components/Select';
import SwitchRow from '../../components/SwitchRow';
import { useAll, useZone } from '../../hooks/useLocal';
import { useWords } from '../../hooks/useWords';
import { capitalised, referredKindOf } from '../../utils/field-words';
import { kindOf } from '../../utils/outbox-entries';
import { SitePicker } from '../shared/SiteChooser';

const LONG_TEXTS = ['description', 'notes', 'note', 'text', 'remark', 'reason'];

const SiteSelect = (props) => {
  const title = useWords().name('locations', props.value);
  return <Select {...props} options={[{ value: props.value, title }]} Picker={SitePicker} />;
};

const RecordSelect = ({ kind, mayBeNone, ...props }) => {
  const choices = useAll(kind)
    .filter(({ deleted, removedAt }) => !deleted && !removedAt)
    .map(({ id, userId = id, name, title, label, email }) => ({
      value: userId,
      title: name ?? title ?? label,
      detail: email,
    }));
  const none = mayBeNone ? [{ value: null, title: `No ${props.label.toLowerCase()}` }] : [];
  return <Select {...props} options={[...none, ...choices]} />;
};

/** The input for one field of an operation's payload. `input` is what `inputOf` chose for it. */
const CorrectionField = ({ op, control, name, input }) => {
  const label = capitalised(useWords().field(name));
  const zone = useZone();
  const { field, fieldState } = useController({ control, name });
  const common = { label, value: field.value, onChange: field.onChange };
  const error = fieldState.error?.message;

  if (input === 'text')
    return <Field control={control} name={name} label={label} multiline={LONG_TEXTS.includes(name)} />;
  if (input === 'number')
    return <Field control={control} name={name} label={label} keyboardType="numbers-and-punctuation" />;
  if (input === 'switch') {
    return (
      <SwitchRow
        label={label}
        icon="flag-outline"
        selected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    );
  }
  if (input === 'site') return <SiteSelect {...common} error={error} />;
  if (input === 'record') {
    const mayBeNone = OPERATIONS.get(op).schema.shape[name].safeParse(null).success;
    return <RecordSelect {...common} error={error} kind={referredKindOf(kindOf(op), name)} mayBeNone={mayBeNone} />;
  }
  return (
    <Labelled label={label} error={error}>
      {input === 'day' ? <DayInput {...common} /> : <DateTimeInput {...common} zone={zone} suggestion={nowInstant()} />}
    </Labelled>
  );
};

export default CorrectionField;
