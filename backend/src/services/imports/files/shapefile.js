import iconv from 'iconv-lite';
import { parseShp } from 'shpjs';
import { Unreadable } from '../unreadable.js';
import { readDbf } from './dbf.js';
import { featureRows } from './features.js';

const LONGEST_NOTE = 10_000;

/** Calls `onRow` for each feature of the chosen layer, or else the first. Layers are offered as `sheets`. */
export const readShapefile = async (zip, options, onRow) => {
  const sheets = zip.names.filter((name) => /\.shp$/i.test(name)).map((name) => name.slice(0, -'.shp'.length));
  const sheet = options.sheet || sheets[0];
  if (!sheets.includes(sheet)) throw new Unreadable(`The zip has no layer called "${sheet}".`, { sheets });
  const part = (extension) => {
    const name = zip.names.find((one) => one.toLowerCase() === `${sheet}.${extension}`.toLowerCase());
    return name && zip.bytes(name);
  };
  const note = async (extension) => (await part(extension))?.toString('utf8', 0, LONGEST_NOTE).trim();

  const table = await part('dbf');
  if (!table) throw new Unreadable(`The zip lacks ${sheet}.dbf, which holds the names. Zip all of the layer's files.`);
  const stated = ((await note('cpg')) ?? (await note('cst')))?.replace(/^(ANSI |OEM )?(?=\d{3,4}$)/, 'cp');
  const { encoding, propertiesAt } = readDbf(table, options.encoding || (iconv.encodingExists(stated) && stated));
  const rows = featureRows(onRow);
  parseShp(await part('shp')).forEach((geometry, index) => {
    const properties = propertiesAt(index);
    if (properties) rows.add(properties, geometry);
  });
  return { headers: rows.headers(), encoding, sheet, sheets, prj: await note('prj') };
};
