import { LIMITS } from '@field-service/rules';
import { DAYS } from '../queries.js';
import { choice, file, instant, number, object, orNull, pageOf, text, yesOrNo } from '../shapes.js';

export const tag = 'Evidence';

const IMAGE = file('image/jpeg', 'image/png', 'image/webp');
const query = { 'size?': { ...choice(['full', 'thumb']), default: 'full' } };
const READING = object({
  templateId: text,
  checkId: text,
  taskId: text,
  kind: text,
  value: number,
  'unit?': orNull(text),
  failed: yesOrNo,
  answeredAt: instant,
});

export default {
  'PUT /photos/:id/file': {
    summary: 'Send a photo’s image',
    about: `Only its author may, and up to ${LIMITS.photoBytes / 2 ** 20} MB. The same bytes again are 204, others 409 \`photo_differs\`, and what is no image 400 \`not_an_image\`. A deleted photo is 410 \`photo_deleted\`, and no room is 413 \`photo_quota\` or 507 \`photo_disk_full\`. A site’s PDF prints JPEG and PNG, and carries WebP as an attachment.`,
    query,
    body: IMAGE,
  },
  'GET /photos/:id/file': {
    summary: 'Fetch a photo’s image',
    about: 'One that has not been sent yet is 404 `photo_on_device`.',
    query,
    answer: IMAGE,
  },
  'GET /locations/:id/record.pdf': {
    summary: 'Print all that was done at a site on some days',
    needs: 'report.export',
    query: DAYS,
    answer: file('application/pdf'),
  },
  'GET /tasks/:id/earlier-readings': {
    summary: 'List what a task’s number checks read on earlier tasks at its site',
    needs: 'report.export',
    answer: pageOf(READING),
  },
};
