import { byUrgency, isOpen } from '@field-service/rules';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { tilesRoundSites } from '../../utils/map/tile-choice';
import { readMapSettings, readStreetTile } from './street-tiles';

const PAUSE_MS = 2000;

const sitesOfOpenTasks = ({ userId }) => {
  const { records } = useRecords.getState();
  const tasks = records.where('tasks', 'assigneeId', userId).filter(isOpen).sort(byUrgency);
  return [...new Set(tasks.map((task) => records.get('locations', task.locationId)))].filter(Boolean);
};

/** Fetches the streets round the member's open tasks, so that they are there with no signal. Returns how to stop. */
export const keepStreetsAhead = () => {
  const fetched = new Set();
  let [settings, timer, isBusy, isWanted] = [null, null, false, false];

  const fetchMissing = async () => {
    const { member } = useSession.getState();
    if (!member || !useRecords.getState().ready) return;
    const { streets } = (settings ??= await readMapSettings());
    // One at a time, so that the map on screen and the outbox keep most of a poor link.
    for (const square of streets ? tilesRoundSites(sitesOfOpenTasks(member), streets) : []) {
      const key = `${square.zoom}/${square.x}/${square.y}`;
      if (useSession.getState().member?.id !== member.id) return;
      if (!fetched.has(key)) await readStreetTile(streets.edition, square);
      fetched.add(key);
    }
  };

  const schedule = () => {
    isWanted = isBusy;
    if (isBusy) return;
    isBusy = true;
    timer = setTimeout(async () => {
      isWanted = false;
      // What failed is tried again after the next sync.
      await fetchMissing().catch(() => {});
      isBusy = false;
      if (isWanted) schedule();
    }, PAUSE_MS);
  };

  const stops = [
    () => clearTimeout(timer),
    useRecords.subscribe((now, before) => now.lastSyncAt !== before.lastSyncAt && schedule()),
    useSession.subscribe((now, before) => now.member?.id !== before.member?.id && fetched.clear()),
  ];
  schedule();
  return () => stops.forEach((stop) => stop());
};
