import { bodyOf, Refusal, requiredText, validate } from '@field-service/rules';
import { findAddress } from '../services/geocoding/geocoding.js';

// Room for a whole map link, which is longer than any address.
const query = bodyOf({ q: requiredText('Address', 2_000) });

export const geocode = async (req, res) => {
  const results = await findAddress(req.member.workspaceId, validate(query, req.query).q);
  if (!results.length) throw new Refusal('address_not_found');
  res.json({ results });
};
