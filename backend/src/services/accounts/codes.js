import { createHash, randomInt } from 'node:crypto';

const SYMBOLS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const randomCode = (length) => Array.from({ length }, () => SYMBOLS[randomInt(SYMBOLS.length)]).join('');

export const digestOf = (text) => createHash('sha256').update(text).digest('hex');
