import iconv from 'iconv-lite';
import { orUnreadable, Unreadable } from '../unreadable.js';
import { readCsv } from './csv.js';
import { readGeoJson } from './geojson.js';
import { readGpx } from './gpx.js';
import { readKml } from './kml.js';
import { declaredEncodingOf } from './xml.js';
import { openZip } from './zip.js';

const START_BYTES = 8_192;
const ZIP = '504b0304';
const REFUSED_SIGNATURES = {
  d0cf11e0: 'This is an old or password-protected Excel file. Save it as XLSX or CSV.',
  '0000270a': 'This is one part of a Shapefile. Zip it with its .dbf and .prj files, and choose the zip.',
  '53514c69': 'This is a GeoPackage or another database. Export the layer as GeoJSON or a Shapefile.',
};

const damaged = (format) => `This ${format} file is damaged or cut short. Export it again.`;

// The readers of workbooks and Shapefiles load large libraries, which most files do not need.
const readZip = async (bytes, options, onRow) => {
  const zip = await openZip(bytes);
  if (zip.names.includes('xl/workbook.xml')) return (await import('./xlsx.js')).readXlsx(zip, options, onRow);
  if (zip.names.some((name) => /\.shp$/i.test(name))) {
    const { readShapefile } = await import('./shapefile.js');
    return orUnreadable(damaged('zip'), () => readShapefile(zip, options, onRow));
  }
  const kml = zip.names.find((name) => /\.kml$/i.test(name));
  if (kml) return orUnreadable(damaged('KMZ'), async () => readKml(await zip.stream(kml), onRow));
  throw new Unreadable(
    'This zip is not an XLSX workbook, and holds no Shapefile or KML. Save the sites as XLSX or CSV.',
  );
};

/**
 * Tells a file's format from its contents, and calls `onRow(number, cells)` for each of its rows. Returns what else it
 * knows: any of `encoding`, `sheet` and `sheets`, and for a GIS file its `headers` and its `crs` or `prj`.
 */
export const readRows = (bytes, options, onRow) => {
  const signature = bytes.toString('hex', 0, 4);
  if (REFUSED_SIGNATURES[signature]) throw new Unreadable(REFUSED_SIGNATURES[signature]);
  if (signature === ZIP) {
    const message = 'This file is not a readable Excel workbook or zip. Save it again as XLSX or CSV.';
    return orUnreadable(message, () => readZip(bytes, options, onRow));
  }
  const isWide = declaredEncodingOf(bytes) === 'utf-16';
  const start = iconv.decode(bytes.subarray(0, START_BYTES), isWide ? 'utf-16' : 'utf-8').trimStart();
  if (/^\{\s*"/.test(start)) {
    const message = 'This is not a whole GeoJSON file of features. Export it again.';
    return orUnreadable(message, () => readGeoJson(bytes, onRow));
  }
  if (!/^<([?!]|(\w+:)?(kml|gpx|html))/i.test(start)) return readCsv(bytes, options, onRow);
  if (/<(\w+:)?kml\b/.test(start)) return orUnreadable(damaged('KML'), () => readKml([bytes], onRow));
  if (/<(\w+:)?gpx\b/.test(start)) return orUnreadable(damaged('GPX'), () => readGpx([bytes], onRow));
  throw new Unreadable('This is a web page, or XML other than KML and GPX. Save the sites as XLSX or CSV.');
};
