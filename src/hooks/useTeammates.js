import { LIMITS, MINUTE_MS } from '@field-service/rules';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchPositions } from '../services/api/positions';
import { useAll, useCan, useMe, useNow } from './useLocal';

// Ages are counted on the server's clock, because the phone's may be wrong.
const readPositions = async () => {
  const { items, now } = await fetchPositions();
  const clockError = Date.now() - Date.parse(now);
  return items.map((position) => ({ ...position, at: Date.parse(position.at) + clockError }));
};

/** Teammates seen in the last ten minutes, as `{id, lat, lng, label}`. Empty for those who may not see them. */
export const useTeammates = () => {
  const allowed = useCan('position.see');
  const focused = useIsFocused();
  const myId = useMe()?.id;
  const members = useAll('members');
  const now = useNow();
  const { data } = useQuery({
    queryKey: ['positions'],
    queryFn: readPositions,
    enabled: allowed && focused,
    refetchInterval: MINUTE_MS / 2,
  });
  return useMemo(
    () =>
      ((allowed && data) || []).flatMap(({ memberId, lat, lng, at }) => {
        const name = members.find(({ id }) => id === memberId)?.name;
        const minutes = Math.floor((Date.parse(now) - at) / MINUTE_MS);
        if (!name || memberId === myId || minutes >= LIMITS.positionAgeMin) return [];
        return [{ id: memberId, lat, lng, label: `${name}, ${minutes < 1 ? 'just now' : `${minutes} min ago`}` }];
      }),
    [allowed, data, members, myId, now],
  );
};
