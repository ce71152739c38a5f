// pdfkit's own tables and wrapping are several times slower than placing each line, and cannot repeat a header.

export const MARGIN = 36;
const FONT_SIZE = 8;
const LINE = 10;
const PADDING = 3;
const TITLE_HEIGHT = 22;

/** Breaks text into lines that fit the width: between words, or inside a word that is itself too wide. */
const wrap = (doc, text, width) =>
  text.split('\n').flatMap((paragraph) => {
    const lines = [''];
    let used = 0;
    for (const word of paragraph.split(/\s+/).filter(Boolean)) {
      const spaced = `${word} `;
      for (const piece of doc.widthOfString(spaced) > width ? spaced : [spaced]) {
        const size = doc.widthOfString(piece);
        if (used + size > width) {
          lines.push('');
          used = 0;
        }
        lines[lines.length - 1] += piece;
        used += size;
      }
    }
    return lines.map((line) => line.trim());
  });

/** Draws a table from the current height on, repeating its title and header on each page that it reaches. */
export const drawTable = (doc, { title, headers, widths, rows }) => {
  const lefts = widths.map((_, column) => widths.slice(0, column).reduce((sum, width) => sum + width, MARGIN));
  const right = lefts.at(-1) + widths.at(-1);
  const linesBelow = (top) => Math.floor((doc.page.height - MARGIN - top - 2 * PADDING) / LINE);
  const linesPerPage = linesBelow(MARGIN + TITLE_HEIGHT + LINE + 2 * PADDING);
  let { y } = doc;

  const drawLines = (cells, first, count) => {
    cells.forEach((lines, column) =>
      lines.slice(first, first + count).forEach((line, index) => {
        if (line) doc.text(line, lefts[column] + PADDING, y + PADDING + index * LINE, { lineBreak: false });
      }),
    );
    y += count * LINE + 2 * PADDING;
    doc.moveTo(MARGIN, y).lineTo(right, y).stroke();
  };
  const drawHeader = () => {
    doc.font('bold').fontSize(13).text(title, MARGIN, y, { lineBreak: false });
    y += TITLE_HEIGHT;
    doc.rect(MARGIN, y, right - MARGIN, LINE + 2 * PADDING).fill('#fff3e5');
    doc.fillColor('black').strokeColor('#bbbbbb').lineWidth(0.5).fontSize(FONT_SIZE);
    drawLines(
      headers.map((header) => [header]),
      0,
      1,
    );
    doc.font('regular');
  };
  const turnPage = () => {
    doc.addPage();
    y = MARGIN;
    drawHeader();
  };

  drawHeader();
  for (const row of rows) {
    const cells = row.map((text, column) => wrap(doc, text, widths[column] - 2 * PADDING));
    const height = Math.max(...cells.map((lines) => lines.length));
    // A row stays on one page unless it is taller than a page.
    if (linesBelow(y) < (height <= linesPerPage ? height : 1)) turnPage();
    for (let drawn = 0; drawn < height;) {
      if (drawn) turnPage();
      const count = Math.min(height - drawn, linesBelow(y));
      drawLines(cells, drawn, count);
      drawn += count;
    }
  }
};
