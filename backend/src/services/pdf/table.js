// pdfkit's own tables are several times slower than placing each cell, and cannot repeat a header.

export const MARGIN = 36;
const FONT_SIZE = 8;
const LINE = 10;
const PADDING = 3;
const TITLE_SIZE = 13;
const TITLE_HEIGHT = 22;
const HEADER_HEIGHT = LINE + 2 * PADDING;

/** Draws a table from the height `top` on, repeating its title and header on each page that it reaches. */
export const drawTable = (
  { doc, regular, bold },
  { title, titleSize = TITLE_SIZE, headers, widths, rows },
  top = MARGIN,
) => {
  const titleHeight = (TITLE_HEIGHT * titleSize) / TITLE_SIZE;
  const lefts = widths.map((_, column) => widths.slice(0, column).reduce((sum, width) => sum + width, MARGIN));
  const right = lefts.at(-1) + widths.at(-1);
  const linesBelow = (height) => Math.floor((doc.page.height - MARGIN - height - 2 * PADDING) / LINE);
  const linesPerPage = linesBelow(MARGIN + titleHeight + HEADER_HEIGHT);
  let y = top;

  const cellsOf = (pen, row) => row.map((text, column) => pen.wrap(text, FONT_SIZE, widths[column] - 2 * PADDING));
  const drawLines = (pen, cells, first, count) => {
    cells.forEach((lines, column) =>
      pen.draw(lines.slice(first, first + count), FONT_SIZE, lefts[column] + PADDING, y + PADDING, LINE),
    );
    y += count * LINE + 2 * PADDING;
    doc.moveTo(MARGIN, y).lineTo(right, y).stroke();
  };
  const drawHeader = () => {
    bold.draw(bold.wrap(title, titleSize), titleSize, MARGIN, y);
    y += titleHeight;
    doc.rect(MARGIN, y, right - MARGIN, HEADER_HEIGHT).fill('#fff3e5');
    doc.fillColor('black').strokeColor('#bbbbbb').lineWidth(0.5);
    drawLines(bold, cellsOf(bold, headers), 0, 1);
  };
  const turnPage = () => {
    doc.addPage();
    y = MARGIN;
    drawHeader();
  };

  drawHeader();
  for (const row of rows) {
    const cells = cellsOf(regular, row);
    const height = Math.max(...cells.map((lines) => lines.length));
    // A row stays on one page unless it is taller than a page.
    if (linesBelow(y) < (height <= linesPerPage ? height : 1)) turnPage();
    for (let drawn = 0; drawn < height;) {
      if (drawn) turnPage();
      const count = Math.min(height - drawn, linesBelow(y));
      drawLines(regular, cells, drawn, count);
      drawn += count;
    }
  }
  return y;
};
