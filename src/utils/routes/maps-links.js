// Google Maps takes nine waypoints and a destination in one link.
const STOPS_PER_SEGMENT = 10;

const place = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

/** A Google Maps link through the stops. Without an origin it starts from wherever the phone is. */
export const directionsUrl = (stops, origin) => {
  const parameters = {
    api: '1',
    origin: origin && place(origin),
    destination: place(stops.at(-1)),
    waypoints: stops.slice(0, -1).map(place).join('|'),
    travelmode: 'driving',
  };
  const query = Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `https://www.google.com/maps/dir/?${query.join('&')}`;
};

/** Splits a route into `{origin, stops}` parts that each fit one link. Each starts where the last ended. */
export const segmentsOf = (stops, origin = null) =>
  Array.from({ length: Math.ceil(stops.length / STOPS_PER_SEGMENT) }, (_, index) => {
    const first = index * STOPS_PER_SEGMENT;
    return { origin: index ? stops[first - 1] : origin, stops: stops.slice(first, first + STOPS_PER_SEGMENT) };
  });
