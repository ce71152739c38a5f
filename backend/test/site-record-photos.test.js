import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import PDFDocument from 'pdfkit';
import { getDocumentProxy } from 'unpdf';
import { LeanDocument } from '../src/services/pdf/lean-document.js';
import { imagePainterOf } from '../src/services/site-records/document-photos.js';
import { pngOf } from './fixtures/images.js';

test('a site’s record says why it leaves a photo out', () => {
  const paint = imagePainterOf(new PDFDocument());
  const excuseFor = (type, bytes) => paint({ type, bytes }, 0, 0, [100, 100]);
  assert.equal(excuseFor('image/png', pngOf('whole', 60)), null);
  assert.match(excuseFor('image/png', pngOf('damaged', 60).subarray(0, 200)), /damaged or too large\.$/);
});

test('a site’s record carries each WebP photo once, as the attachment that it names', async () => {
  const doc = new LeanDocument({});
  const written = buffer(doc);
  const paint = imagePainterOf(doc);
  const [gate, fence] = ['gate', 'fence'].map((name) => ({ type: 'image/webp', bytes: Buffer.from(`RIFF ${name}`) }));
  const names = [gate, fence, gate].map((image) => paint(image, 0, 0, [100, 100]).match(/attached as (.+)\.$/)[1]);
  doc.end();

  assert.deepEqual(names, ['photo-1.webp', 'photo-2.webp', 'photo-1.webp']);
  const files = await (await getDocumentProxy(new Uint8Array(await written))).getAttachments();
  assert.deepEqual(
    Object.values(files).map(({ filename, content }) => [filename, Buffer.from(content)]),
    [
      ['photo-1.webp', gate.bytes],
      ['photo-2.webp', fence.bytes],
    ],
  );
});
