import EmptyState from '../../components/EmptyState';
import Skeleton from '../../components/Skeleton';
import { useRecords } from '../../stores/records.store';
import { SYNC_PROBLEMS } from '../../utils/sync-problems';

/** Stands where records would until this device has them all. */
const FirstSync = () => {
  const problem = useRecords((state) => SYNC_PROBLEMS[state.problem]);
  if (!problem) return <Skeleton />;
  return <EmptyState icon={problem.icon} title="Your workspace has not loaded" hint={problem.hint} />;
};

export default FirstSync;
