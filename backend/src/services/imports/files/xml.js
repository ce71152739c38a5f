import iconv from 'iconv-lite';
import { SaxesParser } from 'saxes';
import { Unreadable } from '../unreadable.js';

const DEEPEST = 200;

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);

/** The encoding that XML or JSON text declares in its first bytes. */
export const declaredEncodingOf = (bytes) => {
  if (['fffe', 'feff'].includes(bytes.toString('hex', 0, 2))) return 'utf-16';
  const declared = /^<\?xml[^>]+encoding=["']([\w-]+)/.exec(bytes.toString('latin1', 0, 100))?.[1];
  return declared && !/^utf/i.test(declared) ? declared : 'utf-8';
};

/**
 * Streams `chunks` of XML through `open(name, attributes, parent)` and `close(name, text, parent)`, with names stripped
 * of their prefixes. The parser has no means to fetch or expand an entity.
 */
export const readXml = async (chunks, { open, close }) => {
  const parser = new SaxesParser();
  const path = [];
  let text = '';
  const addText = (more) => (text += more);
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) throw new Unreadable('This file declares XML entities, which are not read.');
  });
  parser.on('opentag', (tag) => {
    const name = withoutPrefix(tag.name);
    open?.(name, tag.attributes, path.at(-1));
    if (path.push(name) > DEEPEST) throw new Unreadable('This file is nested too deeply to read.');
    text = '';
  });
  parser.on('closetag', () => {
    const name = path.pop();
    close?.(name, text, path.at(-1));
    text = '';
  });

  let decoder;
  for await (const chunk of chunks) {
    const isFirst = !decoder;
    decoder ??= iconv.getDecoder(declaredEncodingOf(chunk));
    parser.write(isFirst ? decoder.write(chunk).trimStart() : decoder.write(chunk));
  }
  parser.close();
};
