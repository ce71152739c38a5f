import { buffer } from 'node:stream/consumers';
import { formatCount, writePoint } from '@field-service/rules';
import { drawFooters } from '../pdf/footers.js';
import { LeanDocument } from '../pdf/lean-document.js';
import { penOf } from '../pdf/pen.js';
import { isolated } from '../pdf/runs.js';
import { drawTable, MARGIN } from '../pdf/table.js';
import { printable } from '../printable.js';
import { imagePainterOf } from './document-photos.js';
import { sectionsOf } from './entries.js';

const LEADING = 1.4;
const GAP = 10;
const CAPTION_SIZE = 8;
const [PHOTOS_IN_A_ROW, PHOTO_HEIGHT] = [3, 125];
// A heading, or a table's header, is never the last thing on its page.
const ROOM_FOR_A_START = 80;
const ANSWERS = { title: 'Checklist', headers: ['Check', 'Answer', 'Earlier at this site'], widths: [220, 173, 130] };

/** Writes down the pages, and turns them as they fill. */
const flowOf = (sheet) => {
  const { doc, regular } = sheet;
  const width = doc.page.width - 2 * MARGIN;
  const paint = imagePainterOf(doc);
  let y = MARGIN;

  const makeRoom = (height) => {
    if (y + height <= doc.page.height - MARGIN) return;
    doc.addPage();
    y = MARGIN;
  };

  const drawPhoto = ({ image, caption }, column) => {
    const boxWidth = (width + GAP) / PHOTOS_IN_A_ROW - GAP;
    const left = MARGIN + column * (boxWidth + GAP);
    doc.rect(left, y, boxWidth, PHOTO_HEIGHT).fill('#f2f2f2').fillColor('black');
    const excuse = paint(image, left, y, [boxWidth, PHOTO_HEIGHT]);
    if (excuse)
      regular.draw(regular.wrap(excuse, CAPTION_SIZE, boxWidth - 2 * GAP), CAPTION_SIZE, left + GAP, y + GAP, GAP);
    const lines = regular.wrap(printable(caption), CAPTION_SIZE, boxWidth).slice(0, 2);
    regular.draw(lines, CAPTION_SIZE, left, y + PHOTO_HEIGHT + 2, GAP);
  };

  return {
    start() {
      y += GAP;
      makeRoom(ROOM_FOR_A_START);
    },
    write(pen, size, text) {
      for (const line of pen.wrap(printable(text), size, width)) {
        makeRoom(size * LEADING);
        pen.draw([line], size, MARGIN, y);
        y += size * LEADING;
      }
    },
    table(rows) {
      makeRoom(ROOM_FOR_A_START);
      y =
        drawTable(sheet, { ...ANSWERS, titleSize: 9, rows: rows.map((row) => row.map(printable)) }, y + GAP / 2) +
        GAP / 2;
    },
    photos(photos) {
      for (let first = 0; first < photos.length; first += PHOTOS_IN_A_ROW) {
        y += GAP / 2;
        makeRoom(PHOTO_HEIGHT + 2 * GAP);
        photos.slice(first, first + PHOTOS_IN_A_ROW).forEach(drawPhoto);
        y += PHOTO_HEIGHT + 2 * GAP;
      }
    },
  };
};

/** Lays out the contents of a site's record, and resolves to the PDF's bytes. */
export default (contents) => {
  const { site, workspace, from, to, zone } = contents;
  const doc = new LeanDocument({ size: 'A4', info: { Title: `${site.name}, ${from} to ${to}` } });
  const bytes = buffer(doc);
  const [regular, bold] = [penOf(doc, 'regular'), penOf(doc, 'bold')];
  const flow = flowOf({ doc, regular, bold });

  flow.write(bold, 20, `${isolated(site.name)}: site record`);
  flow.write(
    regular,
    10,
    [site.code, site.type, site.address, writePoint(site)].filter(Boolean).map(isolated).join(' · '),
  );
  flow.write(regular, 10, `${isolated(workspace)} · ${from} to ${to}, times in ${zone}`);
  for (const { title, entries } of sectionsOf(contents)) {
    flow.start();
    flow.write(bold, 15, `${title} (${formatCount(entries.length)})`);
    if (!entries.length) flow.write(regular, 9, 'None in these days.');
    for (const { heading, lines, rows, photos } of entries) {
      flow.start();
      flow.write(bold, 11, heading);
      lines.filter(Boolean).forEach((line) => flow.write(regular, 9, line));
      if (rows?.length) flow.table(rows);
      flow.photos(photos);
    }
  }
  drawFooters({ doc, regular, bold }, { name: printable(site.name) });
  doc.end();
  return bytes;
};
