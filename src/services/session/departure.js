import { useDrafts } from '../../stores/drafts.store';
import { countUnsentPhotos, usePhotoQueue } from '../../stores/photos.store';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { countUnsent } from '../../utils/outbox-entries';

/** What to tell someone whose access has just ended for this `reason`. Call it while their workspace is still open. */
export const describeDeparture = (reason) => {
  const { waiting, parked } = useRecords.getState();
  return {
    reason,
    workspaceName: useSession.getState().workspace?.name,
    unsent: countUnsent(waiting) + countUnsent(parked),
    photos: countUnsentPhotos(usePhotoQueue.getState()),
    drafts: Object.values(useDrafts.getState()).filter(({ text }) => text).length,
  };
};
