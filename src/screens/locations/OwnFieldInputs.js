import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DayInput from '../../components/DayInput';
import Field from '../../components/Field';
import Labelled from '../../components/Labelled';
import Row from '../../components/Row';
import { inputNameOf } from './own-field-inputs';

const DateField = ({ control, name, label }) => {
  const { field } = useController({ control, name });
  return (
    <Labelled label={label}>
      <Row>
        <View style={styles.day}>
          <DayInput label={label} value={field.value ?? ''} onChange={field.onChange} />
        </View>
        {field.value ? (
          <Button title={`Clear ${label}`} icon="close" iconOnly look="secondary" onPress={() => field.onChange('')} />
        ) : null}
      </Row>
    </Labelled>
  );
};

// An iPhone's decimal pad has no minus sign.
const NumberField = (props) => <Field keyboardType="numbers-and-punctuation" autoCorrect={false} {...props} />;

const INPUTS = { text: Field, number: NumberField, date: DateField };

/** An input for each of the workspace's site fields. Renders nothing without any. */
const OwnFieldInputs = ({ control, siteFields, site }) =>
  siteFields.length > 0 && (
    <Card title="Site details">
      {siteFields.map((field) => {
        const Input = INPUTS[field.kind];
        const multiline = field.kind === 'text' && (field.warning || /\n/.test(site?.fields[field.id]));
        return (
          <Input key={field.id} control={control} name={inputNameOf(field)} label={field.label} multiline={multiline} />
        );
      })}
    </Card>
  );

const styles = StyleSheet.create({ day: { flex: 1 } });

export default OwnFieldInputs;
