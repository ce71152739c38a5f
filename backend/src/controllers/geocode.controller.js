import {
  AMBIGUOUS_O,
  bodyOf,
  hasAmbiguousO,
  invalidField,
  Refusal,
  requiredText,
  validate,
} from '@field-service/rules';
import { findAddress } from '../services/geocoding/geocoding.js';

// Room for a whole map link, which is longer than any address.
const query = bodyOf({ q: requiredText('Address', 2_000) });

export const geocode = async (req, res) => {
  const { q: text } = validate(query, req.query);
  if (hasAmbiguousO(text)) throw invalidField('q', AMBIGUOUS_O);
  const results = await findAddress(req.member, text, req.app.locals.mapFile);
  if (!results.length) throw new Refusal('address_not_found');
  res.json({ results });
};
