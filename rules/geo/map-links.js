const LONGEST_LINK = 8_000;
const NUMBER = String.raw`-?\d{1,3}(?:\.\d+)?`;
const PAIR = String.raw`\+?(${NUMBER}),\+*(${NUMBER})(?![\d.])`;

const patternOf = (source) => new RegExp(source, 'gi');
const MARKED_PLACE = patternOf(`!3d(${NUMBER})!4d(${NUMBER})`);
const STOP_LONGITUDE_FIRST = patternOf(`!2m2!1d(${NUMBER})!2d(${NUMBER})`);
const WHOLE_PAIR = patternOf(`^'?(?:loc:)?${PAIR}'?$`);
// The place that is marked comes before the point asked for, and that before the centre of the view.
const PLACE_PATTERNS = [
  MARKED_PLACE,
  patternOf(`[?&]mlat=(${NUMBER})&mlon=(${NUMBER})`),
  patternOf(`[?&](?:q|query|coordinate)=(?:loc:|[^&@]{0,200}@)?${PAIR}`),
  patternOf(`(?:/place/|/search/|^geo:(?!0,0\\?))${PAIR}`),
  patternOf(`(?:[?&](?:ll|center)=|@)${PAIR}`),
];

const pointsIn = (text, pattern) =>
  Array.from(text.matchAll(pattern), ([, lat, lng]) => ({ lat: Number(lat), lng: Number(lng) }));

const lastPointIn = (text, pattern) => pointsIn(text, pattern).at(-1) ?? null;

// Each stop in the path is a point or a name. The link's data gives the points of the named ones, in order.
const destinationOfPath = (path) => {
  const stops = path
    .split('?')[0]
    .split('/')
    .filter((part) => part && !/^(@|\w+=)/.test(part));
  const written = stops.map((stop) => lastPointIn(stop, WHOLE_PAIR));
  if (written.at(-1)) return written.at(-1);
  const named = pointsIn(path, STOP_LONGITUDE_FIRST);
  const last = named.length >= written.filter((point) => !point).length && named.at(-1);
  return last ? { lat: last.lng, lng: last.lat } : null;
};

export const isMapLink = (text) => /^(https?:|geo:|www\.|maps\.|google\.)/i.test(text);

/** The place that a map link means, or null. For directions that is the destination, never the start or the view. */
export const pointOfLink = (text) => {
  if (text.length > LONGEST_LINK) return null;
  const link = text
    .replace(/%2C/gi, ',')
    .replace(/%3A/gi, ':')
    .replace(/%20|%2B| /gi, '+');
  const destination = /[?&](?:destination|daddr)=([^&#]*)/i.exec(link)?.[1];
  if (destination) return lastPointIn(destination.split(/\+to:|@/).at(-1), WHOLE_PAIR);
  const [, directions] = link.split('/dir/');
  if (directions) return destinationOfPath(directions);
  return PLACE_PATTERNS.map((pattern) => lastPointIn(link, pattern)).find(Boolean) ?? null;
};
