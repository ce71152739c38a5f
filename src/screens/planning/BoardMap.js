import { memo, useDeferredValue, useMemo } from 'react';
import Later from '../../components/Later';
import SitesMap from '../map/SitesMap';

const sitesOf = (tasks) => new Set(tasks.map(({ locationId }) => locationId));

/** The chosen cell's route, or every route of the day. Until there is one, it shows where the unplanned work is. */
const DayMap = memo(function DayMap({ view: { rows, day, cell: chosen, unplanned, ticked, tick } }) {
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
  const unplannedIds = useMemo(() => (hasRoutes ? null : sitesOf(unplanned)), [hasRoutes, unplanned]);
  const offRouteIds = useMemo(() => {
    const stopIds = new Set(routes.flatMap(({ stops }) => stops.map(({ id }) => id)));
    return new Set([...selectedIds].filter((id) => !stopIds.has(id)));
  }, [routes, selectedIds]);
  const select = (ids, { add }) => {
    const inArea = new Set(ids);
    tick([...(add ? ticked : []), ...unplanned.filter(({ locationId }) => inArea.has(locationId))]);
  };
  return (
    <SitesMap
      routes={routes}
      siteIds={unplannedIds ?? offRouteIds}
      selectedIds={selectedIds}
      fitKey={routes.map(({ id }) => id).join()}
      onSelect={hasRoutes ? undefined : select}
    />
  );
});

// The board answers a click first, and the map follows.
const BoardMap = ({ view }) => (
  <Later>
    <DayMap view={useDeferredValue(view)} />
  </Later>
);

export default BoardMap;
