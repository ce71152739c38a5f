import { idField, oneOf, validate } from '@field-service/rules';
import { z } from 'zod';
import { importLocations, previewImport, progressOf } from '../services/imports/imports.js';

const PARAMETERS = 'encoding sheet name lat lng coordinates code type region address notes radiusM'.split(' ');

const querySchema = z.object({
  dryRun: oneOf('dryRun', ['true', 'false']).optional(),
  importId: idField('importId').optional(),
  ...Object.fromEntries(PARAMETERS.map((name) => [name, z.string({ error: `Give ${name} only once.` }).optional()])),
});

export const importFile = async (req, res) => {
  const { dryRun, importId, encoding, sheet, ...chosen } = validate(querySchema, req.query);
  const run = dryRun === 'true' ? previewImport : importLocations;
  res.json(await run(req.member, { bytes: req.body ?? Buffer.alloc(0), encoding, sheet, chosen }, importId));
};

export const showProgress = async (req, res) => res.json(await progressOf(req.member, req.params.id));
