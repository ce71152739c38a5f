import pLimit from 'p-limit';
import { storage } from '../platform/storage';

const serialQueue = pLimit(1);

/** Runs alert work one piece at a time. A piece that fails is made good by the next refresh. */
export const queueAlertWork = (work) => serialQueue(work).catch((error) => console.warn('Alert failed:', error));

export const recall = async (name) => JSON.parse((await storage.read([`alerts:${name}`]))[0] ?? 'null');

export const keep = (name, value) => storage.write([[`alerts:${name}`, JSON.stringify(value)]]);
