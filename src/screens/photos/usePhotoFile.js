import { useEffect, useState } from 'react';
import { currentPhotos } from '../../services/photos/photos';
import { useRecords } from '../../stores/records.store';

/** A photo's `thumb` or `full` file as a `uri`. Without one it `isLoading`, or else has an `excuse`. */
export const usePhotoFile = ({ id, fileId, uploadedAt }, size) => {
  const isReachable = useRecords(({ reachable }) => reachable);
  const [found, setFound] = useState({});
  // A defect's copy of a photo has no lasting id until the server has made it.
  const serverId = uploadedAt ? id : fileId;

  useEffect(() => {
    let isWanted = true;
    const lending = currentPhotos()
      .lend({ id: serverId, fileId, uploadedAt }, size)
      .catch(() => null);
    lending.then((lent) => isWanted && setFound({ fileId, uri: lent?.uri }));
    return () => {
      isWanted = false;
      lending.then((lent) => lent?.release());
    };
  }, [serverId, fileId, uploadedAt, size, isReachable]);

  if (found.fileId !== fileId) return { isLoading: true };
  if (found.uri) return found;
  if (!uploadedAt) return { excuse: 'Still on the phone' };
  return { excuse: isReachable ? 'Did not load' : 'Needs a signal' };
};
