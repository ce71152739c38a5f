import { memo, useEffect, useMemo, useState } from 'react';
import { canShowMap } from '../../components/map/map-support';
import { tell } from '../../services/platform/toast';
import { createCamera } from '../../stores/map-camera';
import { AS_POSITIONS } from '../../utils/map/colourings';
import { fitGroup } from '../../utils/map/map-markers';
import { groupOfPoints } from '../../utils/sites/site-index';
import MapSurface from './MapSurface';

const sayName = ({ name }) => tell(name);

/** Positions that are not sites yet, as `[{name, lat, lng}]`, clustered on a map that fills its parent. */
const PointsMap = ({ points }) => {
  const [camera] = useState(() => createCamera());
  const group = useMemo(() => groupOfPoints(points), [points]);
  useEffect(() => void camera.move(fitGroup(group)), [camera, group]);
  if (!canShowMap()) return null;
  return (
    <MapSurface camera={camera} group={group} colouring={AS_POSITIONS} onPressSite={sayName} onHoldSite={sayName} />
  );
};

export default memo(PointsMap);
