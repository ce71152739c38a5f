import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useReadableDrafts } from '../../hooks/useDraft';
import DraftCard from './DraftCard';

const DraftsScreen = ({ navigation }) => {
  const drafts = useReadableDrafts();
  return (
    <Page title="Drafts" onBack={navigation.goBack}>
      {drafts.length ? (
        <Text kind="secondary">
          You typed these and did not save them. They are on this device only, and each comes back when you open its
          form.
        </Text>
      ) : (
        <EmptyState icon="create-outline" title="No drafts" hint="Text that you type and do not save is kept here." />
      )}
      {drafts.map((draft) => (
        <DraftCard key={draft.key} draft={draft} />
      ))}
    </Page>
  );
};

export default DraftsScreen;
