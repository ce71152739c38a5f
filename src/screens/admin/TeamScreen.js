import Page from '../../components/Page';
import InvitesCard from './InvitesCard';

const TeamScreen = ({ navigation }) => (
  <Page title="Team" onBack={navigation.goBack}>
    <InvitesCard />
  </Page>
);

export default TeamScreen;
