import { pinSvg } from '../../components/map/marker-faces';
import MarkerImage from '../../components/map/MarkerImage';
import { useColouring } from '../../hooks/useColouring';
import { useReady } from '../../hooks/useLocal';
import { useSiteFilters } from '../../stores/site-filters.store';
import { badgesOf, stateAt } from '../../utils/map/colourings';

const Pin = ({ site, size, colouring }) => (
  <MarkerImage svg={pinSvg({ state: stateAt(site, colouring), badges: badgesOf(site) })} size={size} />
);

const RecolouredPin = (props) => <Pin {...props} colouring={useColouring()} />;

/** A site's pin as the Map tab colours it, for use in lists. By task status, a row need not follow any programme. */
const SitePin = (props) => {
  const [isReady, isByStatus] = [useReady(), useSiteFilters(({ colourBy }) => colourBy === 'status')];
  return isReady && isByStatus ? <Pin {...props} /> : <RecolouredPin {...props} />;
};

export default SitePin;
