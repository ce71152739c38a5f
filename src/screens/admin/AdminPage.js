import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useCan } from '../../hooks/useLocal';

/** A page that closes its contents as soon as the member may no longer manage the team. */
const AdminPage = ({ children, ...props }) => {
  const navigation = useNavigation();
  const allowed = useCan('team.manage');
  return (
    <Page onBack={navigation.goBack} {...props}>
      {allowed ? (
        children
      ) : (
        <EmptyState icon="lock-closed-outline" title="For admins only" hint="Your role has changed." />
      )}
    </Page>
  );
};

export default AdminPage;
