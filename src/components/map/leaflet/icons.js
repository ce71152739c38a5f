import L from 'leaflet';
import { colours, fonts, radii, sizes, type } from '../../../theme';
import { mapColours, mapSizes, pinImageOf } from '../../../theme/map';
import { arcsOf, countOf } from '../cluster-look';
import { shiftedBy } from './labels';

const CITY = 200_000;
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

const pinOf = (image) => box({ height: '100%', background: `url("${image.uri ?? image}") center / contain` });

export const imageIcon = (image) => iconOf(pinOf(image), sizes.target);

const ringOf = (marker) => {
  const stops = arcsOf(marker).map(({ colour, end }) => `${colour} 0 ${end * 100}%`);
  const ring = box({ ...ROUND, height: '100%', padding: `${mapSizes.ring}px`, background: `conic-gradient(${stops})` });
  const face = { display: 'grid', placeContent: 'center', font: `12px ${fonts.bold}`, color: colours.cream };
  ring.append(box({ ...ROUND, ...face, height: '100%', background: colours.card }, countOf(marker)));
  if (marker.mix.overdue) {
    const side = `${mapSizes.badge}px`;
    const corner = { position: 'absolute', top: 0, right: 0, width: side, height: side };
    ring.append(box({ ...ROUND, ...corner, border: `2px solid ${colours.card}`, background: colours.danger }));
  }
  return ring;
};

/** A pin or a cluster as `icon`, and the element that holds its name, if it has one. */
export const markerIcon = (marker) => {
  const face = marker.site ? pinOf(pinImageOf(marker.site)) : ringOf(marker);
  const name = marker.name && face.appendChild(caption(marker.name, NAME));
  return { icon: iconOf(face, marker.site ? sizes.target : mapSizes.cluster), name };
};

export const positionIcon = () =>
  iconOf(box({ ...ROUND, height: '100%', background: colours.active, border: `3px solid ${colours.cream}` }), 18);

export const teammateIcon = ({ label }) => {
  const area = box({ height: '100%', display: 'grid', placeContent: 'center' });
  const dot = { width: '18px', height: '18px', border: `3px solid ${colours.card}`, background: colours.cream };
  const tag = { ...shiftedBy([0, 20]), maxWidth: '220px', color: colours.onCream, background: colours.cream };
  area.append(box({ ...ROUND, ...dot }), caption(label, tag));
  return iconOf(area, sizes.target);
};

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
