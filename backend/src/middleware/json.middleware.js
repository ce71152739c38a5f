import { LIMITS, Refusal } from '@field-service/rules';
import express from 'express';
import { requestQueue } from './request-queue.middleware.js';

const LARGE_BYTES = 64 * 1024;
const SILENT_UPLOAD_MS = 30_000;

// Fewer wait than a member may have in flight, which leaves room for their small requests.
const takePlace = requestQueue({ atOnce: 16, atOnceEach: 1, waiting: 1000, waitingEach: 16 });

const mayBeLarge = ({ headers }) =>
  headers['content-length'] > LARGE_BYTES || headers['transfer-encoding'] || headers['content-encoding'];

// One caller's large bodies are read and acted on one at a time. An upload over a link that has died gives way.
const queueIfLarge = (req, res, next) => {
  if (!mayBeLarge(req)) return next();
  takePlace(req.user?.id ?? req.member?.id ?? req.ip, res).then(() => {
    req.setTimeout(SILENT_UPLOAD_MS).once('end', () => req.setTimeout(0));
    next();
  }, next);
};

// A body that is passed over unread would make an edit succeed without changing anything.
const requireObject = (req, res, next) => {
  const hasBody = req.headers['content-length'] > 0 || req.headers['transfer-encoding'];
  if (hasBody && (!req.body || Array.isArray(req.body))) {
    throw new Refusal('invalid', { message: 'Send a JSON object, with the content type application/json.' });
  }
  next();
};

export const json = [queueIfLarge, express.json({ limit: LIMITS.bodyBytes }), requireObject];
