import { MINUTE_MS } from '@field-service/rules';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { http } from '../services/http';
import { useAll, useCan, useMe, useNow } from './useLocal';

const RECENT_MINUTES = 10;

/** Teammates seen in the last ten minutes, as `{id, lat, lng, label}`. Empty for those who may not see them. */
export const useTeammates = () => {
  const allowed = useCan('position.see');
  const focused = useIsFocused();
  const myId = useMe()?.id;
  const members = useAll('members');
  const now = useNow();
  const { data } = useQuery({
    queryKey: ['positions'],
    queryFn: async () => (await http.get('/positions')).data.items,
    enabled: allowed && focused,
    refetchInterval: MINUTE_MS / 2,
  });
  return useMemo(
    () =>
      ((allowed && data) || []).flatMap(({ memberId, lat, lng, at }) => {
        const name = members.find(({ id }) => id === memberId)?.name;
        const minutes = Math.floor((Date.parse(now) - Date.parse(at)) / MINUTE_MS);
        if (!name || memberId === myId || minutes >= RECENT_MINUTES) return [];
        return [{ id: memberId, lat, lng, label: `${name}, ${minutes < 1 ? 'just now' : `${minutes} min ago`}` }];
      }),
    [allowed, data, members, myId, now],
  );
};
