import Button from '../../components/Button';
import Text from '../../components/Text';
import { openSegment } from '../../services/platform/directions';
import { useBasket } from '../../stores/basket.store';
import { segmentsOf } from '../../utils/routes/maps-links';

/** Opens what is left of the route in Google Maps a segment at a time. Changing the route starts the count again. */
const SegmentButtons = ({ plan }) => {
  const stops = plan.remaining;
  const isResumed = stops.length < plan.stops.length;
  const start = isResumed ? null : plan.start;
  const routeKey = [start?.lat, start?.lng, ...stops.map(({ id }) => id)].join();
  const opened = useBasket(({ progress }) => (progress?.routeKey === routeKey ? progress.opened : 0));
  const segments = segmentsOf(stops, start);
  const hasNext = opened > 0 && opened < segments.length;
  const open = async (index) => {
    if (await openSegment(segments[index])) useBasket.setState({ progress: { routeKey, opened: index + 1 } });
  };
  if (!stops.length)
    return (
      <Text kind="strong" centred>
        Every stop is done.
      </Text>
    );
  return (
    <>
      {hasNext && <Button title="Next segment" icon="play-skip-forward" onPress={() => open(opened)} />}
      <Button
        title={isResumed ? 'Resume in Google Maps' : 'Start in Google Maps'}
        icon="navigate"
        look={hasNext ? 'secondary' : 'main'}
        onPress={() => open(0)}
      />
      {segments.length > 1 && (
        <Text kind="caption" centred>
          {opened
            ? `Segment ${opened} of ${segments.length} opened.`
            : `Google Maps opens this route in ${segments.length} segments.`}
        </Text>
      )}
    </>
  );
};

export default SegmentButtons;
