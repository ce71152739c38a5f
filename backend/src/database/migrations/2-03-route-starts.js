import { measuredFrom } from '@field-service/rules';

/** Format 1 showed everyone a route's start, and did not record whether that was a site. */
export const up = async ({ collection }) => {
  const [routes, locations] = [collection('routes'), collection('locations')];
  for await (const { _id, workspaceId, stopIds, startLat, startLng } of routes.find({ fromFirstStop: null })) {
    const sites = await locations.find({ workspaceId, id: { $in: stopIds } }).toArray();
    const stops = stopIds.flatMap((id) => sites.find((site) => site.id === id) ?? []);
    const start = await locations.findOne({ workspaceId, lat: startLat, lng: startLng });
    const fromFirstStop = stops.length ? measuredFrom(stops[0], stops) : null;
    await routes.updateOne({ _id }, { $set: { startLocationId: start?.id ?? null, fromFirstStop } });
  }
};
