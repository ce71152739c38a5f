import { memo, useEffect, useMemo, useState } from 'react';
import { canShowMap } from '../../components/map/map-support';
import { useLatest } from '../../components/useLatest';
import { useSiteIndex } from '../../hooks/useLocal';
import { createCamera } from '../../stores/map-camera';
import { fitGroup } from '../../utils/map/map-markers';
import { pointsOfRoute } from '../../utils/map/overlay-markers';
import { createMatcher } from '../../utils/sites/site-matcher';
import MapSurface from './MapSurface';

/**
 * A map that any screen can mount. It fills its parent and keeps its own view. Every prop is optional, and the sets
 * and `routes` should be memoised.
 *
 * - `siteIds` is the set of sites to show as pins and clusters. Without it, all are shown.
 * - `selectedIds` is the set of sites to mark.
 * - `onSelect(ids, {add})` adds the box and lasso tools. `add` says that Shift was held.
 * - `routes` are drawn as lines with numbered stops: `[{id, colour?, start?, end?, stops: [{id, name, lat, lng}]}]`.
 * - `onPressSite` gets the site or stop that was tapped. Without it, the site with that `id` opens.
 * - `fitKey` fits the map to its contents whenever it changes.
 * - `withTeammates` shows shared positions to those who may see them.
 * - `colouring` is one of utils/map/colourings.js, and `children` lie over the map.
 */
const SitesMap = ({ siteIds, fitKey, ...props }) => {
  const [camera] = useState(() => createCamera());
  const match = useMemo(() => createMatcher(siteIds ? ({ id }) => siteIds.has(id) : null), [siteIds]);
  const group = match(useSiteIndex());
  const points = props.routes?.flatMap(pointsOfRoute) ?? [];
  const fit = () => fitGroup(group, points);

  const latestFit = useLatest(fit);
  const isEmpty = !group && !points.length;
  useEffect(() => {
    if (!isEmpty) camera.move(latestFit.current());
  }, [camera, latestFit, fitKey, isEmpty]);

  return canShowMap() ? <MapSurface camera={camera} group={group} fit={fit} {...props} /> : null;
};

export default memo(SitesMap);
