import { Linking } from 'react-native';
import { directionsUrl } from '../../utils/routes/maps-links';
import { warn } from './toast';

/** Opens Google Maps through the stops, and resolves to whether it opened. */
export const openSegment = async ({ stops, origin }) => {
  try {
    await Linking.openURL(directionsUrl(stops, origin));
    return true;
  } catch {
    warn('Google Maps could not be opened. Install it or a browser, then try again.');
    return false;
  }
};

export const navigateTo = (location) => openSegment({ stops: [location] });
