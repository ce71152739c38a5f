import { formatCount, TASK_STATUSES } from '@field-service/rules';
import { colours } from '../../theme';

// Even one active site among thousands gets this share of the ring, so that it can be seen.
const LEAST_SHARE = 0.04;

/** The arcs of a cluster's ring, each with the share of the ring at which it ends. */
export const arcsOf = ({ mix, count, region }) => {
  if (region) return [{ colour: region.colour ?? colours.meta, end: 1 }];
  const statuses = TASK_STATUSES.filter((status) => mix[status]);
  const shareOf = (status) => LEAST_SHARE + (mix[status] / count) * (1 - LEAST_SHARE * statuses.length);
  let end = 0;
  return statuses.map((status) => ({ colour: colours[status], end: (end += shareOf(status)) }));
};

/** The count, short enough for the ring. */
export const countOf = ({ count }) => (count < 10_000 ? formatCount(count) : `${Math.floor(count / 1000)}k`);

/** Text that changes whenever a marker has to be drawn again. */
export const lookOf = ({ label, region }) => `${label} ${region?.colour}`;
