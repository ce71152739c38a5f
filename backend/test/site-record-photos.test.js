import assert from 'node:assert/strict';
import { test } from 'node:test';
import PDFDocument from 'pdfkit';
import { imagePainterOf } from '../src/services/site-records/document-photos.js';
import { pngOf } from './fixtures/images.js';

test('a site’s record says why it leaves a photo out', () => {
  const paint = imagePainterOf(new PDFDocument());
  const excuseFor = (type, bytes) => paint({ type, bytes }, 0, 0, [100, 100]);
  assert.equal(excuseFor('image/png', pngOf('whole', 60)), null);
  assert.match(excuseFor('image/png', pngOf('damaged', 60).subarray(0, 200)), /damaged or too large\.$/);
  assert.match(excuseFor('image/webp', Buffer.from('RIFF\0\0\0\0WEBPVP8 ')), /a WebP image\. See it in the app\.$/);
});
