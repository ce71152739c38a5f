import { useIsFocused } from '@react-navigation/native';
import { useKey } from '../../hooks/useKey';

/** A page's Escape key, which gives way to an open panel's. It stands apart, so that a panel does not redraw the page. */
const EscapeKey = ({ onPress }) => {
  useKey('Escape', useIsFocused() && onPress);
  return null;
};

export default EscapeKey;
