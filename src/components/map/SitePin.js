import { badgesOf, stateAt } from '../../utils/map/colourings';
import { pinSvg } from './marker-faces';
import MarkerImage from './MarkerImage';

/** A site's pin, for use off the map. */
const SitePin = ({ site, size }) => (
  <MarkerImage svg={pinSvg({ state: stateAt(site), badges: badgesOf(site) })} size={size} />
);

export default SitePin;
