import { eastOf, latitudeOf, mercatorY, nearestTo } from './map-bounds';
import { spacedOut } from './map-markers';

const STOP_SPACING_PX = 22;
const TEAMMATE_SPACING_PX = 44;
// A teammate's marker points at them from above or below, so that it leaves the site where they stand in sight.
// Where both sides are crowded it steps a little aside, since a count that is covered cannot be read or tapped.
const TEAMMATE_PLACES = [0, 12, -12, 24, -24].flatMap((right) => [32, -32, 42, -42].map((up) => ({ right, up })));
const CLEAR_PX = { across: 44, up: 31 };

/** The items in view as `{key, x, y, parts}`, with those that would overlap as parts of the first. */
const mergedInView = (items, { west, east, bottom, top, scale }, spacingPx) =>
  spacedOut(
    items
      .map((item) => ({ key: item.key, group: item, x: eastOf(west, item.lng), y: mercatorY(item.lat) }))
      .filter(({ x, y }) => x <= east && y >= bottom && y <= top),
    spacingPx / scale,
  );

export const pointsOfRoute = ({ start, stops, end }) => [start, ...stops, end].filter(Boolean);

/** Each route's line, on the copy of the world that is in view. */
export const routeLines = (routes, middleLng) =>
  routes.map((route) => ({
    key: route.id,
    colour: route.colour,
    points: pointsOfRoute(route).map(({ lat, lng }) => ({ lat, lng: nearestTo(middleLng, lng) })),
  }));

/** The numbered stops and the starts of routes. A start has no number. */
export const stopMarkers = (routes, viewport) => {
  const numbered = routes.flatMap(({ id, colour, stops }) =>
    stops.map((stop, index) => ({ ...stop, key: `stop ${id} ${index}`, colour, number: index + 1 })),
  );
  const starts = routes.flatMap(({ id, colour, start }) =>
    start ? [{ lat: start.lat, lng: start.lng, key: `start ${id}`, colour }] : [],
  );
  return mergedInView([...numbered, ...starts], viewport, STOP_SPACING_PX).map(({ key, x, parts }) => {
    const [{ lat, colour, number, name }] = parts;
    const stops = parts.filter((part) => part.number);
    const more = stops.length > 1 ? `, and ${stops.length - 1} more` : '';
    const label = number ? `Stop ${number}, ${name}${more}` : 'Start of the route';
    const text = number ? `${number}${more && '+'}` : '';
    return { key, label, lat, lng: x, text, colour, stops, name: routes.length === 1 ? name : undefined };
  });
};

export const initialsOf = (name) => {
  const [first, ...rest] = name.trim().split(/\s+/);
  return [first, ...rest.slice(-1)].map((word) => [...word][0].toUpperCase()).join('');
};

/**
 * Teammates by their initials. Those that would overlap share a marker, which is dim if all their fixes are doubtful.
 * It takes the first of TEAMMATE_PLACES that is clear of the `others` and of other teammates, or else the clearest.
 */
export const teammateMarkers = (teammates, viewport, others = []) => {
  if (!teammates.length) return [];
  const { scale } = viewport;
  const taken = others.map(({ lat, lng }) => ({ x: lng, y: mercatorY(lat) }));
  const roomAt = (x, y) =>
    taken.reduce(
      (least, at) => Math.min(least, scale * Math.hypot((at.x - x) / CLEAR_PX.across, (at.y - y) / CLEAR_PX.up)),
      1,
    );
  const placeFor = (x, y) =>
    TEAMMATE_PLACES.map(({ right, up }) => ({ x: x + right / scale, y: y + up / scale, isBelow: up < 0 }))
      .map((place) => ({ ...place, room: roomAt(place.x, place.y) }))
      .reduce((best, place) => (place.room > best.room ? place : best));
  const keyed = teammates.map((teammate) => ({ ...teammate, key: `teammate ${teammate.id}` }));

  return mergedInView(keyed, viewport, TEAMMATE_SPACING_PX).map(({ key, x, y, parts }) => {
    const place = placeFor(x, y);
    taken.push(place);
    const names = parts.map(({ name }) => name);
    return {
      key,
      label: parts.length > 1 ? `${parts.length} teammates: ${names.join(', ')}` : parts[0].label,
      text: `${initialsOf(names[0])}${parts.length > 1 ? `+${parts.length - 1}` : ''}`,
      lat: latitudeOf(place.y),
      lng: place.x,
      isBelow: place.isBelow,
      isDim: parts.every(({ isDoubtful }) => isDoubtful),
      teammates: parts,
    };
  });
};
