import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useReadableDrafts } from '../../hooks/useDraft';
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
  hint: 'It was removed, belongs to someone else, or was completed long ago. Go back to see your tasks.',
};

const DraftsButton = () => {
  const navigation = useNavigation();
  const hasDrafts = useReadableDrafts().length > 0;
  return (
    hasDrafts && <Button title="See your unsaved text" look="secondary" onPress={() => navigation.navigate('Drafts')} />
  );
};

/** Stands in for a screen that cannot be shown: the first sync while records load, then the reason. */
const Unavailable = ({ title, reason, onBack }) => (
  <Page title={title} onBack={onBack}>
    {useReady() ? (
      <EmptyState {...reason}>
        <DraftsButton />
      </EmptyState>
    ) : (
      <FirstSync />
    )}
  </Page>
);

export default Unavailable;
