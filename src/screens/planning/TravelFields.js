import { useController } from 'react-hook-form';
import ChipField from '../../components/ChipField';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { speedOptions } from '../../utils/planning/speeds';

const UNITS = [
  { value: 'km', title: 'Kilometres' },
  { value: 'mi', title: 'Miles' },
];

/** The workspace form's `distanceUnit` and `speedKmh`. */
const TravelFields = ({ control }) => {
  const unit = useController({ control, name: 'distanceUnit' }).field;
  const speed = useController({ control, name: 'speedKmh' }).field;
  return (
    <>
      <ChipField label="Distances" choices={UNITS} value={unit.value} onChange={unit.onChange} />
      <Select
        label="Travel speed"
        options={speedOptions(unit.value, speed.value)}
        value={speed.value}
        onChange={speed.onChange}
      />
      <Text kind="secondary">
        Plans time each journey as a straight line at this speed, so choose less than the speed on the road.
      </Text>
    </>
  );
};

export default TravelFields;
