import { distanceM } from '@field-service/rules';
import * as Location from 'expo-location';
import { COOLDOWN_MS, nearestSites, proximityNotice } from '../../utils/alerts';
import { fencesAllowed, onFenceEvent, setFences } from './fences';
import { inTurn, keep, recall } from './memory';
import { PushService } from './push';

export const pointOf = (fix) => (fix && !fix.mocked ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : null);

const lastPoint = () => Location.getLastKnownPositionAsync().then(pointOf, () => null);

const announce = async (memberId, site) => {
  const now = Date.now();
  const recent = Object.entries((await recall(`near:${memberId}`)) ?? {}).filter(([, at]) => now - at < COOLDOWN_MS);
  if (recent.some(([id]) => id === site.id)) return;
  await PushService.show(proximityNotice(site));
  await keep(`near:${memberId}`, Object.fromEntries([...recent, [site.id, now]]));
};

const placeFences = async (sites, point) =>
  setFences(sites.length && (await fencesAllowed()) ? nearestSites(sites, point ?? (await lastPoint())) : []);

/** The list is stored, because a fence can wake the app with no session loaded. */
export const watchSites = async (memberId, sites) => {
  await keep('watched', { memberId, sites });
  await placeFences(sites);
};

export const checkPoint = async (point) => {
  const { memberId, sites = [] } = (await recall('watched')) ?? {};
  for (const site of sites) if (distanceM(point, site) <= site.radiusM) await announce(memberId, site);
  await placeFences(sites, point);
};

/** Must run as the entry file loads: the system drops a task that is undefined when its event arrives. */
export const listenToFences = () =>
  onFenceEvent((siteId, entered) =>
    inTurn(async () => {
      const { memberId, sites = [] } = (await recall('watched')) ?? {};
      const site = sites.find(({ id }) => id === siteId);
      if (entered && site) {
        await PushService.register(memberId);
        await announce(memberId, site);
      }
      await placeFences(sites);
    }),
  );
