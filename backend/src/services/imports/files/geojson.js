import iconv from 'iconv-lite';
import { featureRows } from './features.js';
import { declaredEncodingOf } from './xml.js';

/** Calls `onRow` for each feature. Returns the `headers`, and the `crs` if the file names one, as older ones may. */
export const readGeoJson = (bytes, onRow) => {
  const json = JSON.parse(iconv.decode(bytes, declaredEncodingOf(bytes)));
  const rows = featureRows(onRow);
  for (const { id, properties, geometry } of json.type === 'Feature' ? [json] : json.features) {
    rows.add([...Object.entries(properties ?? {}), ...(id === undefined ? [] : [['id', id]])], geometry);
  }
  const code = /EPSG.{0,20}?(\d{4,6})$/i.exec(json.crs?.properties?.name)?.[1];
  return { headers: rows.headers(), crs: code && `EPSG:${code}` };
};
