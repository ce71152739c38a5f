import { MISSING } from './pen.js';
import { isolated } from './runs.js';
import { MARGIN } from './table.js';

const SIZE = 8;
const GAP = 10;

/** Numbers every page, before the document's `name`. If characters were left out, it explains their mark and adds `remedy`. */
export const drawFooters = ({ doc, regular, bold }, { name, remedy = '' }) => {
  const { count } = doc.bufferedPageRange();
  const key =
    (regular.missedAny || bold.missedAny) && `${MISSING} marks characters that this PDF's font lacks. ${remedy}`.trim();
  for (let page = 0; page < count; page += 1) {
    doc.switchToPage(page);
    const words = [`Page ${page + 1} of ${count}`, key, name && isolated(name)].filter(Boolean).join(' · ');
    regular.draw(regular.wrap(words, SIZE).slice(0, 1), SIZE, MARGIN, doc.page.height - MARGIN + GAP);
  }
};
