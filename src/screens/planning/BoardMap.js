import { memo, useMemo } from 'react';
import { useAfterPaint } from '../../components/useAfterPaint';
import SitesMap from '../map/SitesMap';
import { sitesOf } from '../tasks/useTasks';

/** The chosen cell's route, or every route of the day. Until there is one, it shows where the unplanned work is. */
const DayMap = memo(function DayMap({ rows, day, cell: chosen, unplanned, ticked, tick }) {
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
const BoardMap = ({ view: { rows, day, cell, unplanned, ticked, tick } }) => {
  const current = useMemo(() => ({ rows, day, cell, unplanned, ticked }), [rows, day, cell, unplanned, ticked]);
  const shown = useAfterPaint(current, null);
  return shown && <DayMap {...shown} tick={tick} />;
};

export default BoardMap;
