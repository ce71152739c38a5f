import { distanceM } from '@field-service/rules';
import { MAX_FENCES, nearestSites, proximityNotice, sightingAt, trackStays } from '../../utils/sites/proximity';
import { lastKnownPoint, pointOf } from '../position/position';
import { backgroundAllowed, fenceTask, movementTask } from '../platform/tracker';
import { queueAlertWork, keep, recall } from './memory';
import { PushService } from './push';

const SIGNIFICANT_M = 250;
// Android cannot read back a stored row of more than about 2 MB.
const MAX_STORED = 3000;
const NOBODY = { memberId: null, sites: [] };

let watched = null;
let fencedAround = null;

// The list is stored as well, because the system can wake the app with no session loaded.
const recallWatched = async () => (watched ??= (await recall('watched')) ?? NOBODY);

const record = async (memberId, sighting) => {
  const name = `stays:${memberId}`;
  const before = (await recall(name)) ?? {};
  const { stays, arrivals } = trackStays(before, sighting, Date.now());
  if (JSON.stringify(stays) !== JSON.stringify(before)) await keep(name, stays);
  if (arrivals.length) await PushService.register(memberId);
  for (const site of arrivals) await PushService.notify(proximityNotice(site));
};

const placeFences = async (sites, point) => {
  const allowed = await backgroundAllowed();
  await fenceTask.set(allowed ? nearestSites(sites, point, MAX_FENCES) : []);
  await movementTask.set(allowed && sites.length > MAX_FENCES);
  fencedAround = point;
};

const refence = async (sites, point) => {
  const moved = point && (!fencedAround || distanceM(fencedAround, point) >= SIGNIFICANT_M);
  if (moved && sites.length > MAX_FENCES) await placeFences(sites, point);
};

/** Watches these sites for the member, around `point` or else the last known position. */
export const watchSites = async (memberId, sites, point) => {
  watched = { memberId, sites };
  const centre = sites.length ? (point ?? (await lastKnownPoint())) : null;
  await keep('watched', { memberId, sites: nearestSites(sites, centre, MAX_STORED) });
  await placeFences(sites, centre);
};

/** Alerts for the sites that the point has just entered, and moves the fences along with it. */
export const checkPoint = async (point) => {
  const { memberId, sites } = await recallWatched();
  if (!memberId || !point) return;
  await record(memberId, sightingAt(point, sites));
  await refence(sites, point);
};

const checkCrossing = async (siteId, entered) => {
  const { memberId, sites } = await recallWatched();
  if (!memberId) return;
  const isCrossed = ({ id }) => id === siteId;
  await record(memberId, {
    inside: entered ? sites.filter(isCrossed) : [],
    isOutside: (site) => !entered && isCrossed(site),
  });
  await refence(sites, await lastKnownPoint());
};

/** Must run as the entry file loads: the system drops a task that is undefined when its event arrives. */
export const defineProximityTasks = () => {
  fenceTask.onCrossing((siteId, entered) => queueAlertWork(() => checkCrossing(siteId, entered)));
  movementTask.onFix((fix) => queueAlertWork(() => checkPoint(pointOf(fix))));
};
