import { useController } from 'react-hook-form';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { ASKS_TO_KEEP } from '../../services/platform/credentials';
import { surfaces } from '../../theme';

const LABEL = 'Keep me signed in';

const KeepField = ({ control }) => {
  const { value, onChange } = useController({ control, name: 'kept' }).field;
  return (
    ASKS_TO_KEEP && (
      <Touch label={LABEL} role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={surfaces.row}>
        <Icon name={value ? 'checkbox' : 'square-outline'} />
        <Text>{LABEL}</Text>
      </Touch>
    )
  );
};

export default KeepField;
