import { useState } from 'react';
import Button from '../../components/Button';
import Chooser from '../../components/Chooser';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Text from '../../components/Text';

const PRECISION_LABELS = {
  exact: 'Exact position',
  address: 'At this address',
  street: 'Somewhere on this street',
  town: 'Town centre',
};

/** The address, and its `lookUp`, which leaving the field starts too. Another match can be chosen for `onFound`. */
const AddressField = ({ control, lookUp, onFound }) => {
  const { address, matches, find, findUnasked } = lookUp;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Field
        control={control}
        name="address"
        label="Address"
        placeholder="Street, town, country"
        returnKeyType="search"
        onSubmitEditing={find}
        onBlur={findUnasked}
      />
      <Button
        title="Find address"
        icon="search"
        look="secondary"
        disabled={!address}
        busy={lookUp.isPending}
        onPress={find}
      />
      <Notice>{lookUp.error?.message}</Notice>
      {matches.length > 1 && <Button title="Choose another match" look="link" onPress={() => setChoosing(true)} />}
      {matches.some(({ precision }) => precision === 'town') && (
        <Text kind="caption">Town data: GeoNames (CC BY 4.0)</Text>
      )}
      {choosing && (
        <Chooser
          title="Matches"
          options={matches.map(({ label, precision }, value) => ({
            value,
            title: label,
            detail: PRECISION_LABELS[precision],
          }))}
          onChoose={(index) => onFound(matches[index])}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

export default AddressField;
