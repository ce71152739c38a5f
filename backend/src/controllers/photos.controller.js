import { declareRefusals, oneOf, Refusal, validate } from '@field-service/rules';
import { z } from 'zod';
import { findFile, PHOTO_SIZES, readFile } from '../services/files/photo-store.js';
import { receivePhoto } from '../services/files/photo-uploads.js';
import { findVisible } from '../services/reads/lists.js';

const sizeQuery = z.object({ size: oneOf('Size', PHOTO_SIZES).default('full') });

declareRefusals({ photo_on_device: [404, 'This photo is still on the phone that took it.'] });

export const uploadFile = async (req, res) => {
  const upload = {
    ...validate(sizeQuery, req.query),
    // A refusal must leave the connection open, or the caller would never hear it.
    chunks: req.iterator({ destroyOnReturn: false }),
    declaredBytes: Number(req.headers['content-length']),
    quotaBytes: req.app.locals.photoQuotaBytes,
  };
  try {
    await receivePhoto(req.member, req.params.id, upload);
    res.status(204).end();
  } catch (error) {
    const callerLeft = req.destroyed && !req.complete;
    if (callerLeft) return;
    await upload.chunks.return();
    req.resume();
    throw error;
  }
};

export const sendFile = async (req, res) => {
  const { size } = validate(sizeQuery, req.query);
  const photo = await findVisible(req.member, 'photos', req.params.id);
  // A photo that came through the API may have no thumbnail.
  const file = (await findFile(photo, size)) ?? (await findFile(photo, 'full'));
  if (!file) throw new Refusal('photo_on_device');
  res.type(file.metadata.type).set('Content-Length', file.length);
  const bytes = readFile(file).on('error', (error) => res.destroy(error));
  bytes.pipe(res).once('close', () => bytes.abort());
};
