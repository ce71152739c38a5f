import { LIMITS } from '@field-service/rules';
import express from 'express';

export const json = express.json({ limit: LIMITS.bodyBytes });
