import { buffer } from 'node:stream/consumers';
import { formatCount, formatMinutes } from '@field-service/rules';
import PDFDocument from 'pdfkit';
import { drawTable, MARGIN } from './document-table.js';
import { MISSING, penOf } from './document-text.js';
import { HEADERS, printable } from './tables.js';

const LEADING = 1.5;
const GAP = 12;
const FIGURE_LEFT = 170;
const MISSING_KEY = `${MISSING} marks characters that this PDF's font lacks. The Excel export has them.`;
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

const drawSummary = (sheet, { heading, figures, notice }) => {
  const { doc, regular, bold } = sheet;
  let y = MARGIN;
  const write = (pen, size, text, left = MARGIN) => {
    const lines = pen.wrap(printable(text), size, doc.page.width - MARGIN - left);
    pen.draw(lines, size, left, y, size * LEADING);
    return lines.length * size * LEADING;
  };
  y += write(bold, 20, `${heading.workspace}: field report`);
  y += write(regular, 11, `${heading.from} to ${heading.to}, times in ${heading.zone}`);
  y += write(regular, 11, `${heading.region} · ${heading.user}`) + GAP;
  if (notice) y += write(bold, 11, notice) + GAP;
  figureCells(figures).forEach((figure, index) => {
    write(regular, 11, USER_HEADERS[index + 1]);
    y += write(bold, 11, figure, FIGURE_LEFT);
  });
  const rows = figures.perUser.map((user) => [printable(user.name), ...figureCells(user)]);
  if (rows.length) drawTable(sheet, { title: 'Per user', headers: USER_HEADERS, widths: USER_WIDTHS, rows }, y + GAP);
};

const drawFooters = ({ doc, regular, bold }) => {
  const { count } = doc.bufferedPageRange();
  const key = regular.missedAny || bold.missedAny ? ` · ${MISSING_KEY}` : '';
  for (let page = 0; page < count; page += 1) {
    doc.switchToPage(page);
    regular.draw(regular.wrap(`Page ${page + 1} of ${count}${key}`, 8), 8, MARGIN, doc.page.height - MARGIN + 10);
  }
};

export default ({ tables, ...summary }) => {
  const doc = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    bufferPages: true,
    info: { Title: `Field report, ${summary.heading.from} to ${summary.heading.to}` },
  });
  const bytes = buffer(doc);
  const sheet = { doc, regular: penOf(doc, 'regular'), bold: penOf(doc, 'bold') };
  drawSummary(sheet, summary);
  for (const { title, rows } of tables.filter((table) => table.rows.length)) {
    doc.addPage();
    drawTable(sheet, {
      title: `${title} (${formatCount(rows.length)})`,
      headers: HEADERS,
      widths: ROW_WIDTHS,
      rows: rows.map(([date, ...texts]) => [dateText(date), ...texts]),
    });
  }
  drawFooters(sheet);
  doc.end();
  return bytes;
};
