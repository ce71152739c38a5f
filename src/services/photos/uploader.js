import { DAY_MS, MINUTE_MS } from '@field-service/rules';
import { pause } from '../../utils/pause';

const LONGEST_PAUSE_MS = 30_000;
const LOOK_AGAIN_MS = 10 * MINUTE_MS;
const UNATTACHED_LIFE_MS = 30 * DAY_MS;
// The thumbnail goes first, since the server calls a photo uploaded once it has the full size.
const SIZES = ['thumb', 'full'];
const NO_ROOM = ['photo_quota', 'photo_disk_full'];
const REFUSALS = ['not_an_image', 'body_too_large', 'photo_differs', ...NO_ROOM];

export const fileNameOf = (id, size) => `${id}.${size}`;

const photoIdsIn = (entries) =>
  entries.filter(({ op }) => op === 'photo.create').flatMap(({ parts }) => parts.map(({ payload }) => payload.id));

/**
 * Sends the photos in `folder`, one at a time, each once the server has its record. The folder is the queue: a file
 * leaves it only when the server has answered that it has it. `store` is the replica's. `onChange` is told what is
 * `unsent`, as `{[id]: {problem?}}`, and `onSent(id, files)` gets a photo's files before they go. One that never got a
 * record goes after 30 days, unless it `isInDraft`.
 */
export const startUploader = ({ folder, store, send, isInDraft, onChange, onSent, onWarning }) => {
  const closer = new AbortController();
  // For each photo here, `{restsUntil?, isUnattached?, problem?}`. One in a form that is not yet saved is unattached.
  const photos = new Map();
  let interruption;
  const wake = () => interruption?.abort();

  const publish = () => {
    const attached = [...photos].filter(([, { isUnattached }]) => !isUnattached);
    if (!closer.signal.aborted) onChange({ unsent: Object.fromEntries(attached) });
  };
  const rest = (id, state) => photos.set(id, { ...state, restsUntil: Date.now() + LOOK_AGAIN_MS });
  const discard = async (ids) => {
    await folder.remove(ids.flatMap((id) => SIZES.map((size) => fileNameOf(id, size))));
    ids.forEach((id) => photos.delete(id));
    publish();
  };

  // Takes up what an earlier run, or another browser tab, left here.
  const lookInFolder = async () => {
    for (const [id] of (await folder.names()).map((name) => name.split('.'))) if (!photos.has(id)) photos.set(id, {});
    publish();
  };

  const nextId = () => {
    const { waiting, parked, stalled } = store.getState();
    const unsent = waiting.filter(({ sent }) => !sent);
    // Work has the link to itself.
    if (unsent.length && !stalled) return undefined;
    const lacksRecord = new Set(photoIdsIn([...unsent, ...parked]));
    return [...photos].find(([id, { restsUntil = 0 }]) => restsUntil <= Date.now() && !lacksRecord.has(id))?.[0];
  };

  const upload = async (id) => {
    const files = {};
    for (const size of SIZES) {
      files[size] = await folder.read(fileNameOf(id, size));
      if (files[size]) await send(id, size, files[size], closer.signal);
    }
    await onSent(id, files);
    await discard([id]);
  };

  const takeRefusal = async (id, error) => {
    if (error.code === 'photo_deleted') return discard([id]);
    if (error.code === 'not_found') {
      const savedAt = (await folder.savedAt(fileNameOf(id, 'thumb'))) ?? Date.now();
      if (Date.now() - savedAt > UNATTACHED_LIFE_MS && !isInDraft(id)) return discard([id]);
      rest(id, { isUnattached: true });
    } else if (REFUSALS.includes(error.code)) {
      if (!photos.get(id)?.problem) onWarning(`A photo stays on this device. ${error.message}`);
      const refusedIds = NO_ROOM.includes(error.code) ? [...photos.keys()] : [id];
      refusedIds.forEach((refused) => rest(refused, { ...photos.get(refused), problem: error.message }));
    } else throw error;
    publish();
  };

  const idle = async (ms) => {
    interruption = new AbortController();
    if (!closer.signal.aborted) await pause(ms, interruption.signal);
  };

  const run = async () => {
    for (let failures = 0, lookedAt = 0; !closer.signal.aborted;) {
      try {
        if (Date.now() - lookedAt > LONGEST_PAUSE_MS) await lookInFolder().then(() => (lookedAt = Date.now()));
        const id = nextId();
        await (id ? upload(id).catch((error) => takeRefusal(id, error)) : idle(LONGEST_PAUSE_MS));
        failures = 0;
      } catch {
        await idle(Math.min(LONGEST_PAUSE_MS, 250 * 2 ** (failures += 1)));
      }
    }
  };

  const unsubscribe = store.subscribe(({ waiting, reachable, stalled }, before) => {
    if (waiting === before.waiting && reachable === before.reachable && stalled === before.stalled) return;
    const newlyAttached = photoIdsIn(waiting).filter((id) => photos.get(id)?.isUnattached);
    newlyAttached.forEach((id) => photos.set(id, {}));
    if (newlyAttached.length) publish();
    wake();
  });
  const finished = run();

  return {
    /** Stores a new photo's `{full, thumb}`. It is sent once a `photo.create` with this id has been. */
    async keep(id, files) {
      photos.set(id, { isUnattached: true, restsUntil: Infinity });
      try {
        for (const size of SIZES) await folder.write(fileNameOf(id, size), files[size]);
      } catch (error) {
        await discard([id]);
        throw error;
      }
    },

    /** Drops photos that were kept for a form which was then not saved. */
    discard,

    stop() {
      closer.abort();
      unsubscribe();
      wake();
      return finished;
    },
  };
};
