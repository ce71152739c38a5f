import { Dimensions, useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

export const isDeskNow = () => Dimensions.get('window').width >= sizes.desk;

/** Whether the window has room for side navigation, tables and a panel. */
export const useIsDesk = () => useWindowDimensions().width >= sizes.desk;
