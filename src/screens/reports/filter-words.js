import { inZone } from '@field-service/rules';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useRecord } from '../../hooks/useLocal';

export const dayText = (day, format = 'd LLL yyyy') => inZone(day, 'UTC').toFormat(format);

/** "4 Mar 2024", or "4 Mar to 10 Mar 2024". */
export const rangeText = ({ from, to }) => {
  if (from === to) return dayText(to);
  return `${from.slice(0, 4) === to.slice(0, 4) ? dayText(from, 'd LLL') : dayText(from)} to ${dayText(to)}`;
};

/** The region, user and site that a filter has chosen, as `{id, name}`. */
export const useFilterChoices = ({ regionId, userId, locationId }) =>
  [
    { id: regionId, name: useRecord('regions', regionId)?.name ?? 'Unknown region' },
    { id: userId, name: useAuthorName(userId) },
    { id: locationId, name: useRecord('locations', locationId)?.name ?? 'Unknown site' },
  ].filter(({ id }) => id);
