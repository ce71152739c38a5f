import { memoised } from '@field-service/rules/memoised.js';
import PDFDocument from 'pdfkit';

const MOST_TEXTS_KEPT = 20_000;
const ON_ITS_BASELINE = { lineBreak: false, baseline: 'alphabetic' };

const rounded = (points) => Math.round(points * 100) / 100;

/**
 * A PDF of pages of one size, which can be gone back to for their footers. pdfkit would keep each drawing operator in a
 * buffer of its own, two million in a full report. Handing it a page's operators together saves 350 MB.
 */
export class LeanDocument extends PDFDocument {
  #operators = [];
  #fontsOnPage = new Set();
  #textsIn = memoised(() => memoised(() => new Map()));

  constructor({ autoFirstPage = true, ...options }) {
    super({ ...options, bufferPages: true, autoFirstPage: false });
    if (autoFirstPage) this.addPage();
  }

  /** Draws text from a point on its baseline. Most of a table's text has come before, and is far quicker to repeat than to set. */
  placeText(text, font, size, x, y) {
    const texts = this.#textsIn(font)(size);
    // A page learns of a font only when text is set in it.
    if (!texts.has(text) || !this.#fontsOnPage.has(font)) {
      const start = this.#operators.length;
      this.font(font, size).text(text, 0, 0, ON_ITS_BASELINE);
      if (texts.size >= MOST_TEXTS_KEPT) texts.clear();
      texts.set(text, this.#operators.splice(start).join('\n'));
      this.#fontsOnPage.add(font);
    }
    this.addContent(`q 1 0 0 1 ${rounded(x)} ${rounded(y)} cm\n${texts.get(text)}\nQ`);
  }

  #leavePage() {
    if (this.#operators.length) super.addContent(Buffer.from(`${this.#operators.splice(0).join('\n')}\n`, 'latin1'));
    this.#fontsOnPage.clear();
  }

  addContent(operator) {
    this.#operators.push(operator);
    return this;
  }

  addPage(options) {
    this.#leavePage();
    return super.addPage(options);
  }

  switchToPage(page) {
    this.#leavePage();
    return super.switchToPage(page);
  }

  end() {
    this.#leavePage();
    return super.end();
  }
}
