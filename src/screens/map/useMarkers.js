import { useMemo } from 'react';
import { createTally } from '../../utils/map/colourings';
import { clusterSites, withSelected } from '../../utils/map/map-markers';
import { routeLines, stopMarkers, teammateMarkers } from '../../utils/map/overlay-markers';
import { clusterRegions } from '../../utils/map/region-markers';

/** The `markers` and `lines` that a map shows in the viewport. With `regions`, its sites are grouped by those. */
export const useMarkers = ({ group, regions, colouring, selectedIds, routes, teammates }, viewport) => {
  const sites = useMemo(
    () => (regions ? clusterRegions(group, regions, viewport, colouring) : clusterSites(group, viewport, colouring)),
    [group, regions, viewport, colouring],
  );
  const tally = useMemo(
    () => selectedIds?.size && createTally(({ id }) => (selectedIds.has(id) ? 'selected' : 'other')),
    [selectedIds],
  );
  const markers = useMemo(
    () => [
      ...(tally ? sites.map((marker) => withSelected(marker, tally(marker.group).selected)) : sites),
      ...stopMarkers(routes, viewport),
      ...teammateMarkers(teammates, viewport, sites),
    ],
    [sites, tally, routes, teammates, viewport],
  );
  // Rounded, so that a small pan does not draw the lines again.
  const middleLng = Math.round((viewport.west + viewport.east) / 20) * 10;
  const lines = useMemo(() => routeLines(routes, middleLng), [routes, middleLng]);
  return { markers, lines };
};
