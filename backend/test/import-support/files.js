import { crc32 } from 'node:zlib';
import ExcelJS from 'exceljs';
import iconv from 'iconv-lite';

const bytesWith = (length, fill) => {
  const bytes = Buffer.alloc(length);
  fill(bytes);
  return bytes;
};

/** A zip of these contents, by name, stored without compression. */
export const zipOf = (contents) => {
  const [parts, directory] = [[], []];
  let offset = 0;
  for (const [name, content] of Object.entries(contents)) {
    const data = Buffer.from(content);
    const headerOf = (length, signature, crcAt) =>
      bytesWith(length, (bytes) => {
        bytes.write(signature);
        [crc32(data), data.length, data.length].forEach((value, index) =>
          bytes.writeUInt32LE(value, crcAt + 4 * index),
        );
        bytes.writeUInt16LE(name.length, crcAt + 12);
      });
    const entry = headerOf(46, 'PK\x01\x02', 16);
    entry.writeUInt32LE(offset, 42);
    directory.push(entry, Buffer.from(name));
    parts.push(headerOf(30, 'PK\x03\x04', 14), Buffer.from(name), data);
    offset += 30 + name.length + data.length;
  }
  const end = bytesWith(22, (bytes) => {
    bytes.write('PK\x05\x06');
    bytes.writeUInt16LE(directory.length / 2, 10);
    bytes.writeUInt32LE(offset, 16);
  });
  return Buffer.concat([...parts, ...directory, end]);
};

/** The .shp and .dbf of a layer of points, each `[x, y, name, built]`, with names in the DOS code page 850. */
export const layerOf = (points) => {
  const shapes = points.map(([x, y], index) =>
    bytesWith(28, (bytes) => {
      bytes.writeInt32BE(index + 1, 0);
      bytes.writeInt32BE(10, 4);
      bytes.writeInt32LE(1, 8);
      bytes.writeDoubleLE(x, 12);
      bytes.writeDoubleLE(y, 20);
    }),
  );
  const tableHeader = bytesWith(97, (bytes) => {
    bytes.writeUInt32LE(points.length, 4);
    bytes.writeUInt16LE(97, 8);
    bytes.writeUInt16LE(29, 10);
    bytes.write('NAME\0\0\0\0\0\0\0C\0\0\0\0\x14', 32);
    bytes.write('BUILT\0\0\0\0\0\0D\0\0\0\0\x08', 64);
    bytes.write('\r', 96);
  });
  const records = points.map(([, , name, built]) => iconv.encode(` ${name.padEnd(20)}${built}`, 'cp850'));
  return {
    'sites.shp': Buffer.concat([bytesWith(100, (bytes) => bytes.writeInt32LE(1, 32)), ...shapes]),
    'sites.dbf': Buffer.concat([tableHeader, ...records]),
  };
};

/** A workbook of one sheet with these rows, after `adjust(sheet)`. */
export const sheetOf = async (rows, adjust) => {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Sites');
  sheet.addRows(rows);
  adjust(sheet);
  return workbook.xlsx.writeBuffer();
};

/** A workbook with these merged ranges. It is written by hand, since ExcelJS takes minutes over large or many ones. */
export const mergedSheetOf = (rows, ranges) => {
  const rowOf = (cells) => `<row>${cells.map((cell) => `<c t="inlineStr"><is><t>${cell}</t></is></c>`).join('')}</row>`;
  const merges = ranges.map((range) => `<mergeCell ref="${range}"/>`).join('');
  return zipOf({
    'xl/workbook.xml': '<workbook><sheets><sheet name="Sites" r:id="1"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels':
      '<Relationships><Relationship Id="1" Type="worksheet" Target="s.xml"/></Relationships>',
    'xl/s.xml': `<worksheet><sheetData>${rows.map(rowOf).join('')}</sheetData><mergeCells>${merges}</mergeCells></worksheet>`,
  });
};
