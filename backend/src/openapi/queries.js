import { LIMITS } from '@field-service/rules';
import { day, described, text } from './shapes.js';

// Query parameters that several calls share. One whose name ends in "?" may be left out.

export const limitOf = (maximum, usual = maximum) => ({ type: 'integer', minimum: 1, maximum, default: usual });

export const PAGING = {
  'limit?': limitOf(LIMITS.pageSize),
  'after?': described(text, 'The `next` of the page before.'),
};

export const DAYS = {
  from: described(day, 'The first day, in the workspace’s time zone.'),
  to: described(day, 'The last day, which is included.'),
};

export const IN_REGION = { 'regionId?': described(text, 'Only the sites of this region.') };

export const NARROWING = {
  ...IN_REGION,
  'locationId?': described(text, 'Only this site.'),
  'userId?': described(text, 'Only this person’s work.'),
};
