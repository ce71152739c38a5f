import AuditScreen from '../../screens/admin/AuditScreen';
import MemberScreen from '../../screens/admin/MemberScreen';
import TeamScreen from '../../screens/admin/TeamScreen';
import WorkspaceScreen from '../../screens/admin/WorkspaceScreen';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen';
import PasswordScreen from '../../screens/settings/PasswordScreen';
import ProfileScreen from '../../screens/settings/ProfileScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export default {
  tabs: { Settings: { component: SettingsScreen, icon: 'settings' } },
  screens: {
    Team: TeamScreen,
    Member: MemberScreen,
    Audit: AuditScreen,
    Workspace: WorkspaceScreen,
    Profile: ProfileScreen,
    Password: PasswordScreen,
    DeleteAccount: DeleteAccountScreen,
  },
};
