import { useNavigation } from '@react-navigation/native';
import Page from '../../components/Page';
import { useCan } from '../../hooks/useLocal';
import Unavailable, { NOT_ALLOWED } from '../shared/Unavailable';

/** A page that closes its contents as soon as the member may no longer manage the team. */
const AdminPage = ({ children, ...props }) => {
  const navigation = useNavigation();
  const page = { ...props, onBack: navigation.goBack };
  return useCan('team.manage') ? <Page {...page}>{children}</Page> : <Unavailable {...page} reason={NOT_ALLOWED} />;
};

export default AdminPage;
