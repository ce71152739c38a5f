import DeleteAccountScreen from './DeleteAccountScreen';
import PasswordScreen from './PasswordScreen';
import ProfileScreen from './ProfileScreen';

export default {
  DeleteAccount: { component: DeleteAccountScreen, path: 'account/delete', stages: ['noWorkspace', 'member'] },
  Password: { component: PasswordScreen, path: 'account/password' },
  Profile: { component: ProfileScreen, path: 'account' },
};
