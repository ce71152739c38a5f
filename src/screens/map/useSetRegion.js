import { counted } from '@field-service/rules';
import { useOperation } from '../../hooks/useOperation';
import { tell, tellUndone } from '../../services/platform/toast';
import { useRecords } from '../../stores/records.store';

const moveOf = (id, from, to) => ({ payload: { id, regionId: to }, base: { regionId: from } });

/** Returns a function that puts sites in a region, or without one in none, as one action that can be undone. */
export const useSetRegion = () => {
  const { runMany } = useOperation();
  return async (sites, region) => {
    const regionId = region?.id ?? null;
    const moved = sites.map(({ location }) => location).filter((location) => location.regionId !== regionId);
    if (!moved.length) return tell('Nothing needed changing');
    const moves = moved.map((location) => moveOf(location.id, location.regionId, regionId));
    if (!(await runMany('location.update', moves))) return undefined;

    // A site that someone has moved or deleted since stays as they left it.
    const isAsWeLeftIt = ({ id }) => {
      const now = useRecords.getState().records.get('locations', id);
      return now && !now.deleted && now.regionId === regionId;
    };
    const undo = async () => {
      const back = moved.filter(isAsWeLeftIt).map((location) => moveOf(location.id, regionId, location.regionId));
      if (!back.length || (await runMany('location.update', back))) tellUndone(moved.length - back.length, 'site');
    };
    const outcome = `${counted(moved.length, 'site')} ${region ? `moved to ${region.name}` : 'left with no region'}`;
    return tell(outcome, { action: { label: 'Undo', onPress: undo } });
  };
};
