import { NativeStackView } from '@react-navigation/native-stack';
import { useIsDesk } from '../hooks/useDesk';
import Panes from './Panes';

const StackView = (props) => (useIsDesk() ? <Panes {...props} /> : <NativeStackView {...props} />);

export default StackView;
