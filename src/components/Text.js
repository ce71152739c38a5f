import { Text as NativeText } from 'react-native';
import { type } from '../theme';

/** Text in one of the theme's types. */
const Text = ({ kind = 'body', colour, centred, style, ...props }) => (
  <NativeText style={[type[kind], colour && { color: colour }, centred && { textAlign: 'center' }, style]} {...props} />
);

export default Text;
