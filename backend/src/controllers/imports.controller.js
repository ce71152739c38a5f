import { oneOf, validate } from '@field-service/rules';
import { z } from 'zod';
import { importLocations, previewImport } from '../services/imports.service.js';

const PARAMETERS = 'encoding name lat lng coordinates code type region address notes radiusM'.split(' ');

const querySchema = z.object({
  dryRun: oneOf('dryRun', ['true', 'false']).optional(),
  ...Object.fromEntries(PARAMETERS.map((name) => [name, z.string({ error: `Give ${name} only once.` }).optional()])),
});

export const importFile = async (req, res) => {
  const { dryRun, encoding, ...chosen } = validate(querySchema, req.query);
  const run = dryRun === 'true' ? previewImport : importLocations;
  res.json(await run(req.member, { bytes: req.body ?? Buffer.alloc(0), encoding, chosen }));
};
