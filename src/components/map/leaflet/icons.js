import { formatCount, TASK_STATUSES } from '@field-service/rules';
import L from 'leaflet';
import { colours, fonts, sizes, type } from '../../../theme';
import { mapSizes, pinImageOf } from '../../../theme/map';

const box = (style, text = '') => {
  const element = document.createElement('div');
  Object.assign(element.style, style);
  element.textContent = text;
  return element;
};

const iconOf = (html, side) => L.divIcon({ html, className: '', iconSize: [side, side] });

const caption = (text) =>
  box(
    {
      position: 'absolute',
      top: '88%',
      left: '50%',
      transform: 'translateX(-50%)',
      maxWidth: '110px',
      padding: '0 4px',
      borderRadius: '4px',
      overflow: 'hidden',
      textOverflow: 'ellipsis',
      whiteSpace: 'nowrap',
      pointerEvents: 'none',
      fontSize: `${type.caption.fontSize}px`,
      color: colours.cream,
      background: colours.card,
    },
    text,
  );

export const imageIcon = (image, name) => {
  const pin = box({ height: '100%', background: `url("${image.uri ?? image}") center / contain` });
  if (name) pin.append(caption(name));
  return iconOf(pin, sizes.target);
};

const ringOf = ({ mix, sites }) => {
  let before = 0;
  const stops = TASK_STATUSES.map((status) => {
    before += mix[status];
    return `${colours[status]} 0 ${(before / sites.length) * 100}%`;
  });
  return `conic-gradient(${stops.join()})`;
};

const clusterIcon = (marker) => {
  const round = { height: '100%', borderRadius: '50%', boxSizing: 'border-box' };
  const ring = box({ ...round, padding: `${mapSizes.ring}px`, background: marker.colour ?? ringOf(marker) });
  const face = { display: 'grid', placeContent: 'center', font: `12px ${fonts.bold}`, color: colours.cream };
  ring.append(box({ ...round, ...face, background: colours.card }, formatCount(marker.sites.length)));
  if (marker.name) ring.append(caption(marker.name));
  return iconOf(ring, mapSizes.cluster);
};

export const markerIcon = (marker, named) =>
  marker.site ? imageIcon(pinImageOf(marker.site), named && marker.site.name) : clusterIcon(marker);

export const positionIcon = () => {
  const dot = { height: '100%', borderRadius: '50%', boxSizing: 'border-box', background: colours.active };
  return iconOf(box({ ...dot, border: `3px solid ${colours.cream}` }), 18);
};

export const teammateIcon = ({ label }) => {
  const area = box({ height: '100%', display: 'grid', placeContent: 'center' });
  const tag = caption(label);
  Object.assign(tag.style, { top: '75%', maxWidth: '220px', color: colours.onCream, background: colours.cream });
  const dot = { width: '12px', height: '12px', borderRadius: '50%', border: `3px solid ${colours.card}` };
  area.append(box({ ...dot, background: colours.cream }), tag);
  return iconOf(area, sizes.target);
};
