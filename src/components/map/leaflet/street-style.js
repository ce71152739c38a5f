// How the layers of a Protomaps version 4 base map are drawn, in our colours.
import {
  CenteredTextSymbolizer,
  exp,
  GeomType,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
} from 'protomaps-leaflet';
import { fonts } from '../../../theme';
import { mapColours } from '../../../theme/map';

const GREEN = ['park', 'forest', 'wood', 'grass', 'scrub', 'nature_reserve', 'golf_course', 'cemetery', 'pitch'];
const WORKS = ['industrial', 'railway', 'aerodrome', 'hospital', 'school', 'university'];

const ofKind =
  (...kinds) =>
  (zoom, { props }) =>
    kinds.includes(props.kind);
const isArea = (zoom, { geomType }) => geomType === GeomType.Polygon;
const isLine = (zoom, { geomType }) => geomType === GeomType.Line;
const isAccessRoad = (zoom, { props }) => ['service', 'track'].includes(props.kind_detail);
const isStreet = (zoom, feature) => feature.props.kind === 'minor_road' && !isAccessRoad(zoom, feature);
const isPath = (zoom, { props }) => props.kind === 'path' && !['sidewalk', 'crossing'].includes(props.kind_detail);

const area = (dataLayer, fill, filter, minzoom) => ({
  dataLayer,
  filter,
  minzoom,
  symbolizer: new PolygonSymbolizer({ fill }),
});
const line = (dataLayer, filter, minzoom, look) => ({
  dataLayer,
  filter,
  minzoom,
  symbolizer: new LineSymbolizer(look),
});

/** A road that appears as a hairline at `minzoom`, and is `width` points wide at zoom 18. */
const road = (filter, color, minzoom, width) => {
  // prettier-ignore
  const widths = exp(1.6, [[minzoom, 0.6], [18, width], [20, 2 * width]]);
  return line('roads', filter, minzoom, { color, width: widths, lineCap: 'round', lineJoin: 'round' });
};

export const paintRules = [
  area('earth', mapColours.land, isArea),
  area('landuse', mapColours.works, ofKind(...WORKS)),
  area('landuse', mapColours.park, ofKind(...GREEN)),
  area('water', mapColours.water, isArea),
  line('water', isLine, 13, { color: mapColours.water, width: 1.5 }),
  area('buildings', mapColours.building, isArea, 15),
  line('roads', isPath, 16, { color: mapColours.path, width: 0.6 }),
  road(isAccessRoad, mapColours.street, 15, 5),
  road(isStreet, mapColours.street, 12, 14),
  road(ofKind('major_road'), mapColours.mainRoad, 9, 20),
  road(ofKind('highway'), mapColours.motorway, 6, 22),
  line('roads', ofKind('rail'), 11, { color: mapColours.rail, width: 0.8 }),
];

const lettering = (size, fill) => ({ font: `${size}px ${fonts.regular}, sans-serif`, fill, stroke: mapColours.halo });

const roadNames = (filter, minzoom) => ({
  dataLayer: 'roads',
  filter,
  minzoom,
  symbolizer: new LineLabelSymbolizer({
    ...lettering(12, mapColours.streetName),
    width: 3,
    labelProps: ['name', 'ref'],
    position: LineLabelPlacement.Center,
  }),
});

export const labelRules = [
  roadNames(ofKind('highway', 'major_road'), 13),
  roadNames(ofKind('minor_road'), 15),
  {
    dataLayer: 'buildings',
    minzoom: 18,
    filter: ofKind('address'),
    symbolizer: new CenteredTextSymbolizer({
      ...lettering(10, mapColours.houseNumber),
      width: 1,
      labelProps: ['addr_housenumber'],
    }),
  },
];
