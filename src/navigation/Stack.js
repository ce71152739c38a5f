import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { isDeskNow } from '../hooks/useDesk';
import { withPanels } from './panel-router';
import StackView from './StackView';

const routerOf = ({ screens, ...options }) =>
  withPanels(StackRouter(options), (name) => isDeskNow() && Boolean(screens[name]?.panel));

const StackNavigator = (props) => {
  const { render, state, navigation, descriptors, describe } = useNavigationBuilder(routerOf, props);
  return render(<StackView screens={props.screens} {...{ state, navigation, descriptors, describe }} />);
};

/** A stack of these `screens`, which a desk arranges as a page with a panel beside it. */
export default createNavigatorFactory(StackNavigator)();
