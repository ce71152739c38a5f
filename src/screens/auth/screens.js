import RegisterScreen from './RegisterScreen';
import ResetPasswordScreen from './ResetPasswordScreen';
import SignInScreen from './SignInScreen';
import WorkspaceSetupScreen from './WorkspaceSetupScreen';

export default {
  Register: { component: RegisterScreen, path: 'register', stages: ['signedOut'] },
  ResetPassword: { component: ResetPasswordScreen, path: 'reset-password', stages: ['signedOut'] },
  SignIn: { component: SignInScreen, path: 'sign-in', stages: ['signedOut'] },
  WorkspaceSetup: { component: WorkspaceSetupScreen, path: 'set-up', stages: ['noWorkspace'] },
};
