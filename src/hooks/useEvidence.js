import { DECLARATIONS, horizonOf, nowInstant } from '@field-service/rules';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fetchAll } from '../services/api/pages';
import { useRecords } from '../stores/records.store';

const NONE = [];

/** The records on this device whose `field` has this id. The component redraws only when one of them changes. */
export const useWhere = (kind, field, id) => useRecords(useShallow(({ records }) => records.where(kind, field, id)));

const merged = (fetched, held) =>
  [...new Map([...fetched, ...held].map((record) => [record.id, record])).values()].filter(({ deleted }) => !deleted);

// Many rows of one screen ask for the same list, and share one answer. It is asked again when the signal returns.
const useServerList = (path, filters, { isWanted, version }) => {
  const isReachable = useRecords(({ reachable }) => reachable);
  const query = useQuery({
    queryKey: ['evidence', path, filters, version],
    queryFn: () => fetchAll(path, filters),
    enabled: Boolean(isWanted) && isReachable,
    staleTime: Infinity,
    retryOnMount: false,
  });
  return { ...query, items: (isWanted && query.data) || NONE, isMissing: Boolean(isWanted) && !query.data };
};

/** A task's answers. A finished task's are on the server, and are `missing` until they have come. */
export const useAnswers = (task) => {
  const held = useWhere('answers', 'taskId', task.id);
  const isWanted = task.completedAt && task.checklistId && !held.length;
  const { items, isMissing, isFetching, refetch } = useServerList(`/tasks/${task.id}/answers`, null, {
    isWanted,
    version: task.completedAt,
  });
  const answers = useMemo(() => merged(items, held), [items, held]);
  return { answers, missing: isMissing && { isFetching, refetch } };
};

const agedFrom = (kind, parent) => parent?.[DECLARATIONS[kind].ageing.from];

/**
 * The `photos` whose parent `field` has this id, oldest first. Those of work that was finished some days ago are on the
 * server, and `isMissing` says that they could not be listed.
 */
export const usePhotos = (field, id) => {
  const held = useWhere('photos', field, id);
  const isWanted = useRecords(({ records }) => {
    const kind = DECLARATIONS.photos.fields[field].refersTo;
    const parent = records.get(kind, id);
    return !parent || agedFrom(kind, parent) < horizonOf('photos', nowInstant());
  });
  const { items, isMissing, isFetching } = useServerList(
    '/photos',
    { [field]: id },
    { isWanted, version: held.length },
  );
  const photos = useMemo(
    () => merged(items, held).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    [items, held],
  );
  return { photos, isHeld: (photo) => held.includes(photo), isMissing: isMissing && !isFetching };
};

/** What a task's number checks read on earlier tasks at its site, newest first. */
export const useEarlierReadings = (task, isWanted) =>
  useServerList(`/tasks/${task.id}/earlier-readings`, null, { isWanted }).items;
