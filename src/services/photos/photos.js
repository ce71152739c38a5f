import { isLimited, visibilityKeyOf } from '@field-service/rules';
import { useDrafts } from '../../stores/drafts.store';
import { usePhotoQueue } from '../../stores/photos.store';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { photosAhead } from '../../utils/evidence/photos-ahead';
import { fetchPhotoFile, sendPhotoFile } from '../api/evidence';
import { eraseCachedPhotos, openPhotoFolder } from '../platform/photo-folder';
import { warn } from '../platform/toast';
import { createPhotoCache, MOST_CACHED } from './photo-cache';
import { fileNameOf, startUploader } from './uploader';

const DEBOUNCE_MS = 2000;

// The cache only saves fetching again, so no work fails for want of it.
const ignore = () => {};

let current = null;

/** The signed-in member's `uploader`, and `lend(photo, size)`, which finds a photo's file wherever it is. */
export const currentPhotos = () => (current ??= openPhotos(useSession.getState().member));

/** A site that leaves a limited member's scope takes the files of its photos with it. */
const keepWithinScope = (cache, fetched) =>
  useRecords.subscribe(({ records, versions, ready }, before) => {
    const hasNews = ['locations', 'photos'].some((kind) => versions[kind] !== before.versions[kind]);
    if (!ready || !hasNews || !isLimited(useSession.getState().member)) return;
    const fileIds = new Set(records.all('photos').map(({ fileId }) => fileId));
    fetched.forEach((fileId) => fileIds.has(fileId) || fetched.delete(fileId));
    cache.keepOnly(fileIds).catch(ignore);
  });

const keepFetchingAhead = (cache, userId, fetched) => {
  let timer = null;
  const fetchAhead = async () => {
    timer = null;
    const ahead = photosAhead(useRecords.getState().records, userId, MOST_CACHED.thumb / 2);
    const photos = ahead.filter(({ fileId }) => !fetched.has(fileId));
    await cache.fetchAhead(photos);
    photos.forEach(({ fileId }) => fetched.add(fileId));
  };
  const soon = () => (timer ??= setTimeout(() => fetchAhead().catch(ignore), DEBOUNCE_MS));
  soon();
  const unsubscribe = useRecords.subscribe(({ versions, reachable }, before) => {
    const hasNews = ['tasks', 'photos'].some((kind) => versions[kind] !== before.versions[kind]);
    if (reachable && (hasNews || !before.reachable)) soon();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};

const openPhotos = ({ workspaceId, userId }) => {
  const owner = `${workspaceId}_${userId}`;
  const folder = openPhotoFolder(owner);
  const cache = createPhotoCache(openPhotoFolder(owner, { isCache: true }), fetchPhotoFile);
  eraseCachedPhotos(owner).catch(ignore);
  const uploader = startUploader({
    folder,
    store: useRecords,
    send: sendPhotoFile,
    isInDraft: (id) => Object.values(useDrafts.getState()).some(({ values }) => values?.photoIds?.includes(id)),
    onChange: usePhotoQueue.setState,
    onSent: (id, files) =>
      Promise.all(Object.entries(files).map(([size, bytes]) => bytes && cache.put(id, size, bytes))).catch(ignore),
    onWarning: warn,
  });
  // Each is fetched ahead once, or those that the cache has no room for would be fetched for ever.
  const fetched = new Set();
  const stops = [
    uploader.stop,
    cache.close,
    keepFetchingAhead(cache, userId, fetched),
    keepWithinScope(cache, fetched),
  ];
  return {
    uploader,
    lend: async (photo, size) => (await folder.lend(fileNameOf(photo.fileId, size))) ?? cache.lend(photo, size),
    close: () => stops.forEach((stop) => stop()),
  };
};

const closePhotos = () => {
  current?.close();
  current = null;
  usePhotoQueue.setState(usePhotoQueue.getInitialState());
};

const readerOf = ({ member }) => member && `${member.id} ${visibilityKeyOf(member)}`;

/** Sends and fetches the signed-in member's photos. Fetched ones go when they leave, and unsent ones stay for them. */
export const startPhotos = () => {
  let isStopped = false;
  currentPhotos();
  const unsubscribe = useSession.subscribe(async (session, before) => {
    if (readerOf(session) === readerOf(before)) return;
    closePhotos();
    await eraseCachedPhotos().catch(ignore);
    if (!isStopped && useSession.getState().member) currentPhotos();
  });
  return () => {
    isStopped = true;
    unsubscribe();
    closePhotos();
  };
};
