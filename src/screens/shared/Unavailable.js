import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useReady } from '../../hooks/useLocal';
import FirstSync from './FirstSync';

export const NOT_ALLOWED = {
  icon: 'lock-closed-outline',
  title: 'Your role does not allow this',
  hint: 'Ask an admin for access.',
};
export const NO_SITE = { icon: 'location-outline', title: 'Site not found', hint: 'Go back and choose another site.' };

export const NO_TASK = {
  icon: 'help-outline',
  title: 'This task is no longer here',
  hint: 'It was removed or given to someone else. Go back to see your tasks.',
};

/** Stands in for a screen that cannot be shown: the first sync while records load, then the reason. */
const Unavailable = ({ title, reason, onBack }) => (
  <Page title={title} onBack={onBack}>
    {useReady() ? <EmptyState {...reason} /> : <FirstSync />}
  </Page>
);

export default Unavailable;
