import EmptyState from '../../components/EmptyState';
import Skeleton from '../../components/Skeleton';
import { useRecords } from '../../stores/records.store';

/** Stands where tasks would until this device has them all. */
const FirstSync = () =>
  useRecords(({ reachable }) => reachable) ? (
    <Skeleton />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title="Tasks have not loaded"
      hint="The server cannot be reached. Check your connection, and they will load by themselves."
    />
  );

export default FirstSync;
