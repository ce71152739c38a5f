import { useMemo } from 'react';
import SitesMap from '../map/SitesMap';

const sitesOf = (tasks) => new Set(tasks.map(({ locationId }) => locationId));

/** The chosen cell's route, or every route of the day. Until there is one, it shows where the unplanned work is. */
const BoardMap = ({ view: { rows, day, cell: chosen, unplanned, ticked, tick } }) => {
  const routes = useMemo(
    () =>
      rows.flatMap(({ colour, cells }) =>
        cells
          .filter((cell) => cell.stops.length && (chosen ? cell === chosen : cell.day === day))
          .map(({ key, base, stops }) => ({ id: key, colour, start: base, end: base, stops })),
      ),
    [rows, day, chosen],
  );
  const hasRoutes = routes.length > 0;
  const selectedIds = useMemo(() => sitesOf(ticked), [ticked]);
  const unplannedIds = useMemo(() => sitesOf(unplanned), [unplanned]);
  const select = (ids, { add }) => {
    const inArea = new Set(ids);
    tick([...(add ? ticked : []), ...unplanned.filter(({ locationId }) => inArea.has(locationId))]);
  };
  return (
    <SitesMap
      routes={routes}
      siteIds={hasRoutes ? selectedIds : unplannedIds}
      selectedIds={selectedIds}
      fitKey={routes.map(({ id }) => id).join()}
      onSelect={hasRoutes ? undefined : select}
    />
  );
};

export default BoardMap;
