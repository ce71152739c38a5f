import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { formatCount, formatMinutes } from '@field-service/rules';
import PDFDocument from 'pdfkit';
import { drawTable, MARGIN } from './document-table.js';
import { HEADERS, printable } from './tables.js';

// The built-in PDF fonts cannot print Turkish, Polish, Greek or Cyrillic.
const fontFile = (name) => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

const ROW_WIDTHS = [105, 125, 80, 100, 65, 125, 170];
const USER_HEADERS = ['User', 'Visits', 'Tasks', 'Completed', 'Average completion', 'Overdue now'];
const USER_WIDTHS = [240, 100, 100, 100, 130, 100];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const dateText = (date) => `${WEEKDAYS[date.getUTCDay()]} ${date.toISOString().slice(0, 16).replace('T', ' ')}`;

const figureCells = (figures) => [
  ...[figures.visitCount, figures.taskCount, figures.tasksCompleted].map(formatCount),
  formatMinutes(figures.averageCompletionMin),
  formatCount(figures.overdue),
];

const drawSummary = (doc, { heading, figures, notice }) => {
  doc
    .font('bold')
    .fontSize(20)
    .text(printable(`${heading.workspace}: field report`))
    .moveDown(0.3);
  doc.font('regular').fontSize(11).text(`${heading.from} to ${heading.to}, times in ${heading.zone}`);
  doc.text(printable(`${heading.region} · ${heading.user}`)).moveDown();
  if (notice) doc.font('bold').text(notice).moveDown();
  figureCells(figures).forEach((figure, index) => {
    doc.font('regular').text(`${USER_HEADERS[index + 1]}: `, { continued: true });
    doc.font('bold').text(figure).moveDown(0.3);
  });
  doc.moveDown();
  const rows = figures.perUser.map((user) => [printable(user.name), ...figureCells(user)]);
  if (rows.length) drawTable(doc, { title: 'Per user', headers: USER_HEADERS, widths: USER_WIDTHS, rows });
};

const numberPages = (doc) => {
  const { count } = doc.bufferedPageRange();
  doc.font('regular').fontSize(8);
  for (let page = 0; page < count; page += 1) {
    doc.switchToPage(page);
    doc.text(`Page ${page + 1} of ${count}`, MARGIN, doc.page.height - MARGIN + 10, { lineBreak: false });
  }
};

export default ({ tables, ...summary }) => {
  const doc = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    margin: MARGIN,
    bufferPages: true,
    info: { Title: `Field report, ${summary.heading.from} to ${summary.heading.to}` },
  });
  const bytes = buffer(doc);
  doc
    .registerFont('regular', fontFile('DejaVuSansCondensed'))
    .registerFont('bold', fontFile('DejaVuSansCondensed-Bold'));
  drawSummary(doc, summary);
  for (const { title, rows } of tables.filter((table) => table.rows.length)) {
    drawTable(doc.addPage(), {
      title: `${title} (${formatCount(rows.length)})`,
      headers: HEADERS,
      widths: ROW_WIDTHS,
      rows: rows.map(([date, ...texts]) => [dateText(date), ...texts]),
    });
  }
  numberPages(doc);
  doc.end();
  return bytes;
};
