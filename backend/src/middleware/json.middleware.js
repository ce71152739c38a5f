import { LIMITS, Refusal } from '@field-service/rules';
import express from 'express';

// A body that is passed over unread would make an edit succeed without changing anything.
const requireObject = (req, res, next) => {
  const hasBody = req.headers['content-length'] > 0 || req.headers['transfer-encoding'];
  if (hasBody && (!req.body || Array.isArray(req.body))) {
    throw new Refusal('invalid', { message: 'Send a JSON object, with the content type application/json.' });
  }
  next();
};

export const json = [express.json({ limit: LIMITS.bodyBytes }), requireObject];
