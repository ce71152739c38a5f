import { can } from '@field-service/rules';
import Card from '../../components/Card';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useSession } from '../../stores/session.store';
import { ROLE_LABELS } from '../../utils/format';
import MenuRow from './MenuRow';
import SignOutButton from './SignOutButton';

const WORKSPACE_PAGES = [
  { title: 'Team', icon: 'people-outline', screen: 'Team', needs: 'team.manage' },
  { title: 'Regions', icon: 'layers-outline', screen: 'Regions', needs: 'region.manage' },
  { title: 'Deleted sites', icon: 'trash-outline', screen: 'DeletedSites', needs: 'location.delete' },
];

const SettingsScreen = ({ navigation }) => {
  const { user, member, workspace } = useSession();
  if (!member) return null;
  return (
    <Page title="Settings" tab>
      <Card title="Your account">
        <Text kind="section">{member.name}</Text>
        <Text kind="secondary">{user.email}</Text>
      </Card>
      <Card title={workspace.name}>
        <Text kind="secondary">{`Your role: ${ROLE_LABELS[member.role]}. Times are shown in ${workspace.timeZone}.`}</Text>
        {WORKSPACE_PAGES.filter(({ needs }) => can(member, needs)).map(({ title, icon, screen }) => (
          <MenuRow key={screen} title={title} icon={icon} onPress={() => navigation.navigate(screen)} />
        ))}
      </Card>
      <SignOutButton />
    </Page>
  );
};

export default SettingsScreen;
