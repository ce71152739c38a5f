import { buffer } from 'node:stream/consumers';
import { formatCount } from '@field-service/rules/text.js';
import { drawFooters } from '../pdf/footers.js';
import { LeanDocument } from '../pdf/lean-document.js';
import { penOf } from '../pdf/pen.js';
import { drawTable, MARGIN } from '../pdf/table.js';

const LEADING = 1.5;
const GAP = 12;
const FACT_LEFT = 130;
const WIDTHS = {
  Figures: [240, 140, 140, 250],
  'Per user': [120, 46, 46, 60, 54, 56, 60, 84, 72, 88, 84],
  Visits: [104, 100, 60, 76, 56, 96, 112, 52, 50, 64],
  Tasks: [76, 72, 56, 60, 50, 72, 66, 46, 50, 60, 54, 54, 54],
};
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const timeText = (date, separator) => date.toISOString().slice(0, 16).replace('T', separator);

const cellText = (cell) => {
  if (cell instanceof Date) return timeText(cell, ', ');
  return typeof cell === 'number' ? formatCount(cell) : (cell ?? '');
};

const rowTexts = ([date, ...cells]) => [`${WEEKDAYS[date.getUTCDay()]} ${timeText(date, ' ')}`, ...cells.map(cellText)];

const drawSummary = (sheet, { printedTitle, facts, notice, figures, perUser }) => {
  const { doc, regular, bold } = sheet;
  let y = MARGIN;
  const write = (pen, size, text, left = MARGIN) => {
    const lines = pen.wrap(text, size, doc.page.width - MARGIN - left);
    pen.draw(lines, size, left, y, size * LEADING);
    return lines.length * size * LEADING;
  };
  const drawFigures = (table, top) => {
    const rows = table.rows.map((cells) => cells.map(({ text }) => text));
    return drawTable(sheet, { ...table, widths: WIDTHS[table.title], rows }, top);
  };
  y += write(bold, 20, printedTitle) + GAP;
  for (const [label, value] of facts) {
    write(regular, 11, label);
    y += write(bold, 11, value, FACT_LEFT);
  }
  y += GAP;
  if (notice) y += write(bold, 11, notice) + GAP;
  y = drawFigures(figures, y);
  if (perUser.rows.length) drawFigures(perUser, y + GAP);
};

export default async (arriving, readSummary) => {
  const tables = [];
  for await (const table of arriving) tables.push(table);
  const summary = await readSummary();
  const doc = new LeanDocument({ size: 'A4', layout: 'landscape', info: { Title: summary.title } });
  const bytes = buffer(doc);
  const sheet = { doc, regular: penOf(doc, 'regular'), bold: penOf(doc, 'bold') };
  drawSummary(sheet, summary);
  for (const { title, headers, rows } of tables.filter((table) => table.rows.length)) {
    doc.addPage();
    const counted = `${title} (${formatCount(rows.length)})`;
    drawTable(sheet, { title: counted, headers, widths: WIDTHS[title], rows: rows.map(rowTexts) });
  }
  drawFooters(sheet, { remedy: 'The Excel export has them.' });
  doc.end();
  return bytes;
};
