import { can, counted, ROLE_LABELS } from '@field-service/rules';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import Page from '../../components/Page';
import Person from '../../components/Person';
import Text from '../../components/Text';
import { useReadableDrafts } from '../../hooks/useDraft';
import { useSession } from '../../stores/session.store';
import { formatWhen } from '../../utils/format';
import OwnLimits from '../access/OwnLimits';
import ThisAppCard from '../install/ThisAppCard';
import AlertSettings from './AlertSettings';
import LocationSettings from './LocationSettings';
import SignOutButton from './SignOutButton';

const WORKSPACE_PAGES = [
  { title: 'Team', icon: 'people-outline', screen: 'Team', needs: 'team.manage' },
  { title: 'Regions', icon: 'layers-outline', screen: 'Regions', needs: 'region.manage' },
  { title: 'Map layers', icon: 'map-outline', screen: 'MapLayers', needs: 'workspace.manage' },
  { title: 'Site fields', icon: 'list-outline', screen: 'SiteFields', needs: 'siteField.edit' },
  { title: 'Past imports', icon: 'time-outline', screen: 'PastImports', needs: 'location.import' },
  { title: 'Deleted sites', icon: 'trash-outline', screen: 'DeletedSites', needs: 'location.delete' },
  {
    title: 'Name, time zone, units and speed',
    icon: 'business-outline',
    screen: 'Workspace',
    needs: 'workspace.manage',
  },
  { title: 'API keys', icon: 'key-outline', screen: 'ApiKeys', needs: 'team.manage' },
  { title: 'Audit log', icon: 'document-text-outline', screen: 'Audit', needs: 'team.manage' },
];

const ACCOUNT_PAGES = [
  { title: 'Edit profile', icon: 'person-outline', screen: 'Profile' },
  { title: 'Change password', icon: 'lock-closed-outline', screen: 'Password' },
  { title: 'Delete my account', icon: 'close-circle-outline', screen: 'DeleteAccount' },
];

const SettingsScreen = ({ navigation }) => {
  const { user, member, workspace } = useSession();
  const drafts = useReadableDrafts().length;
  if (!member) return null;
  const link = ({ title, icon, screen }) => (
    <MenuRow key={screen} title={title} icon={icon} onPress={() => navigation.navigate(screen)} />
  );
  return (
    <Page title="Settings" tab>
      <Card title={workspace.name}>
        <Text kind="secondary">{`Your role: ${ROLE_LABELS[member.role]}. Times are shown in ${workspace.timeZone}.`}</Text>
        <OwnLimits />
        {WORKSPACE_PAGES.filter(({ needs }) => can(member, needs)).map(link)}
      </Card>
      <LocationSettings />
      <AlertSettings />
      <ThisAppCard />
      <Card title="Your account">
        <Person name={member.name} detail={member.email} />
        {user.resetIssued && (
          <Text kind="secondary">{`${user.resetIssued.by} issued a password reset code for your account on ${formatWhen(user.resetIssued.at, workspace.timeZone)}.`}</Text>
        )}
        {drafts > 0 && (
          <MenuRow
            title="Drafts"
            detail={`${counted(drafts, 'draft')} not saved`}
            icon="create-outline"
            onPress={() => navigation.navigate('Drafts')}
          />
        )}
        {ACCOUNT_PAGES.map(link)}
      </Card>

      <SignOutButton />
    </Page>
  );
};

export default SettingsScreen;
