import EmptyState from '../../components/EmptyState';
import Skeleton from '../../components/Skeleton';
import { useRecords } from '../../stores/records.store';

/** Stands where records would until this device has them all. */
const FirstSync = () =>
  useRecords(({ reachable }) => reachable) ? (
    <Skeleton />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title="Your workspace has not loaded"
      hint="The server cannot be reached. Check your connection, and the download will carry on by itself."
    />
  );

export default FirstSync;
