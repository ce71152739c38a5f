import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Button from '../../components/Button';
import Chooser from '../../components/Chooser';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { lookUpAddress } from '../../services/api/geocoding';

const PRECISION_LABELS = { exact: 'Exact position', address: 'Address of one of your sites', town: 'Town centre' };

/**
 * The address, and its look-up. The best match goes to `onFound` at once, and the others are offered.
 * Leaving the field looks it up too, but that never moves a pin which has been placed.
 */
const AddressField = ({ control, isPlaced, onFound }) => {
  const address = useWatch({ control, name: 'address' }).trim();
  const [choosing, setChoosing] = useState(false);
  const lookUp = useMutation({
    mutationFn: ({ q }) => lookUpAddress(q),
    onSuccess: ([best], { q, asked }) => q === address && (asked || !isPlaced) && onFound(best),
  });
  const isCurrent = lookUp.variables?.q === address;
  const matches = (isCurrent && lookUp.data) || [];
  const find = () => address && lookUp.mutate({ q: address, asked: true });
  const findUnasked = () => address && !isPlaced && !isCurrent && lookUp.mutate({ q: address });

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
      <Notice>{isCurrent && lookUp.error?.message}</Notice>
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
