import createBidi from 'bidi-js';

// A run is `{text, font}`: letters that pdfkit can draw in one go.

const bidi = createBidi();

export const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

// Unicode's marks round text that has a direction of its own. They take no room, and have no font.
export const [LTR_ISOLATE, RTL_ISOLATE, END_ISOLATE] = ['\u2066', '\u2067', '\u2069'];

/** Joins neighbouring letters of one font, where `belongTogether(before, after)` agrees. */
export const runsOf = (letters, belongTogether = () => true) => {
  const runs = [];
  letters.forEach((letter, index) => {
    const before = letters[index - 1];
    if (before?.font === letter.font && belongTogether(before, letter)) runs.at(-1).text += letter.text;
    else runs.push({ ...letter });
  });
  return runs;
};

/** The direction in which a paragraph starts, `ltr` or `rtl`, or null if nothing in it is read from the right. */
export const directionOf = (paragraph) => {
  if (!RIGHT_TO_LEFT.test(paragraph)) return null;
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0].level % 2 ? 'rtl' : 'ltr';
};

/** Users' text, for a sentence of ours. Left bare, an Arabic name would turn the sentence round and take its numbers. */
export const isolated = (text) => {
  const direction = directionOf(text);
  return direction ? `${direction === 'rtl' ? RTL_ISOLATE : LTR_ISOLATE}${text}${END_ISOLATE}` : text;
};

/**
 * A line's runs from left to right, by Unicode's bidirectional algorithm. pdfkit turns round each word of a script that
 * is read from the right, and nothing else. So whatever goes against its script, as Arabic digits do and the spaces
 * between Hebrew words, is a run of its own.
 */
export const runsInVisualOrder = (letters, direction) => {
  const line = letters.map(({ text }) => text).join('');
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const places = [];
  bidi.getReorderedIndices(line, embedding).forEach((index, place) => (places[index] = place));

  let offset = 0;
  const placed = letters.map(({ text, font }) => {
    const [level, place] = [embedding.levels[offset], places[offset]];
    const isTurned = level % 2 === 1;
    offset += text.length;
    const mirrored = isTurned && bidi.getMirroredCharacter(text);
    return { text: mirrored || text, font, level, place, followsScript: isTurned === RIGHT_TO_LEFT.test(text) };
  });
  const runs = runsOf(placed, (a, b) => a.level === b.level && a.followsScript && b.followsScript);
  return runs.sort((a, b) => a.place - b.place);
};
