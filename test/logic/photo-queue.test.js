import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@field-service/rules';
import { pngOf } from '../../backend/test/fixtures/images';
import { createPhotoCache, MOST_CACHED } from '../../src/services/photos/photo-cache';
import { startUploader } from '../../src/services/photos/uploader';
import { newDevice, sleep } from '../support/device';
import { newAdmin } from '../support/server';

const folderOf = (files) => ({
  names: async () => [...files.keys()],
  write: async (name, bytes) => files.set(name, bytes),
  read: async (name) => files.get(name),
  savedAt: async () => Date.now() - 31 * DAY_MS,
  lend: async (name) => (files.has(name) ? { uri: name } : null),
  remove: async (names) => names.forEach((name) => files.delete(name)),
});

/** A device with a site, whose uploads meet the `fileLosses` in turn: 'request' or 'reply'. */
const newCamera = async () => {
  const admin = await newAdmin();
  const site = await admin.api('post', '/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  const device = await (await newDevice(admin)).caughtUp();
  const camera = { admin, device, files: new Map(), fileLosses: [], warnings: [] };
  const send = async (id, size, bytes) => {
    const loss = device.offline ? 'request' : camera.fileLosses.shift();
    const refusal = ({ response }) => Promise.reject(response.data.error);
    if (loss !== 'request') await admin.api('put', `/photos/${id}/file?size=${size}`, bytes).catch(refusal);
    if (loss) throw new Error('There is no signal.');
  };
  camera.restart = async () => {
    await camera.uploader?.stop();
    await device.restart();
    camera.uploader = startUploader({
      folder: folderOf(camera.files),
      store: device.store,
      send,
      isInDraft: (id) => id === camera.draftPhotoId,
      onChange: (state) => Object.assign(camera, state),
      onSent: () => {},
      onWarning: (message) => camera.warnings.push(message),
    });
  };
  camera.keep = async (full) => {
    const id = randomUUID();
    await camera.uploader.keep(id, { thumb: pngOf('thumb'), full: full ?? pngOf(id) });
    return id;
  };
  camera.attach = (id) => device.submit('photo.create', { id, locationId: site.id });
  camera.untilUploaded = (ids) =>
    device.until(({ records }) => ids.every((id) => records.get('photos', id)?.uploadedAt));
  await camera.restart();
  return camera;
};

test('photos outlast restarts and lost answers, and leave the device only once the server has them', async () => {
  const camera = await newCamera();
  camera.device.offline = true;
  const [first, second, inAForm] = [await camera.keep(), await camera.keep(), await camera.keep()];
  camera.draftPhotoId = inAForm;
  // This one's form is gone.
  await camera.keep();
  for (const id of [first, second]) await camera.attach(id);
  await camera.restart();
  expect([first, second, inAForm].filter((id) => camera.files.has(`${id}.full`))).toHaveLength(3);

  camera.fileLosses.push('request', null, 'reply');
  camera.device.offline = false;
  await camera.untilUploaded([first, second]);
  await camera.restart();
  while (Object.keys(camera.unsent).length || camera.files.size > 2) await sleep(20);
  expect([...camera.files.keys()]).toEqual([`${inAForm}.thumb`, `${inAForm}.full`]);

  await camera.attach(inAForm);
  await camera.untilUploaded([inAForm]);
  await camera.uploader.stop();
  // The server takes a file again only if it is the same.
  for (const id of [first, second, inAForm]) await camera.admin.api('put', `/photos/${id}/file`, pngOf(id));
});

test('a refused file stays, says why, and does not hold up the next', async () => {
  const camera = await newCamera();
  const ids = [await camera.keep(Buffer.from('Not an image')), await camera.keep()];
  for (const id of ids) await camera.attach(id);
  await camera.untilUploaded([ids[1]]);
  await camera.uploader.stop();
  expect(camera.warnings).toEqual(['A photo stays on this device. That file is not a JPEG, PNG or WebP image.']);
  expect(camera.files.has(`${ids[0]}.full`)).toBe(true);
});

test('the cache fetches a file once, and drops the least recently used', async () => {
  const files = new Map();
  const fetchFile = jest.fn(async () => pngOf(1));
  const cache = createPhotoCache(folderOf(files), fetchFile);
  const view = (n) => cache.lend({ id: `${n}`, fileId: `${n}`, uploadedAt: 'then' }, 'full');
  for (let n = 1; n <= MOST_CACHED.full; n += 1) await Promise.all([view(n), view(n), view(0)]);
  expect(fetchFile).toHaveBeenCalledTimes(MOST_CACHED.full + 1);
  expect([files.size, files.has('0.full'), files.has('1.full')]).toEqual([MOST_CACHED.full, true, false]);
});

test('the cache can drop every file but those of some photos, also files from an earlier start', async () => {
  const files = new Map(['near.thumb', 'near.full', 'far.thumb', 'far.full'].map((name) => [name, pngOf(1)]));
  await createPhotoCache(folderOf(files), jest.fn()).keepOnly(new Set(['near']));
  expect([...files.keys()]).toEqual(['near.thumb', 'near.full']);
});
