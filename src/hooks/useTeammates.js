import { LIMITS, MINUTE_MS } from '@field-service/rules';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchPositions } from '../services/api/positions';
import { formatDistance } from '../utils/format';
import { useIsShown } from './useIsShown';
import { useAll, useCan, useMe, useNow } from './useLocal';

// Ages are counted on the server's clock, because the phone's may be wrong.
const readPositions = async () => {
  const { items, now } = await fetchPositions();
  const clockError = Date.now() - Date.parse(now);
  return items.map((position) => ({ ...position, at: Date.parse(position.at) + clockError }));
};

const OLD_MIN = 5;
const VAGUE_M = 200;

/**
 * Teammates seen in the last ten minutes, as `{id, member, name, lat, lng, minutes, seen, label, isDoubtful}`. A fix is
 * doubtful when it is old or vague, and `seen` says which. Empty for those who may not see them.
 */
export const useTeammates = (isWanted = true) => {
  const allowed = useCan('position.see') && isWanted;
  const isShown = useIsShown();
  const myId = useMe()?.id;
  const members = useAll('members');
  const now = useNow();
  const { data } = useQuery({
    queryKey: ['positions'],
    queryFn: readPositions,
    enabled: allowed && isShown,
    refetchInterval: MINUTE_MS / 2,
  });
  return useMemo(
    () =>
      ((allowed && data) || []).flatMap(({ memberId, lat, lng, accuracyM, at }) => {
        const member = members.find(({ id }) => id === memberId);
        const minutes = Math.max(0, Math.floor((Date.parse(now) - at) / MINUTE_MS));
        if (!member || memberId === myId || minutes >= LIMITS.positionAgeMin) return [];
        const { id, name } = member;
        const isVague = accuracyM > VAGUE_M;
        const age = minutes ? `${minutes} min ago` : 'just now';
        const seen = isVague ? `${age}, to within ${formatDistance(accuracyM)}` : age;
        const isDoubtful = isVague || minutes >= OLD_MIN;
        return [{ id, member, name, lat, lng, minutes, seen, label: `${name}, ${seen}`, isDoubtful }];
      }),
    [allowed, data, members, myId, now],
  );
};
