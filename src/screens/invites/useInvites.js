import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useChoices } from '../../hooks/useLocal';
import { fetchInvites } from '../../services/api/invites';
import { queryClient } from '../../services/api/query-client';
import { byName } from '../../utils/format';

export const isExpired = ({ expiresAt }) => Date.parse(expiresAt) <= Date.now();

// The invites of one list were made at one moment, and so stand together, by name.
const newestFirst = (invites) =>
  [...invites].sort(
    (a, b) =>
      Date.parse(b.expiresAt) - Date.parse(a.expiresAt) || byName({ name: a.name ?? '' }, { name: b.name ?? '' }),
  );

/** The query for the invites of those who have not joined yet. */
export const useInvites = () => {
  // Someone joining uses up a code, so the list is read again when the headcount changes.
  const headcount = useChoices('members').length;
  return useQuery({
    queryKey: ['invites', headcount],
    queryFn: fetchInvites,
    select: newestFirst,
    placeholderData: keepPreviousData,
  });
};

export const refreshInvites = () => queryClient.invalidateQueries({ queryKey: ['invites'] });
