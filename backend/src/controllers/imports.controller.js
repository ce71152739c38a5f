import { idField, LIMITS, oneOf, validate } from '@field-service/rules';
import { z } from 'zod';
import { importLocations, previewImport, progressOf } from '../services/imports/imports.js';
import { listImports } from '../services/imports/past-imports.js';
import { searchSystems } from '../services/imports/system-search.js';
import { undoImport } from '../services/imports/undo.js';
import { keepUpload, readUpload } from '../services/imports/uploads.js';
import { readListQuery } from '../services/reads/paging.js';

const COLUMNS = 'name lat lng coordinates code type region address notes radiusM'.split(' ');
const ANSWERS = ['dateOrder', 'decimalMark', 'letterO'];

const once = (name) => z.string({ error: `Give ${name} only once.` }).optional();
const repeated = (item, split = (value) => value) =>
  z.preprocess((values) => [values].flat().flatMap(split).filter(Boolean), z.array(item)).optional();
const rowNumbers = (name) =>
  repeated(z.string().regex(/^(\d+|all)$/, `${name} takes row numbers.`), (value) => value.split(','));
const kindChoice = z
  .string()
  .regex(/^(text|number|date):/, 'kind must be text, number or date, then a colon and the header.')
  .transform((text) => ({ kind: text.split(':')[0], header: text.slice(text.indexOf(':') + 1) }));

const querySchema = z.object({
  dryRun: oneOf('dryRun', ['true', 'false']).optional(),
  importId: idField('importId').optional(),
  uploadId: idField('uploadId').optional(),
  keep: repeated(z.string()),
  kind: repeated(kindChoice),
  accept: rowNumbers('accept'),
  decline: rowNumbers('decline'),
  dateOrder: oneOf('dateOrder', ['dmy', 'mdy']).optional(),
  decimalMark: oneOf('decimalMark', ['.', ',']).optional(),
  letterO: oneOf('letterO', ['E', 'W']).optional(),
  ...Object.fromEntries(['fileName', 'encoding', 'sheet', 'crs', ...COLUMNS].map((name) => [name, once(name)])),
});

const picked = (query, names) => Object.fromEntries(Object.entries(query).filter(([name]) => names.includes(name)));

/** The request's file. With an `uploadId` it is kept, and a later request with that id need not send it. */
const bytesOf = async ({ member, body = Buffer.alloc(0) }, uploadId) => {
  if (uploadId && !body.length) return readUpload(member, uploadId);
  if (uploadId) await keepUpload(member, uploadId, body);
  return body;
};

export const importFile = async (req, res, signal) => {
  const query = validate(querySchema, req.query);
  const asked = {
    ...picked(query, ['encoding', 'sheet', 'crs', 'keep', 'accept', 'decline']),
    chosen: picked(query, COLUMNS),
    answers: picked(query, ANSWERS),
    kinds: query.kind ?? [],
  };
  const file = { bytes: await bytesOf(req, query.uploadId), asked };
  if (query.dryRun === 'true') return res.json(await previewImport(req.member, file, signal));
  const names = { importId: query.importId, fileName: query.fileName?.slice(0, LIMITS.title) };
  res.json(await importLocations(req.member, { ...file, ...names }, signal));
};

export const list = async (req, res) => res.json(await listImports(req.member, readListQuery(req.query)));

export const showProgress = async (req, res) => res.json(await progressOf(req.member, req.params.id));

export const undo = async (req, res) => res.json(await undoImport(req.member, req.params.id));

export const findSystems = async (req, res) => {
  const { q = '' } = validate(z.object({ q: once('q') }), req.query);
  res.json({ items: await searchSystems(q.slice(0, LIMITS.name)), next: null });
};
