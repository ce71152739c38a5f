// Markers are drawn here once, as SVG, for phones and the browser alike. No user's text goes into the SVG.
import { formatCount } from '@field-service/rules';
import { colours } from '../../theme';
import { mapSizes } from '../../theme/map';

const SIDE = mapSizes.marker;
const RING_RADIUS = 18;
// Even one active site among thousands gets this share of the ring, so that it can be seen.
const LEAST_SHARE = 0.04;
const { card: INK, cream: CREAM } = colours;
const OUTLINED = `stroke="${INK}" stroke-width="2" stroke-linejoin="round"`;

/** The origin is in the middle. */
const svgOf = (...shapes) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}">${shapes.filter(Boolean).join('')}</svg>`;

const disc = (radius, fill) => `<circle r="${radius}" fill="${fill}" ${OUTLINED}/>`;
const solid = (path) => `<path d="${path}" fill="${INK}"/>`;
const line = (path, width = 2.5) =>
  `<path d="${path}" fill="none" stroke="${INK}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** The first `share` of a ring, clockwise from the top. */
const ring = (radius, colour, width, share = 1) => {
  const around = 2 * Math.PI * radius;
  const dashes = `${(share * around).toFixed(1)} ${Math.ceil(around)}`;
  return `<circle r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}" transform="rotate(-90)"/>`;
};

const GLYPHS = {
  clock: line('M0 -7V0L5 3.5'),
  arrow: solid('M-4 -7L7.5 0L-4 7Z'),
  tick: line('M-6 0.5L-2 4.5L6 -4.5', 3),
  cross: line('M-5 -5L5 5M5 -5L-5 5', 3),
  dot: disc(3, INK),
  dash: line('M-6 0H6', 3),
};

const BADGE_SHAPES = {
  overdue: disc(7.5, colours.danger) + line('M0 -3.5V0.5M0 3.6V3.7', 2),
  urgent: disc(7.5, colours.danger) + solid('M1.5 -5.5L-3.5 1H-0.5L-1.5 5.5L3.5 -1H0.5Z'),
  defective: `<path d="M0 -8.5L8.5 7H-8.5Z" fill="${colours.warning}" ${OUTLINED}/>${line('M0 -2.2V1M0 3.9V4', 1.8)}`,
};
const BADGE_CORNERS = { overdue: [1, -1], urgent: [-1, -1], defective: [1, 1] };

const badgesAt = (badges, reach) =>
  badges.map(({ id }) => {
    const [right, down] = BADGE_CORNERS[id];
    return `<g transform="translate(${right * reach} ${down * reach})">${BADGE_SHAPES[id]}</g>`;
  });

export const badgeSvg = ({ id }) => svgOf(`<g transform="scale(1.9)">${BADGE_SHAPES[id]}</g>`);

/** A site's pin. An urgent one has a halo, and a selected one a cream ring. */
export const pinSvg = ({ state, badges = [], selected }) =>
  svgOf(
    badges.some(({ id }) => id === 'urgent') &&
      `<circle r="22.5" fill="${colours.danger}" fill-opacity="0.35" stroke="${colours.danger}" stroke-width="1.5"/>`,
    selected && disc(20, CREAM),
    disc(15, colours[state.colour]),
    GLYPHS[state.glyph],
    ...badgesAt(badges, 12),
  );

/** The arcs of a cluster's ring, each with the share of the ring at which it ends. */
export const arcsOf = ({ mix, count, region }) => {
  if (region) return [{ colour: region.colour ?? colours.meta, end: 1 }];
  const shareOf = (part) => LEAST_SHARE + (part.count / count) * (1 - LEAST_SHARE * mix.length);
  let end = 0;
  return mix.map((part) => ({ colour: colours[part.state.colour], end: (end += shareOf(part)) }));
};

/** A cluster is cream when all its sites are selected. When some are, so is that share of an outer ring. */
const clusterFace = (marker) => {
  const { count, selected, badges } = marker;
  const isWhole = selected === count;
  // Each arc starts at the top, and the shorter ones are drawn over the longer.
  const arcs = arcsOf(marker).map(({ colour, end }) => ring(RING_RADIUS, colour, 4, end));
  return {
    svg: svgOf(
      disc(RING_RADIUS + 2, isWhole ? CREAM : INK),
      ...arcs.reverse(),
      selected && ring(RING_RADIUS + 4.5, CREAM, 3, Math.max(2 * LEAST_SHARE, selected / count)),
      ...badgesAt(badges, 15),
    ),
    text: count < 10_000 ? formatCount(count) : `${Math.floor(count / 1000)}k`,
    ink: isWhole ? INK : CREAM,
  };
};

const stopFace = ({ text, colour = CREAM }) => ({
  svg: text ? svgOf(disc(13, colour)) : svgOf(disc(11, colour), solid('M0 -6L6 0H4V5H-4V0H-6Z')),
  text,
  ink: INK,
});

const teammateFace = ({ text, isDim, isBelow, teammates }) => {
  const half = teammates.length > 1 ? 11 : 5;
  const balloon = `M${-half} -12H${half}a12 12 0 0 1 0 24H5L0 21L-5 12H${-half}a12 12 0 0 1 0 -24Z`;
  const paint = isDim
    ? `fill="${INK}" stroke="${colours.meta}" stroke-width="1.5" stroke-dasharray="3 2"`
    : `fill="${CREAM}" ${OUTLINED}`;
  return {
    svg: svgOf(`<path d="${balloon}" ${paint} transform="rotate(${isBelow ? 180 : 0})"/>`),
    text,
    ink: isDim ? colours.meta : INK,
  };
};

const pictureOf = (marker) => {
  if (marker.teammates) return { ...teammateFace(marker), rank: 3 };
  if (marker.stops) return { ...stopFace(marker), rank: 2 };
  return { ...(marker.site ? { svg: pinSvg(marker), text: '' } : clusterFace(marker)), rank: 1 };
};

/** How any marker looks: an `svg`, with `text` over its middle in `ink` at `fontSize`. Higher `rank`s lie on top. */
export const faceOf = (marker) => {
  const picture = pictureOf(marker);
  return { ...picture, fontSize: picture.text.length > 4 ? 11 : 12 };
};

/** Text that changes whenever a marker has to be drawn again. */
export const lookOf = ({ label, name, region, colour, isDim, isBelow }) =>
  [label, name, region?.colour, colour, isDim, isBelow].join();

/** The pin of the one site that a form or a site's page shows. */
export const CHOSEN_FACE = { svg: svgOf(disc(15, CREAM), GLYPHS.dot), text: '' };
