import { counted } from '@field-service/rules';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { useRecords } from '../../stores/records.store';
import { NO_REGION } from '../../utils/sites/site-search';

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
      if (!back.length || (await runMany('location.update', back))) tell(`${counted(back.length, 'site')} moved back`);
    };
    const outcome = `${counted(moved.length, 'site')} moved to ${(region ?? NO_REGION).name}`;
    return tell(outcome, { action: { label: 'Undo', onPress: undo } });
  };
};
