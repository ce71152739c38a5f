import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsShown } from '../../hooks/useIsShown';
import { fetchInvites } from '../../services/api/invites';
import { queryClient } from '../../services/api/query-client';
import { byName } from '../../utils/format';
import { useTeam } from '../admin/useTeam';

// Another admin may make or revoke an invite, and the feed carries none.
const REFRESH_MS = 5000;

export const isExpired = ({ expiresAt }) => Date.parse(expiresAt) <= Date.now();

// The invites of one list were made at one moment, and so stand together, by name.
const newestFirst = (invites) =>
  [...invites].sort(
    (a, b) =>
      Date.parse(b.expiresAt) - Date.parse(a.expiresAt) || byName({ name: a.name ?? '' }, { name: b.name ?? '' }),
  );

/** The query for the invites of those who have not joined yet. */
export const useInvites = () => {
  // Joining uses up a code, and an admin's codes go with their role, so the list is read again when the team changes.
  const team = useTeam().map(({ id, role }) => [id, role]);
  const isShown = useIsShown();
  return useQuery({
    queryKey: ['invites', team],
    queryFn: fetchInvites,
    select: newestFirst,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => isShown && Boolean(state.data) && REFRESH_MS,
  });
};

export const refreshInvites = () => queryClient.invalidateQueries({ queryKey: ['invites'] });
