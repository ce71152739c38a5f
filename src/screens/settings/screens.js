import DeleteAccountScreen from './DeleteAccountScreen';
import DraftsScreen from './DraftsScreen';
import PasswordScreen from './PasswordScreen';
import ProfileScreen from './ProfileScreen';

export default {
  DeleteAccount: { component: DeleteAccountScreen, path: 'account/delete' },
  Drafts: { component: DraftsScreen, path: 'drafts' },
  Password: { component: PasswordScreen, path: 'account/password' },
  Profile: { component: ProfileScreen, path: 'account' },
};
