import { inflateSync } from 'node:zlib';
import PDFDocument from 'pdfkit';

const MOST_PNG_BYTES = 2 ** 26;
const MOST_BYTES_PER_PIXEL = 4;

// pdfkit unpacks a PNG as it embeds it, and a document in which that fails never ends. So each is tried in a spare one.
const requireSound = ({ width, height, imgData }, bytes) => {
  if (width * height * MOST_BYTES_PER_PIXEL > MOST_PNG_BYTES) throw new RangeError('The image is too large.');
  inflateSync(imgData, { maxOutputLength: MOST_PNG_BYTES });
  new PDFDocument().image(Buffer.from(bytes));
};

const openImage = (doc, { type, bytes }) => {
  try {
    const opened = doc.openImage(Buffer.from(bytes));
    if (type === 'image/png') requireSound(opened, bytes);
    return opened.width > 0 && opened.height > 0 ? opened : null;
  } catch {
    return null;
  }
};

/** Returns a function that draws an image in a box, or else returns why it cannot. Each is embedded once. */
export const imagePainterOf = (doc) => {
  const opened = new Map();
  const attached = new Map();
  // The app sends only JPEG. The API also takes WebP, which a PDF can carry as a file but cannot draw.
  const attach = (image) => {
    if (!attached.has(image)) {
      attached.set(image, `photo-${attached.size + 1}.webp`);
      doc.file(Buffer.from(image.bytes), { name: attached.get(image), type: image.type });
    }
    return `A PDF cannot show a WebP image, so this one is attached as ${attached.get(image)}.`;
  };
  return (image, left, top, fit) => {
    if (!image) return 'Still on the phone';
    if (image.type === 'image/webp') return attach(image);
    if (!opened.has(image)) opened.set(image, openImage(doc, image));
    if (!opened.get(image)) return 'A PDF cannot show this file, as it is damaged or too large.';
    doc.image(opened.get(image), left, top, { fit, align: 'center', valign: 'center' });
    return null;
  };
};
