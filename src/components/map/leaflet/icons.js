import L from 'leaflet';
import { colours, fonts, radii, tint, type } from '../../../theme';
import { mapColours, mapSizes } from '../../../theme/map';
import { addressOfSvg } from '../svg-address';
import { shiftedBy } from './labels';

const CITY = 200_000;
const HALO = 18;
const ROUND = { borderRadius: '50%', boxSizing: 'border-box' };
const NAME = { maxWidth: `${mapSizes.caption.width}px` };

// Names are set as text, never as HTML.
const box = (style, text = '') => {
  const element = document.createElement('div');
  Object.assign(element.style, style);
  element.textContent = text;
  return element;
};

const iconOf = (html, side) => L.divIcon({ html, className: '', iconSize: [side, side] });

export const caption = (text, style) =>
  box(
    {
      padding: '0 5px',
      borderRadius: `${radii.badge}px`,
      boxSizing: 'border-box',
      overflow: 'hidden',
      textOverflow: 'ellipsis',
      whiteSpace: 'nowrap',
      pointerEvents: 'none',
      font: `${type.caption.fontSize}px/${mapSizes.caption.height}px ${fonts.regular}`,
      color: colours.cream,
      background: colours.card,
      ...style,
    },
    text,
  );

/** A marker's face as `icon`, and the element that holds its `name`, if it has one. */
export const markerIcon = ({ svg, text, ink, fontSize }, name) => {
  const centred = { height: '100%', display: 'grid', placeContent: 'center' };
  const lettering = text && { font: `${fontSize}px ${fonts.bold}`, color: ink };
  const face = box({ ...centred, ...lettering, background: `url("${addressOfSvg(svg)}") center / contain` }, text);
  return { icon: iconOf(face, mapSizes.marker), name: name && face.appendChild(caption(name, NAME)) };
};

/** It lies under the markers, so its halo reaches past one that stands on the same spot. */
export const positionIcon = () =>
  iconOf(
    box({
      ...ROUND,
      height: '100%',
      background: colours.active,
      border: `3px solid ${colours.cream}`,
      boxShadow: `0 0 0 ${HALO}px ${tint(colours.active)}`,
      outline: `1.5px solid ${colours.active}`,
      outlineOffset: `${HALO}px`,
    }),
    18,
  );

export const townIcon = ({ name, population }, shift) =>
  iconOf(
    caption(name, {
      ...NAME,
      ...shiftedBy(shift),
      color: population >= CITY ? mapColours.city : mapColours.town,
      background: 'none',
      textShadow: `0 0 2px ${mapColours.water}, 0 0 3px ${mapColours.water}`,
    }),
    0,
  );
