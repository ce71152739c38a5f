import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Skeleton from '../../components/Skeleton';
import { useReady } from '../../hooks/useLocal';

export const NOT_ALLOWED = {
  icon: 'lock-closed-outline',
  title: 'Your role does not allow this',
  hint: 'Ask an admin for access.',
};
export const NO_SITE = { icon: 'location-outline', title: 'Site not found', hint: 'Go back and choose another site.' };

/** Stands in for a screen that cannot be shown: a skeleton while records load, then the reason. */
const Unavailable = ({ title, reason, onBack }) => (
  <Page title={title} onBack={onBack}>
    {useReady() ? <EmptyState {...reason} /> : <Skeleton />}
  </Page>
);

export default Unavailable;
