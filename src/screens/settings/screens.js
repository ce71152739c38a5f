import DeleteAccountScreen from './DeleteAccountScreen';
import DraftsScreen from './DraftsScreen';
import PasswordScreen from './PasswordScreen';
import ProfileScreen from './ProfileScreen';

export default {
  DeleteAccount: { component: DeleteAccountScreen, path: 'account/delete', tab: 'Settings' },
  Drafts: { component: DraftsScreen, path: 'drafts', tab: 'Settings' },
  Password: { component: PasswordScreen, path: 'account/password', tab: 'Settings' },
  Profile: { component: ProfileScreen, path: 'account', tab: 'Settings' },
};
